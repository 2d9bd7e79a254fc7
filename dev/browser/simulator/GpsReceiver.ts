import type { Fix } from '@/domain/ride/fix';
import { RIDE_LIMITS } from '@/domain/ride/limits';

import type { PhoneStore } from './phoneStore';

const WEAK_ACCURACY_M = 2 * RIDE_LIMITS.worstAccuracyM;

/** Hands the rider's true fixes to the app, as far as signal and permission let it. */
export class GpsReceiver {
  readonly watchers = new Set<(fix: Fix) => void>();
  recorder: ((fixes: readonly Fix[]) => Promise<void>) | undefined;

  constructor(private readonly phone: PhoneStore) {}

  /** What the app gets to see of these fixes. */
  received(fixes: readonly Fix[]): readonly Fix[] {
    const { gps, access } = this.phone.getState();
    if (gps === 'lost' || access !== 'precise') return [];
    return gps === 'weak' ? fixes.map((fix) => ({ ...fix, accuracyM: WEAK_ACCURACY_M })) : fixes;
  }

  async deliver(fixes: readonly Fix[]): Promise<void> {
    const batch = this.received(fixes);
    const newest = batch.at(-1);
    if (!newest) return;
    this.watchers.forEach((watcher) => watcher(newest));
    if (this.phone.getState().recording) await this.recorder?.(batch);
  }
}
