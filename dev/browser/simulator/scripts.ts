import { bearingBetween, type LatLng, metresBetween, travel } from '@/domain/geo/point';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';

import { GOOD_ACCURACY_M } from '../../city/pathFollower';

/** Fixes in order, whose `at` counts from the moment that playback starts. */
export type Script = readonly Fix[];

export function standingFix(place: LatLng, at: number): Fix {
  return { ...place, at, accuracyM: GOOD_ACCURACY_M, speedMps: 0 };
}

export function waitScript(place: LatLng, seconds: number): Script {
  return Array.from({ length: Math.ceil(seconds) }, (_, index) =>
    standingFix(place, Math.round(Math.min(index + 1, seconds) * SECOND_MS)),
  );
}

/** A recorded track, moved if `startAt` is given. Moving keeps its shape and size. */
export function trackScript(track: readonly Fix[], startAt?: LatLng): Script {
  const fixes = [...track].sort((a, b) => a.at - b.at);
  const [first] = fixes;
  if (!first) throw new Error('The track has no fixes.');
  return fixes.map((fix) => ({
    ...fix,
    ...(startAt && travel(startAt, bearingBetween(first, fix), metresBetween(first, fix))),
    at: Math.round(fix.at - first.at),
  }));
}
