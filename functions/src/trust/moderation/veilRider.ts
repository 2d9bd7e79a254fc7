import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { messageTarget, type ReportTarget } from '@/domain/social/report';

import { sumClanWeek } from '../../clans/errands';
import { keepLeaderActive } from '../../clans/leading';
import { buildQuery } from '../../core/buildQuery';
import { collection, PATIENT, readAll } from '../../core/documents';
import { deleteAll } from '../../core/pages';
import type { Server } from '../../core/services';
import type { Runner } from '../../errands/errand';
import { caseRef } from '../../social/targets';
import { endCall } from '../endCall';
import { veil } from './veil';

export const VEILED_AT_ONCE = 50;

/** Deals with the documents that follow a path, and returns the path to go on from. */
type Step = (after: string | null) => Promise<string | null>;

function stepsFor(server: Server, riderId: string): Step[] {
  const { db } = server;

  const each =
    <Data extends DocumentData>(
      query: Query<Data>,
      act: (found: QueryDocumentSnapshot<Data>) => Promise<void>,
      { inTurn = false } = {},
    ): Step =>
    async (after) => {
      const rest = after === null ? query : query.startAfter(db.doc(after));
      const { docs } = await rest.limit(VEILED_AT_ONCE).get();
      if (inTurn) for (const found of docs) await act(found);
      else await Promise.all(docs.map(act));
      return docs[VEILED_AT_ONCE - 1]?.ref.path ?? null;
    };

  const align = (target: ReportTarget) =>
    db.runTransaction(async (transaction) => {
      const [own] = await readAll(transaction, caseRef(db, target));
      await veil(server, transaction, target, own?.isHidden ?? false);
    }, PATIENT);

  const alignAs =
    (targetType: ReportTarget['targetType']) =>
    ({ id }: { id: string }) =>
      align({ targetType, targetId: id });

  const alignFlag = ({ ref }: QueryDocumentSnapshot) =>
    db.runTransaction(async (transaction) => {
      const [stored, access] = await readAll(
        transaction,
        ref,
        collection(db, 'access').doc(riderId),
      );
      if (stored) transaction.update(ref, { hidden: access?.status !== 'active' });
    }, PATIENT);

  // Those of one thread change the same counts, and would only abort each other.
  const inTurn = { inTurn: true };
  return [
    each(buildQuery(db, 'standingsOfRider', { userId: riderId }), alignFlag),
    each(buildQuery(db, 'listingsOfRider', { sellerId: riderId }), alignAs('listing')),
    each(buildQuery(db, 'postsOfRider', { authorId: riderId }), alignAs('post')),
    each(buildQuery(db, 'meetupsOrganisedBy', { organiserId: riderId }), alignAs('meetup')),
    each(buildQuery(db, 'sharedRoutesOfRider', { userId: riderId }), alignAs('route')),
    each(buildQuery(db, 'scootersOfRider', { userId: riderId }), alignFlag),
    each(
      buildQuery(db, 'withheldOfRider', { ownerId: riderId }),
      (one) => align(one.data()),
      inTurn,
    ),
    each(buildQuery(db, 'commentsOfRider', { authorId: riderId }), alignAs('comment'), inTurn),
    each(
      buildQuery(db, 'messagesOfRider', { senderId: riderId }),
      (message) => align(messageTarget(message.data())),
      inTurn,
    ),
  ];
}

/** Hides or restores all that a rider has made. Each piece goes by the status at that moment. */
export const veilRider: Runner<'veilRider'> = async (server, { riderId, step, after }) => {
  const { db } = server;
  const { status, clanId } = (await collection(db, 'access').doc(riderId).get()).data() ?? {};
  const take = stepsFor(server, riderId)[step];
  if (!status || status === 'deleted') return undefined;
  if (!take) return void (clanId && (await sumClanWeek(server, { clanId })));

  if (step === 0 && clanId) await keepLeaderActive(server, clanId);
  if (step === 0 && status === 'hidden') {
    await endCall(server, riderId);
    await deleteAll(buildQuery(db, 'notificationsFromRider', { actorId: riderId }));
  }
  const next = await take(after);
  return { riderId, step: next === null ? step + 1 : step, after: next };
};
