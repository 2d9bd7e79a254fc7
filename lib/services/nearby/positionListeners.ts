import type { SightingsApi } from '@/lib/api/sightings';
import type { Clock } from '@/lib/ports/Clock';

import { RETRY_MS } from './status';
import { record, type Trace } from './trace';

interface PositionListeners {
  /** Closes all others. Also reopens what has failed, so call it regularly. */
  listenTo(wanted: readonly Trace[]): void;
}

interface Listener {
  failedAt: number | null;
  stop(): void;
}

export function createPositionListeners(
  api: SightingsApi,
  clock: Clock,
  onHeard: (trace: Trace) => void,
): PositionListeners {
  const listeners = new Map<Trace, Listener>();

  function hangUp(trace: Trace): void {
    listeners.get(trace)?.stop();
    listeners.delete(trace);
    trace.heard = false;
  }

  function listen(trace: Trace): Listener {
    const listener: Listener = {
      failedAt: null,
      stop: api.watch(trace.liveId, {
        onSighting(sighting) {
          trace.heard = true;
          record(trace, sighting, clock.now());
          // A denied listener stays dead, so only a later read can bring its rider back.
          if (sighting) onHeard(trace);
          else hangUp(trace);
        },
        onFailure() {
          trace.heard = false;
          listener.failedAt = Date.now();
        },
      }),
    };
    return listener;
  }

  return {
    listenTo(wanted) {
      for (const [trace, { failedAt }] of listeners) {
        const hasRested = failedAt !== null && Math.abs(Date.now() - failedAt) >= RETRY_MS;
        if (hasRested || !wanted.includes(trace)) hangUp(trace);
      }
      for (const trace of wanted) {
        if (trace.lostAt === null && !listeners.has(trace)) listeners.set(trace, listen(trace));
      }
    },
  };
}
