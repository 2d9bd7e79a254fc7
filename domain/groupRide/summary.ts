import type { Sighting } from '../live/sighting';
import type { Meetup } from '../meetups/meetup';
import type { Group } from './group';
import { GROUP_LIMITS } from './limits';
import { hasReached, type Member } from './member';

/** The least pressing first. */
export const SIGNALS = ['wait', 'battery', 'help'] as const;
export type SignalKind = (typeof SIGNALS)[number];

export interface Signal {
  readonly kind: SignalKind;
  readonly at: number;
}

/** A rider of the group, as another gets them. */
export interface GroupRider extends Pick<Member, 'standing' | 'isOffRoute'> {
  readonly riderId: string;
  /** Null while they are not visible. */
  readonly sighting: Sighting | null;
  /** Null too before they reach the group, and when either is not on a route. */
  readonly alongM: number | null;
  readonly signal: Signal | null;
}

export interface Summary extends Pick<Meetup, 'organiserId' | 'place' | 'routeId'> {
  readonly hasStarted: boolean;
  readonly riders: readonly GroupRider[];
}

export const isStanding = ({ at }: Signal, now: number): boolean =>
  now - at < GROUP_LIMITS.signalLastsMs;

/** What a viewer gets of a group. `shown` has the id of each rider whom they may see, by key. */
export function ridersOf(
  { members, byRoute }: Group,
  signals: Readonly<Record<string, Signal>>,
  shown: ReadonlyMap<string, string>,
  now: number,
): GroupRider[] {
  const byKey = new Map(members.map((member) => [member.key, member]));
  // To be dropped by blocked riders alone would tell where they are.
  const showsGroup = members.some(({ key, standing }) => standing === 'with' && shown.has(key));

  return [...shown].flatMap(([key, riderId]) => {
    const [member, sent] = [byKey.get(key), signals[key]];
    const signal = sent && isStanding(sent, now) ? sent : null;
    if (!member && !signal) return [];
    const isPlaced = byRoute && member?.seen && hasReached(member) && !member.isOffRoute;
    return {
      riderId,
      signal,
      standing: member && showsGroup ? member.standing : 'arriving',
      isOffRoute: member?.isOffRoute ?? false,
      sighting: member?.seen ? { ...member.seen, riderId } : null,
      alongM: isPlaced ? member.alongM : null,
    };
  });
}
