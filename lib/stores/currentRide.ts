import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/domain/geo/point';
import type { RideLog } from '@/domain/recording/rideLog';
import type { Signal } from '@/domain/recording/signal';
import type { Fix } from '@/domain/ride/fix';
import type { Verdict } from '@/domain/ride/ride';
import type { RideProgress } from '@/domain/ride/tracker';

/** The ride on this phone, from its start until it is saved or discarded. */
export interface CurrentRide extends Pick<RideLog, 'id' | 'status' | 'unattended'> {
  readonly elapsedS: number;
  readonly progress: RideProgress;
  /** The line up to the trusted position, in pieces of which only the last changes. */
  readonly trail: readonly (readonly (readonly LatLng[])[])[];
  /** The newest fix, whether or not it is trusted. */
  readonly lastFix: Fix | null;
  readonly signal: Signal;
  /** Still for so long that the ride may have been forgotten. */
  readonly idle: boolean;
  /** The phone's storage refused the last write, so a kill would lose the newest part. */
  readonly unstored: boolean;
  /** Set once finished. */
  readonly verdict: Verdict | null;
}

export type CurrentRideStore = StoreApi<CurrentRide | null>;

export function createCurrentRideStore(): CurrentRideStore {
  return createStore<CurrentRide | null>(() => null);
}

/** The ride's id while it is recording or paused. */
export function idUnderWay(ride: CurrentRide | null): string | null {
  return ride && ride.status !== 'finished' ? ride.id : null;
}

/** Nothing may draw such a rider's eyes from the road. */
export const isRecording = (ride: CurrentRide | null): boolean => ride?.status === 'recording';
