import type { LatLng } from '../geo/point';
import { SECOND_MS } from '../time';
import { fromGrid } from './grid';
import type { LivePosition } from './position';

/** Another rider's live position, as a viewer gets it. */
export interface Sighting {
  readonly riderId: string;
  readonly at: LatLng;
  readonly heading: number | null;
  readonly speedKmh: number;
  /** On the server's clock. */
  readonly seenAt: number;
}

export function toSighting(position: Omit<LivePosition, 'fixAt'>, seenAt: number): Sighting {
  const { userId, heading, speedKmh } = position;
  // The server's SDK gives whole milliseconds and the app's does not, and the two are compared.
  return { riderId: userId, at: fromGrid(position), heading, speedKmh, seenAt: Math.floor(seenAt) };
}

/** A rider without a listener is only read once a minute, so silence means less there. */
export const QUIET_AFTER_MS = { listenedTo: 30 * SECOND_MS, read: 75 * SECOND_MS } as const;

export function isQuiet(ageMs: number, listenedTo: boolean): boolean {
  return ageMs >= (listenedTo ? QUIET_AFTER_MS.listenedTo : QUIET_AFTER_MS.read);
}
