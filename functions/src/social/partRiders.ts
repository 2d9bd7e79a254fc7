import { buildQuery } from '../core/buildQuery';
import { collection, PATIENT } from '../core/documents';
import { deleteAll } from '../core/pages';
import type { Runner } from '../errands/errand';
import { readMember } from '../groups/member';
import { unseat } from '../meetups/attending';
import { readGathering } from '../meetups/gathering';

/** After a block, neither inbox quotes the other rider, and neither keeps a seat at the other's meetups. */
export const partRiders: Runner<'partRiders'> = async ({ db }, { blockerId, blockedId }) => {
  const accessOf = async (id: string) => (await collection(db, 'access').doc(id).get()).data();
  const [blocker, blocked] = await Promise.all([accessOf(blockerId), accessOf(blockedId)]);
  if (!blocker?.blocking.includes(blockedId)) return;

  await Promise.all([
    deleteAll(buildQuery(db, 'notificationsBetween', { actorId: blockerId, userId: blockedId })),
    deleteAll(buildQuery(db, 'notificationsBetween', { actorId: blockedId, userId: blockerId })),
  ]);
  for (const id of blocker.meetupIds.filter((one) => blocked?.meetupIds.includes(one))) {
    await db.runTransaction(async (transaction) => {
      const gathering = await readGathering(db, transaction, id);
      const guests = [blockerId, blockedId].filter((one) => one !== gathering?.meetup.organiserId);
      const [guestId, other] = guests;
      if (!gathering || !guestId || other) return;
      const member = await readMember(db, transaction, guestId);
      if (member) unseat(db, transaction, gathering, member);
    }, PATIENT);
  }
};
