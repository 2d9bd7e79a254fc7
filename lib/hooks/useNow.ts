import { useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, 20 * SECOND_MS);
  return () => clearInterval(timer);
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time, to the minute. It renders again as that changes. */
export function useNow(): number {
  return useSyncExternalStore(onTick, thisMinute);
}
