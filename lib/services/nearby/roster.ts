import { type LatLng, metresBetween } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { isQuiet, type Sighting } from '@/domain/live/sighting';
import { SECOND_MS } from '@/domain/time';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

import { hasGone, type Trace } from './trace';

/**
 * Who is shown: each rider once, nearest first. The list, and each rider in it, stays the same
 * object until it changes, so that nothing is drawn again for nothing.
 */
interface Roster {
  riders(): readonly NearbyRider[];
  traceOf(riderId: string): Trace | undefined;
  review(origin: LatLng, isReading: boolean, now: number): void;
  /** Takes one shown rider's new position, without measuring or sorting the others again. */
  move(trace: Trace, origin: LatLng, now: number): void;
}

interface Listing {
  readonly trace: Trace;
  readonly rider: NearbyRider;
  origin: LatLng;
}

export function createRoster(traces: ReadonlyMap<string, Trace>, ownId: string): Roster {
  const listings = new Map<string, Listing>();
  let sorted: readonly NearbyRider[] | null = [];

  function strike(riderId: string): void {
    listings.delete(riderId);
    sorted = null;
  }

  function list(trace: Trace, sighting: Sighting, origin: LatLng, now: number): void {
    const before = listings.get(sighting.riderId);
    const known =
      before?.trace === trace && before.rider.seenAt === sighting.seenAt ? before : undefined;
    const distanceM =
      known?.origin === origin ? known.rider.distanceM : metresBetween(origin, sighting.at);
    // Without this slack, the viewer's own GPS drift would flash a rider at the edge on and off.
    if (distanceM > LIVE_LIMITS.rangeM + (before ? LIVE_LIMITS.gridM : 0)) {
      if (before) strike(sighting.riderId);
      return;
    }
    const ageMs = now - sighting.seenAt;
    const wasQuiet = known !== undefined && known.rider.quietForS !== null;
    const quietForS = isQuiet(ageMs, trace.heard || wasQuiet)
      ? Math.floor(ageMs / SECOND_MS)
      : null;
    if (known?.rider.distanceM === distanceM && known.rider.quietForS === quietForS) {
      known.origin = origin;
      return;
    }
    listings.set(sighting.riderId, { trace, origin, rider: { ...sighting, distanceM, quietForS } });
    sorted = null;
  }

  return {
    riders: () =>
      (sorted ??= Array.from(listings.values(), ({ rider }) => rider).sort(
        (a, b) => a.distanceM - b.distanceM,
      )),
    traceOf: (riderId) => listings.get(riderId)?.trace,
    review(origin, isReading, now) {
      listings.forEach(({ trace }, riderId) => {
        if (traces.get(trace.liveId) !== trace) strike(riderId);
      });
      traces.forEach((trace) => {
        const { sighting } = trace;
        if (!sighting || sighting.riderId === ownId) return;
        const listing = listings.get(sighting.riderId);
        const isExpired = now - sighting.seenAt >= LIVE_LIMITS.goneAfterMs;
        if (listing?.trace === trace) {
          if (isExpired || hasGone(trace, isReading, now)) strike(sighting.riderId);
          else list(trace, sighting, origin, now);
          return;
        }
        // For a moment, a rider whose live id was replaced has two traces.
        const isNewest = sighting.seenAt >= (listing?.rider.seenAt ?? 0);
        const isPresent = !isExpired && trace.lostAt === null && trace.missedAt === null;
        if (isNewest && isPresent) list(trace, sighting, origin, now);
      });
    },
    move(trace, origin, now) {
      const { sighting } = trace;
      if (!sighting || listings.get(sighting.riderId)?.trace !== trace) return;
      const [inOrder, before] = [sorted, listings.get(sighting.riderId)?.rider];
      list(trace, sighting, origin, now);
      const moved = listings.get(sighting.riderId)?.rider;
      if (!inOrder || !moved || moved === before) return;
      const riders = inOrder.filter((rider) => rider !== before);
      const further = riders.findIndex(({ distanceM }) => distanceM > moved.distanceM);
      riders.splice(further < 0 ? riders.length : further, 0, moved);
      sorted = riders;
    },
  };
}
