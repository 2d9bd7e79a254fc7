import type { GridPoint } from './grid';

export const AUDIENCES = ['everyone', 'friends', 'clan', 'meetup'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** `livePositions/{liveId}`, which also holds `updatedAt`, the server's time of the write. */
export interface LivePosition extends GridPoint {
  readonly userId: string;
  /** Whole degrees, 0 to 359. */
  readonly heading: number | null;
  /** Whole km/h. */
  readonly speedKmh: number;
  readonly audience: Audience;
  /** The clan or meetup, for those audiences. */
  readonly audienceId: string | null;
  /** When the fix was taken, on the server's clock. */
  readonly fixAt: number;
}
