import type { StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/domain/geo/point';
import { isInAnyArea, type PrivateArea } from '@/domain/privacy/privateArea';
import { type ExposedStart, needsAsking, withStart } from '@/domain/privacy/starts';

import { openKeptStore } from '../storage/keptStore';
import type { RiderStorage } from '../storage/riderStorage';

interface Starts {
  readonly exposed: readonly ExposedStart[];
  readonly checkedRideId: string | null;
  /** The start of that ride, while the rider has yet to say whether they may be seen there. */
  readonly doubted: LatLng | null;
}

/** Notices a second shared ride from the same unprotected place. The places stay on the phone. */
export interface StartGuard {
  readonly state: StoreApi<Starts>;
  /** Takes the first place given for a ride as its start. Returns whether the rider must be asked. */
  check(rideId: string, place: LatLng, areas: readonly PrivateArea[]): boolean;
  accept(): void;
}

export async function openStartGuard(storage: RiderStorage): Promise<StartGuard> {
  const state = await openKeptStore<Starts>(storage, 'starts', {
    exposed: [],
    checkedRideId: null,
    doubted: null,
  });

  function noteStart(checkedRideId: string, place: LatLng, isProtected: boolean): void {
    const { exposed } = state.getState();
    const doubted =
      !isProtected && needsAsking(exposed, place) ? { lat: place.lat, lng: place.lng } : null;
    state.setState({
      checkedRideId,
      doubted,
      exposed: isProtected ? exposed : withStart(exposed, place, false),
    });
  }

  return {
    state,
    check(rideId, place, areas) {
      if (rideId !== state.getState().checkedRideId)
        noteStart(rideId, place, isInAnyArea(place, areas));
      const { doubted } = state.getState();
      if (doubted && isInAnyArea(doubted, areas)) state.setState({ doubted: null });
      return state.getState().doubted !== null;
    },
    accept() {
      const { exposed, doubted } = state.getState();
      if (doubted) state.setState({ exposed: withStart(exposed, doubted, true), doubted: null });
    },
  };
}
