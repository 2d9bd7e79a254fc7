import { travel } from '@/domain/geo/point';
import type { Fix } from '@/domain/ride/fix';
import { packFixes } from '@/domain/ride/packedFixes';
import type { RideUpload } from '@/domain/ride/upload';
import { DAY_MS, SECOND_MS } from '@/domain/time';

import { uniqueName } from '../support/backend';

export const LAST_WEEK = Date.now() - 7 * DAY_MS;

export const START = { lat: 41.88, lng: -87.63 };

interface Trip {
  readonly from?: number;
  readonly seconds: number;
  readonly speedMps?: number;
  readonly fixEveryS?: number;
  readonly everyFix?: Partial<Fix>;
}

/** A ride due north at a steady speed: 5 m/s, so 200 s to the kilometre, unless given. */
export function upload({
  from = LAST_WEEK,
  seconds,
  speedMps = 5,
  fixEveryS = 5,
  everyFix,
}: Trip): RideUpload {
  const fixes = Array.from({ length: Math.floor(seconds / fixEveryS) + 1 }, (_, index) => ({
    ...travel(START, 0, index * fixEveryS * speedMps),
    at: from + index * fixEveryS * SECOND_MS,
    accuracyM: 10,
    speedMps,
    ...everyFix,
  }));
  return {
    id: uniqueName(),
    legs: [{ from, to: from + seconds * SECOND_MS }],
    fixes: packFixes(fixes),
  };
}
