import { type Preferences, PRIVATE_BY_DEFAULT } from '@/domain/rider/preferences';
import type { Ties } from '@/domain/social/ties';
import { type CurrentRide, idUnderWay } from '@/lib/stores/currentRide';

import { isSharing } from './oneRideSharing';

/**
 * Stands in for the rider's usual setting during one ride. The preferences are never touched, so
 * nothing has to be put back, and no kill or lost write can widen the audience.
 */
export interface RideSharing {
  readonly rideId: string | null;
  readonly meetupId: string | null;
  readonly answer: 'unasked' | 'on' | 'off';
}

export const AS_USUAL: RideSharing = { rideId: null, meetupId: null, answer: 'off' };

export interface SharingChoice extends Pick<Preferences, 'audience'> {
  readonly isOn: boolean;
}

export const holdsFor = ({ rideId }: RideSharing, ride: CurrentRide | null): boolean =>
  rideId !== null && rideId === idUnderWay(ride);

export function choiceFor(
  ride: CurrentRide | null,
  usual: Preferences | null,
  forRide: RideSharing,
): SharingChoice {
  return holdsFor(forRide, ride)
    ? { isOn: forRide.answer === 'on', audience: { kind: 'meetup', id: forRide.meetupId } }
    : { isOn: isSharing(usual, ride), audience: (usual ?? PRIVATE_BY_DEFAULT).audience };
}

/** The audience is a clan or a meetup that the rider is no longer in. Nothing takes its place. */
export function isLost({ kind, id }: Preferences['audience'], ties: Ties): boolean {
  if (kind === 'clan') return ties.clanId !== id;
  return kind === 'meetup' && !ties.meetupIds?.some((meetupId) => meetupId === id);
}
