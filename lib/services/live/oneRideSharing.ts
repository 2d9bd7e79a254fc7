import type { Preferences } from '@/domain/rider/preferences';
import { type CurrentRide, type CurrentRideStore, idUnderWay } from '@/lib/stores/currentRide';
import { reportError } from '@/lib/utils/reportError';

import type { OwnPreferences } from '../ownPreferences';

/** Whether sharing is on, counting a limit to one ride even before the switch has caught up. */
export function isSharing(preferences: Preferences | null, ride: CurrentRide | null): boolean {
  return (
    preferences?.shareLive === true &&
    ['all', 'next', idUnderWay(ride)].includes(preferences.sharedRides)
  );
}

/** Ties "this ride only" to the ride that starts, and switches sharing off when that one is over. */
export function startOneRideSharing(
  preferences: OwnPreferences,
  ride: CurrentRideStore,
): () => void {
  let writing = false;

  function dueChange(): Promise<void> | null {
    const chosen = preferences.state.getState().value;
    const rideId = idUnderWay(ride.getState());
    if (!chosen || chosen.sharedRides === 'all' || chosen.sharedRides === rideId) return null;
    if (chosen.sharedRides === 'next')
      return rideId && chosen.shareLive ? preferences.set('sharedRides', rideId) : null;
    // The limit stays chosen, so switching on again is for one ride again.
    return chosen.shareLive
      ? preferences.set('shareLive', false)
      : preferences.set('sharedRides', 'next');
  }

  function catchUp(): void {
    const change = writing ? null : dueChange();
    if (!change) return;
    writing = true;
    change.finally(() => (writing = false)).then(catchUp, reportError);
  }

  catchUp();
  const subscriptions = [ride.subscribe(catchUp), preferences.state.subscribe(catchUp)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
