import type { GeohashRange } from '@/domain/geo/cover';
import { geohashOf } from '@/domain/geo/geohash';
import type { LatLng } from '@/domain/geo/point';
import { fromGrid, toGrid } from '@/domain/live/grid';
import { DEAD_BEACON_MS, LIVE_LIMITS } from '@/domain/live/limits';
import { isQuiet, type Sighting } from '@/domain/live/sighting';
import type {
  BeaconChange,
  BeaconObserver,
  PositionObserver,
  SightingsApi,
} from '@/lib/api/sightings';

interface Beacon {
  readonly geohash: string;
  readonly updatedAt: number;
  readonly dueAt: number;
}

type Details = Partial<
  Pick<Sighting, 'heading' | 'speedKmh'> & { liveId: string; beaconAgeMs: number }
>;

interface RangeListener {
  readonly range: GeohashRange;
  readonly sent: Set<string>;
}

/** Beacons and positions in memory, as the rules show them to one viewer, with that viewer's bill. */
export class LiveServer implements SightingsApi {
  /** How far the phone's clock, which is `Date`, runs ahead of the server's. */
  phoneAheadMs = 0;
  delayMs = 80;
  /** Riders whom the rules hide from the viewer. */
  readonly hidden = new Set<string>();
  readonly failing = { queries: false, reads: false, listeners: false };
  readonly billed = { beacons: 0, positions: 0, lookUps: 0 };
  readonly rangeListeners = new Map<BeaconObserver, RangeListener>();
  readonly positionListeners = new Map<PositionObserver, string>();
  isReachable = true;
  private readonly beacons = new Map<string, Beacon>();
  private readonly positions = new Map<string, Sighting>();

  now = () => Date.now() - this.phoneAheadMs;

  publish(riderId: string, place: LatLng, details: Details = {}) {
    const { liveId = riderId, heading = null, speedKmh = 18, beaconAgeMs = 0 } = details;
    const at = fromGrid(toGrid(place));
    const now = this.now();
    const wasSilent = isQuiet(now - (this.positions.get(liveId)?.seenAt ?? now), true);
    this.setPosition(liveId, { riderId, at, heading, speedKmh, seenAt: now });
    const geohash = geohashOf(at, LIVE_LIMITS.beaconGeohashLength);
    const beacon = this.beacons.get(liveId);
    if (beacon?.geohash !== geohash || now >= beacon.dueAt || wasSilent) {
      const dueAt = now + LIVE_LIMITS.beaconEveryMs - (beacon ? 0 : beaconAgeMs);
      this.setBeacon(liveId, { geohash, updatedAt: now, dueAt });
    }
  }

  takeOffMap(liveId: string) {
    this.setPosition(liveId, null);
    this.setBeacon(liveId, null);
  }

  sweep() {
    for (const [liveId, { updatedAt }] of this.beacons) {
      if (this.now() - updatedAt >= DEAD_BEACON_MS) this.setBeacon(liveId, null);
    }
  }

  /** Listeners outlast a lost connection, and catch up when it is back. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    for (const [observer, { sent }] of this.rangeListeners) {
      if (isReachable) this.sendBeacons(observer, [...sent, ...this.beacons.keys()], true);
      else observer.onUnconfirmed();
    }
    for (const [observer, liveId] of this.positionListeners) this.sendPosition(observer, liveId);
  }

  watchBeacons(range: GeohashRange, observer: BeaconObserver) {
    this.rangeListeners.set(observer, { range, sent: new Set() });
    this.sendBeacons(observer, [...this.beacons.keys()], true);
    return () => void this.rangeListeners.delete(observer);
  }

  async read(liveIds: readonly string[]) {
    const fails = this.failing.reads || !this.isReachable;
    const found = liveIds.flatMap((liveId) => {
      const sighting = this.shown(liveId);
      return sighting ? [[liveId, sighting] as const] : [];
    });
    await new Promise((resolve) => setTimeout(resolve, 2 * this.delayMs));
    if (fails) throw new Error('unreachable');
    this.billed.positions += liveIds.length;
    const { mostGotSingly, mostReadAtOnce } = LIVE_LIMITS;
    this.billed.lookUps += Math.ceil(
      liveIds.length / (liveIds.length > mostGotSingly ? mostReadAtOnce : 1),
    );
    return new Map(found);
  }

  watch(liveId: string, observer: PositionObserver) {
    this.positionListeners.set(observer, liveId);
    this.sendPosition(observer, liveId);
    return () => void this.positionListeners.delete(observer);
  }

  private shown(liveId: string): Sighting | null {
    const sighting = this.positions.get(liveId);
    const isFresh = sighting && this.now() - sighting.seenAt < LIVE_LIMITS.goneAfterMs;
    return isFresh && !this.hidden.has(sighting.riderId) ? sighting : null;
  }

  private setPosition(liveId: string, sighting: Sighting | null) {
    if (sighting) this.positions.set(liveId, sighting);
    else this.positions.delete(liveId);
    for (const [observer, watched] of this.positionListeners) {
      if (watched === liveId) this.sendPosition(observer, liveId);
    }
  }

  private setBeacon(liveId: string, beacon: Beacon | null) {
    if (beacon) this.beacons.set(liveId, beacon);
    else this.beacons.delete(liveId);
    for (const observer of this.rangeListeners.keys()) this.sendBeacons(observer, [liveId], false);
  }

  private sendPosition(observer: PositionObserver, liveId: string) {
    if (!this.isReachable) return;
    const fails = this.failing.listeners;
    const sighting = this.shown(liveId);
    const isDenied = !sighting && this.positions.has(liveId);
    this.billed.positions++;
    this.billed.lookUps++;
    setTimeout(() => {
      if (!this.positionListeners.has(observer)) return;
      if (fails || isDenied) this.positionListeners.delete(observer);
      if (fails) observer.onFailure();
      else observer.onSighting(sighting);
    }, this.delayMs);
  }

  private sendBeacons(observer: BeaconObserver, liveIds: string[], isWholeQuery: boolean) {
    if (!this.isReachable) return;
    const { range, sent } = this.rangeListeners.get(observer)!;
    const changes = [...new Set(liveIds)].flatMap<BeaconChange>((liveId) => {
      const beacon = this.beacons.get(liveId);
      if (!beacon || beacon.geohash < range.first || beacon.geohash > range.last) {
        return sent.delete(liveId) ? { liveId, updatedAt: null } : [];
      }
      sent.add(liveId);
      return { liveId, updatedAt: beacon.updatedAt };
    });
    if (changes.length === 0 && !isWholeQuery) return;
    const fails = this.failing.queries;
    // A query that finds nothing is billed as one read.
    this.billed.beacons += Math.max(1, changes.length);
    setTimeout(() => {
      if (!this.rangeListeners.has(observer)) return;
      if (!fails) return observer.onChanges(changes);
      this.rangeListeners.delete(observer);
      observer.onFailure();
    }, this.delayMs);
  }
}
