import { pathTo } from '@/domain/links';
import { weekOf } from '@/domain/ranking/ranking';

import { buildQuery } from '../core/buildQuery';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { deleteAll } from '../core/pages';
import type { Runner } from '../errands/errand';
import { syncHome } from '../feed/timelines';
import { retractNews } from '../inbox/notify';

/** Sums afresh, so that a repeat, a deleted ride and a change of members all come out right. */
export const sumClanWeek: Runner<'sumClanWeek'> = ({ db, clock }, { clanId }) =>
  db.runTransaction(async (transaction) => {
    const ref = collection(db, 'clans').doc(clanId);
    const [clan] = await readAll(transaction, ref);
    if (!clan) return;

    const week = weekOf(clock.now());
    const standings = await readAll(
      transaction,
      ...clan.memberIds.map((id) => ownedRef(db, 'standings', id, week)),
    );
    const metres = standings.reduce((sum, one) => sum + (one && !one.hidden ? one.metres : 0), 0);
    transaction.update(ref, { week, weeklyKm: metres / 1000 });
  }, PATIENT);

export const syncClanHomes: Runner<'syncClanHomes'> = async (server, task) => {
  const {
    riderId,
    otherIds: [otherId, ...rest],
  } = task;
  if (otherId === undefined) return undefined;
  const unfinished = [
    await syncHome(server, { readerId: riderId, authorId: otherId }),
    await syncHome(server, { readerId: otherId, authorId: riderId }),
  ];
  return unfinished.some(Boolean) ? task : { riderId, otherIds: rest };
};

export const clearClan: Runner<'clearClan'> = async (server, { clanId }) => {
  await deleteAll(buildQuery(server.db, 'requestsToClan', { clanId }));
  await retractNews(server, { link: pathTo('clans', clanId) });
};
