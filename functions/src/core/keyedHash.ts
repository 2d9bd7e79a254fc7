import { createHmac } from 'node:crypto';

import type { Services } from './services';

/** Keyed, because a plain hash of a short code or of an address is undone by trying them all. */
export function keyedHash({ secrets }: Services, ...parts: string[]): string {
  return createHmac('sha256', secrets.signInKey()).update(JSON.stringify(parts)).digest('hex');
}
