import type {
  DocumentData,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { CallableOutputs } from '@/domain/callables';
import { monthOf, type Placing, rankedOf, RANKING_LIMITS, weekOf } from '@/domain/ranking/ranking';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { ownedRef } from '../core/documents';
import { type Actor, actorOf } from '../core/viewer';
import { withoutBlocked } from '../social/blockers';

interface Table<Data extends DocumentData> {
  /** Farthest first. */
  readonly query: Query<Data>;
  /** The caller's distance, in the query's unit and in km. */
  readonly own: { readonly score: number; readonly km: number };
  rowOf(found: QueryDocumentSnapshot<Data>): Omit<Placing, 'place'>;
}

/** A count costs a read for every thousand riders ahead. */
async function countPlace(query: Query, score: number): Promise<number | null> {
  if (score <= 0) return null;
  const most = RANKING_LIMITS.lastCountedPlace;
  const ahead = (await query.endBefore(score).limit(most).count().get()).data().count;
  return ahead < most ? ahead + 1 : null;
}

async function rank<Data extends DocumentData>(
  db: Firestore,
  actor: Actor,
  { query, own, rowOf }: Table<Data>,
): Promise<CallableOutputs['readRanking']> {
  const rows = (await query.endBefore(0).limit(RANKING_LIMITS.shown).get()).docs.map(rowOf);
  const placed = rows.map((row) => ({
    ...row,
    place: 1 + rows.findIndex(({ km }) => km === row.km),
  }));
  const place =
    placed.find(({ id }) => id === actor.uid)?.place ?? (await countPlace(query, own.score));
  return {
    top: await withoutBlocked(db, actor, placed),
    own: { id: actor.uid, ...rankedOf(actor.profile), km: own.km, place },
  };
}

export const readRanking: Handler<'readRanking'> = async (
  { db, clock },
  { span, reach },
  caller,
) => {
  const actor = await actorOf(db, caller);
  const { totalKm, homeCity } = actor.profile;
  if (span === 'all') {
    const values = { status: 'active', 'homeCity.id': homeCity.id };
    return rank(db, actor, {
      query: buildQuery(db, `${reach}Totals`, values),
      own: { score: totalKm, km: totalKm },
      rowOf: (user) => ({ id: user.id, ...rankedOf(user.data()), km: user.data().totalKm }),
    });
  }

  const period = (span === 'week' ? weekOf : monthOf)(clock.now());
  const values = { period, hidden: false, cityId: homeCity.id };
  const score = (await ownedRef(db, 'standings', actor.uid, period).get()).data()?.metres ?? 0;
  return rank(db, actor, {
    query: buildQuery(db, `${reach}Standings`, values),
    own: { score, km: score / 1000 },
    rowOf(standing) {
      const { userId: id, displayName, avatar, cityId, metres } = standing.data();
      return { id, displayName, avatar, cityId, km: metres / 1000 };
    },
  });
};
