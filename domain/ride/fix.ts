import type { LatLng } from '../geo/point';

/** One reading from the phone's GPS, before any judgement. */
export interface Fix extends LatLng {
  /** Milliseconds since 1970, on the phone's clock. */
  readonly at: number;
  /** Null where the source reports none, which is not held against the fix. */
  readonly accuracyM: number | null;
  /** The receiver's own speed. Null if unknown; Android also reports unknown as 0. */
  readonly speedMps: number | null;
  /** Android says that another app supplied the position. */
  readonly spoofed?: boolean;
  /** The accelerometer felt no movement. Known in the foreground only. */
  readonly atRest?: boolean;
}

/** A point of a ride's line, and when the rider was there. */
export type Passing = Pick<Fix, 'lat' | 'lng' | 'at'>;

/** The time between a start or resume and the next pause or finish. */
export interface Leg {
  readonly from: number;
  readonly to: number;
}
