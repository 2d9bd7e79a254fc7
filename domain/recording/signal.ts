import type { Fix } from '../ride/fix';
import { isAccurate } from '../ride/stage';
import { SECOND_MS } from '../time';

export type Signal = 'searching' | 'good' | 'weak' | 'lost';

const LOST_AFTER_MS = 15 * SECOND_MS;

export function signalOf(lastFix: Fix | null, now: number): Signal {
  if (!lastFix) return 'searching';
  if (now - lastFix.at > LOST_AFTER_MS) return 'lost';
  return isAccurate(lastFix) ? 'good' : 'weak';
}
