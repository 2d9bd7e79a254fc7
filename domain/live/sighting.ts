import type { LatLng } from '../geo/point';
import { SECOND_MS } from '../time';

/** Another rider's live position, as a viewer gets it. */
export interface Sighting {
  readonly riderId: string;
  readonly at: LatLng;
  readonly heading: number | null;
  readonly speedKmh: number;
  /** On the server's clock. */
  readonly seenAt: number;
}

/** A rider without a listener is only read once a minute, so silence means less there. */
export function isQuiet(ageMs: number, listenedTo: boolean): boolean {
  return ageMs >= (listenedTo ? 30 : 75) * SECOND_MS;
}
