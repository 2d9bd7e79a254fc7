import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

/** The whole seconds left of `lengthMs`, counted from mounting, and the way to start again. */
export function useCountdown(lengthMs: number): [number, () => void] {
  const [round, setRound] = useState(0);
  const [leftMs, setLeftMs] = useState(lengthMs);

  useEffect(() => {
    // Timers stop while the rider is in their mail app, so the time comes from the clock.
    const endsAt = Date.now() + lengthMs;
    const timer = setInterval(() => setLeftMs(Math.max(0, endsAt - Date.now())), SECOND_MS);
    return () => clearInterval(timer);
  }, [lengthMs, round]);

  function restart(): void {
    setLeftMs(lengthMs);
    setRound((count) => count + 1);
  }

  return [Math.round(leftMs / SECOND_MS), restart];
}
