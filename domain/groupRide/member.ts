import type { Sighting } from '../live/sighting';
import type { Spot } from './bunches';

/** A rider is `arriving` until they first reach the group. */
type Standing = 'arriving' | 'with' | 'dropped';

export type Seen = Omit<Sighting, 'riderId'>;

/** What the server remembers of a rider from one summary to the next. */
export interface Member {
  /** Stands for the rider without naming them. */
  readonly key: string;
  readonly standing: Standing;
  readonly isOffRoute: boolean;
  /** Since when a break has parted the rider from the largest bunch. */
  readonly partedAt: number | null;
  /** Null while the rider is not visible. `spot` and `alongM` are then a guess. */
  readonly seen: Seen | null;
  readonly spot: Spot;
  readonly alongM: number;
  readonly offM: number;
  readonly doubtM: number;
  readonly lastSeen: { readonly at: number; readonly alongM: number };
  /** How far they are back from the furthest that they got. */
  readonly backM: number;
}

export const hasReached = ({ standing }: Pick<Member, 'standing'>): boolean =>
  standing !== 'arriving';
