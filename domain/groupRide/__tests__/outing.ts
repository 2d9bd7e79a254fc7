import { type LatLng, travel } from '../../geo/point';
import { encodePath } from '../../geo/polyline';
import { advance, NO_GROUP } from '../group';
import { GROUP_LIMITS } from '../limits';
import type { Seen } from '../member';
import { ridersOf, type Summary } from '../summary';

const MEETING = { lat: 52.5, lng: 13.4 };
export const at = (eastM: number, northM = 0): LatLng =>
  travel(travel(MEETING, 90, eastM), 0, northM);
export const lineOf = (...corners: [number, number][]) =>
  encodePath(corners.map((corner) => at(...corner)));

/** Metres east, with metres north if given, or all that a phone publishes. */
type Where = number | [number, number] | Omit<Seen, 'seenAt'>;

/** A group that Ann has organised, by default on a road to the east. */
export function outing(line = [lineOf([0, 0], [20_000, 0])], startsAt = 0) {
  let group = NO_GROUP;
  const summary = (hidden: string[] = []): Summary => {
    const keys = group.members.map(({ key }) => key).filter((key) => !hidden.includes(key));
    const riders = ridersOf(group, {}, new Map(keys.map((key) => [key, key])), group.at);
    const hasStarted = group.at >= startsAt;
    return { organiserId: 'ann', place: MEETING, routeId: null, hasStarted, riders };
  };

  return {
    summary,
    /** Makes a summary every 15 s, of these riders alone. */
    see(riders: Record<string, Where>, times = 1) {
      for (let time = 0; time < times; time++) {
        const seenAt = group.at + GROUP_LIMITS.askEveryMs;
        const positions = Object.entries(riders).map(([key, given]) => {
          const where: Exclude<Where, number> = typeof given === 'number' ? [given, 0] : given;
          const seen = Array.isArray(where)
            ? { at: at(...where), heading: 90, speedKmh: 18 }
            : where;
          return [key, { ...seen, seenAt }] as const;
        });
        const plan = { place: MEETING, startsAt, line, organiserKey: 'ann' };
        group = advance(group, plan, new Map(positions), seenAt);
      }
    },
    rider: (id: string) => summary().riders.find(({ riderId }) => riderId === id),
    dropped: () =>
      summary().riders.flatMap(({ riderId, standing }) => (standing === 'dropped' ? riderId : [])),
  };
}
