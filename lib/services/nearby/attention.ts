import { type Framing, metresOutside, type Size } from '@/domain/geo/mercator';
import { type LatLng, travel } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { HOUR_MS } from '@/domain/time';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

const NEAREST = 5;
const FEW = { riders: 100, listeners: 12 };
const MANY = { riders: 500, listeners: 30 };
/** Further out, five seconds of riding is too few points on screen to notice. */
const STREET_ZOOM = 13.5;
/** Keeps a listener from being closed and reopened while its rider skirts the screen. */
const HOLD_M = LIVE_LIMITS.gridM;
/** In a dense bunch the nearest change every second, and each change of listener costs reads. */
const CROWD_HOLD_M = 3 * LIVE_LIMITS.gridM;

export interface Viewpoint {
  /** The middle of the 10 km circle. */
  readonly origin: LatLng;
  /** `bearing` is the compass direction that is up. */
  readonly view: Framing & Size & { readonly bearing: number };
  readonly selectedId: string | null;
}

/** The more riders there are to read anyway, the smaller the listeners' share of the bill. */
export function mostListeners(ridersInRange: number): number {
  const crowding = (ridersInRange - FEW.riders) / (MANY.riders - FEW.riders);
  const extra = (MANY.listeners - FEW.listeners) * Math.max(0, Math.min(1, crowding));
  return FEW.listeners + Math.floor(extra);
}

/** A listener costs a read every five seconds, so it goes only where movement can be seen. */
export function worthListeningTo(
  nearestFirst: readonly NearbyRider[],
  { view, selectedId }: Viewpoint,
  listenedTo: ReadonlySet<string>,
  now: number,
  most = mostListeners(nearestFirst.length),
): Set<string> {
  const isDense = (nearestFirst[most]?.distanceM ?? Infinity) < 2 * CROWD_HOLD_M;
  const claimOf = ({ riderId, distanceM }: NearbyRider): number =>
    distanceM - (listenedTo.has(riderId) ? CROWD_HOLD_M : 0);
  const ranked = isDense ? [...nearestFirst].sort((a, b) => claimOf(a) - claimOf(b)) : nearestFirst;
  const outsideView = metresOutside(view);
  const maybeOnScreen: { riderId: string; outsideM: number }[] = [];
  for (const rider of view.zoom >= STREET_ZOOM ? ranked : []) {
    const { riderId, at, heading, speedKmh, seenAt } = rider;
    const outsideM = outsideView(at);
    // A position can be a minute old, and its rider well into the view by now.
    const riddenM = (speedKmh * 1000 * (now - seenAt)) / HOUR_MS;
    const hasRiddenIn =
      outsideM <= riddenM && (heading === null || outsideView(travel(at, heading, riddenM)) === 0);
    if (hasRiddenIn || outsideM <= (listenedTo.has(riderId) ? HOLD_M : 0)) {
      maybeOnScreen.push({ riderId, outsideM });
    }
  }
  const byClaim = [
    ...nearestFirst.filter(({ riderId }) => riderId === selectedId),
    ...ranked.slice(0, NEAREST),
    ...maybeOnScreen.sort((a, b) => a.outsideM - b.outsideM),
  ];
  const wanted = new Set(byClaim.map(({ riderId }) => riderId));
  return new Set([...wanted].slice(0, most));
}
