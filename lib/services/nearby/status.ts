import { SECOND_MS } from '@/domain/time';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';

export type Status = RidersOnMap['status'];

/** How long anything that has failed rests before it is tried again. */
export const RETRY_MS = 5 * SECOND_MS;

export function worstOf(parts: readonly Status[]): Status {
  if (parts.includes('failed')) return 'failed';
  return parts.includes('loading') ? 'loading' : 'ready';
}
