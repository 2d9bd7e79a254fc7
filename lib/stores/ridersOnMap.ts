import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Sighting } from '@/domain/live/sighting';

export interface NearbyRider extends Sighting {
  readonly distanceM: number;
  /** Set once the rider's signal has gone quiet. */
  readonly quietForS: number | null;
}

export interface RidersOnMap {
  readonly status: 'loading' | 'ready' | 'failed';
  /** Nearest first. */
  readonly riders: readonly NearbyRider[];
}

export function createRidersOnMapStore(): StoreApi<RidersOnMap> {
  return createStore<RidersOnMap>(() => ({ status: 'loading', riders: [] }));
}
