import { createStore } from 'zustand/vanilla';

import type { LatLng } from '@/domain/geo/point';
import { createServerClock } from '@/lib/services/live/serverClock';
import type { Viewpoint } from '@/lib/services/nearby/attention';
import { createNearbyRiders } from '@/lib/services/nearby/nearbyRiders';

import type { LiveServer } from './liveServer';

export const SCREEN = { width: 390, height: 844 };
/** Where the Map opens with and without the rider's own place. */
export const ZOOMS = { street: 14.5, city: 11 };

export function viewpointAt(
  origin: LatLng,
  view: Partial<Viewpoint['view']> = {},
  selectedId: string | null = null,
): Viewpoint {
  const usual = { centre: origin, zoom: ZOOMS.street, bearing: 0, ...SCREEN };
  return { origin, view: { ...usual, ...view }, selectedId };
}

/** The app's nearby-riders service for the rider "viewer", on a server in memory. */
export function createViewer(server: LiveServer) {
  const online = createStore<boolean>(() => true);
  const serverClock = createServerClock(async () => {
    if (!server.isReachable) throw new Error('unreachable');
    return server.now();
  });
  return { online, ...createNearbyRiders({ riderId: 'viewer', api: server, serverClock, online }) };
}
