import type { LatLng } from '@/domain/geo/point';
import { fromGrid, toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import { isInAnyArea, type PrivateArea } from '@/domain/privacy/privateArea';
import { SECOND_MS } from '@/domain/time';
import type { CurrentRide } from '@/lib/stores/currentRide';

export type HiddenReason =
  'off' | 'no_audience' | 'no_ride' | 'paused' | 'idle' | 'private_area' | 'asking';

type Whereabouts = Pick<LivePosition, 'row' | 'col' | 'heading' | 'speedKmh'>;

export type SharingDecision =
  | { readonly action: 'hide'; readonly reason: HiddenReason }
  /** Nothing new may be written, but what is there need not be taken down. */
  | { readonly action: 'hold'; readonly reason: 'no_signal' }
  | { readonly action: 'show'; readonly whereabouts: Whereabouts; readonly ageMs: number };

interface Circumstances {
  readonly sharing: boolean;
  readonly isAudienceLost: boolean;
  readonly ride: CurrentRide | null;
  readonly areas: readonly PrivateArea[];
  /** The rider has yet to say whether they may be seen where this ride started. */
  readonly asking: boolean;
  /** On a group ride, whether standing at that place for so long is waiting. */
  isWaiting(at: LatLng, stillMs: number): boolean;
  /** On the clock of the fixes. */
  readonly now: number;
}

/** Leaves the write time to arrive before the rules would call its fix old. */
const FRESH_MS = LIVE_LIMITS.oldestFixMs - LIVE_LIMITS.publishEveryMs;

const hide = (reason: HiddenReason): SharingDecision => ({ action: 'hide', reason });

export function decideSharing({
  sharing,
  isAudienceLost,
  ride,
  areas,
  asking,
  isWaiting,
  now,
}: Circumstances): SharingDecision {
  if (!sharing) return hide('off');
  if (isAudienceLost) return hide('no_audience');
  if (!ride || ride.status === 'finished') return hide('no_ride');
  if (ride.status === 'paused') return hide('paused');
  const { position, headingDeg, speedKmh, lastMovedAt } = ride.progress;
  const stillMs = lastMovedAt ? now - lastMovedAt : ride.elapsedS * SECOND_MS;
  if (ride.idle && !(position && isWaiting(position, stillMs))) return hide('idle');
  if (asking) return hide('asking');

  const gridPoint = position && toGrid(position);
  // Rounding can move a place across an edge, and even a doubtful fix is reason enough to hide.
  const places = [position, gridPoint && fromGrid(gridPoint), ride.lastFix];
  if (places.some((place) => place && isInAnyArea(place, areas))) return hide('private_area');
  if (!gridPoint || now - position.at > FRESH_MS) return { action: 'hold', reason: 'no_signal' };

  return {
    action: 'show',
    ageMs: Math.max(0, now - position.at),
    whereabouts: {
      ...gridPoint,
      heading: headingDeg === null ? null : Math.round(headingDeg) % 360,
      speedKmh: Math.min(LIVE_LIMITS.topSpeedKmh, Math.round(speedKmh)),
    },
  };
}
