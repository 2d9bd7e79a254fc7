export type RideOutcome = 'counted' | 'flagged' | 'too_short' | 'weak_gps';

/** Why a kept ride earns no km. Only the server can find an overlap. */
export type RideFlag = 'too_fast' | 'spoofed' | 'overlap';

export interface RideFigures {
  readonly startedAt: number;
  readonly endedAt: number;
  /** A whole number of metres, as km. */
  readonly distanceKm: number;
  /** Whole seconds, pauses left out. */
  readonly durationS: number;
  readonly maxSpeedKmh: number;
  /** An encoded polyline for each segment. */
  readonly line: readonly string[];
  /** For each segment, when its points were passed. Rides from release 0.1.0 have none. */
  readonly times?: readonly string[];
  readonly flag: RideFlag | null;
}

export interface Verdict extends RideFigures {
  readonly outcome: RideOutcome;
}

/** A kept ride. `id` is the one that the phone made. */
export interface Ride extends RideFigures {
  readonly id: string;
}

export function isKept(outcome: RideOutcome): outcome is 'counted' | 'flagged' {
  return outcome === 'counted' || outcome === 'flagged';
}
