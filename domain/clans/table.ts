import type { Clan } from './clan';

const LEADERS_SHOWN = 3;

export const weeklyKmIn = (clan: Pick<Clan, 'week' | 'weeklyKm'>, week: string): number =>
  clan.week === week ? clan.weeklyKm : 0;

/** In a table that runs from the top. Equal distances share a place, and no distance has none. */
export const placeIn = (table: readonly Pick<Clan, 'weeklyKm'>[], km: number): number | null =>
  km > 0 ? table.filter(({ weeklyKm }) => weeklyKm > km).length + 1 : null;

/**
 * The leaders of `top`, and then `own` if it is not among them. `own` is the newer copy. Its place
 * is also null where unread clans may lie ahead of it.
 */
export function tableAround<Entry extends Pick<Clan, 'id' | 'week' | 'weeklyKm'>>(
  own: Entry,
  week: string,
  top: readonly Entry[],
  hasMore: boolean,
): { clan: Entry; place: number | null }[] {
  const table = [
    { ...own, weeklyKm: weeklyKmIn(own, week) },
    ...top.filter(({ id }) => id !== own.id),
  ].sort((a, b) => b.weeklyKm - a.weeklyKm);
  const leastKnownKm = hasMore ? (top.at(-1)?.weeklyKm ?? 0) : 0;
  return table
    .filter(({ id }, index) => index < LEADERS_SHOWN || id === own.id)
    .map((clan) => ({
      clan,
      place: clan.weeklyKm >= leastKnownKm ? placeIn(table, clan.weeklyKm) : null,
    }));
}
