import { MINUTE_MS, SECOND_MS } from '@/domain/time';

/** 1 s after the first failure, then twice as long each time, up to a minute. */
export function backoffMs(failures: number): number {
  return Math.min(MINUTE_MS, SECOND_MS * 2 ** (failures - 1));
}
