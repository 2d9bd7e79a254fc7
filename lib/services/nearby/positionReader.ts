import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';
import type { Clock } from '@/lib/ports/Clock';

import { RETRY_MS, type Status } from './status';
import { readDeadline, record, type Trace } from './trace';

/** Whoever is due this soon is read along with the rest, which gathers all into a few requests. */
const SOON_MS = 30 * SECOND_MS;

/** Reads the positions that no listener brings: together, once the first of them can't wait. */
interface PositionReader {
  readWhatIsDue(): void;
  status(): Status;
}

export function createPositionReader(
  traces: ReadonlyMap<string, Trace>,
  api: SightingsApi,
  clock: Clock,
  onChange: () => void,
): PositionReader {
  const underWay = new Set<Trace>();
  let failedAt: number | null = null;

  async function read(batch: readonly Trace[]): Promise<void> {
    const asked = batch.map((trace) => ({ trace, beaconAt: trace.beaconAt }));
    batch.forEach((trace) => underWay.add(trace));
    try {
      const found = await api.read(batch.map(({ liveId }) => liveId));
      for (const { trace, beaconAt } of asked) {
        trace.readFor = beaconAt;
        trace.readAt = clock.now();
        record(trace, found.get(trace.liveId) ?? null, clock.now());
      }
      failedAt = null;
    } catch {
      failedAt = Date.now();
    }
    batch.forEach((trace) => underWay.delete(trace));
    onChange();
  }

  function any(holds: (trace: Trace) => boolean): boolean {
    for (const trace of traces.values()) if (holds(trace)) return true;
    return false;
  }

  return {
    readWhatIsDue() {
      const now = clock.now();
      const isDueSoon = (trace: Trace): boolean => readDeadline(trace) <= now + SOON_MS;
      if (failedAt !== null && !any(isDueSoon)) failedAt = null;
      if (failedAt !== null && Math.abs(Date.now() - failedAt) < RETRY_MS) return;
      if (!any((trace) => readDeadline(trace) <= now && !underWay.has(trace))) return;
      void read([...traces.values()].filter((trace) => isDueSoon(trace) && !underWay.has(trace)));
    },
    status() {
      if (failedAt !== null) return 'failed';
      const now = clock.now();
      return any((trace) => readDeadline(trace) <= now) ? 'loading' : 'ready';
    },
  };
}
