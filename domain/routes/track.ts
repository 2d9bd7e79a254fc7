import simplify from 'simplify-js';

import { bearingBetween, type LatLng, metresAlong, metresBetween, travel } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { cutLine } from '../privacy/cutLine';
import { flatten } from '../privacy/outline';
import { type Secrets, zonesOf } from '../privacy/zones';
import type { RideFigures } from '../ride/ride';
import { squaresAlong } from './squares';

/** A line and its figures. */
export interface Track extends Pick<RideFigures, 'line' | 'distanceKm' | 'durationS'> {
  /**
   * On a shared line, the rider whose secrets cut it, now and whenever they get more. Its figures
   * then cover the visible part alone. Null on a whole line, which only its owner may read.
   */
  readonly cutFor: string | null;
  /** On a shared line, where its visible part runs, so that a new secret finds it. */
  readonly squares?: readonly string[];
}

const FINEST_M = 3;
const MOST_POINTS = 2000;
/** Simplifying takes quadratic time at worst, so it works on this many points at a time. */
const RUN = 400;

function simplifyPath(path: readonly LatLng[], toleranceM: number): LatLng[] {
  const kept = path.slice(0, 1);
  for (let from = 0; from < path.length - 1; from += RUN) {
    const run = path.slice(from, from + RUN + 1);
    const spots = run.map((place) => {
      const [x, y] = flatten(run[0] ?? place, place);
      return { x, y, place };
    });
    const simple = simplify(spots, toleranceM, true) as typeof spots;
    kept.push(...simple.slice(1).map(({ place }) => place));
  }
  return kept;
}

function simplifyLine(paths: readonly (readonly LatLng[])[], toleranceM: number): string[] {
  const simple = paths.map((path) => simplifyPath(path, toleranceM));
  const fits = simple.flat().length <= MOST_POINTS + 2 * simple.length;
  return fits ? simple.map(encodePath) : simplifyLine(simple, toleranceM * 2);
}

export function trackOf({ line, distanceKm, durationS }: Omit<Track, 'cutFor'>): Track {
  return {
    line: simplifyLine(line.map(decodePath), FINEST_M),
    distanceKm,
    durationS,
    cutFor: null,
  };
}

const metresOf = (line: Track['line']): number =>
  line.reduce((sum, path) => sum + metresAlong(decodePath(path)), 0);

/** Always on the line itself, never in a gap. */
export function halfwayAlong(line: Track['line']): LatLng | undefined {
  let leftM = metresOf(line) / 2;
  for (const path of line.map(decodePath)) {
    for (const [index, to] of path.entries()) {
      const from = path[index - 1] ?? to;
      const stepM = metresBetween(from, to);
      if (stepM >= leftM) return travel(from, bearingBetween(from, to), leftM);
      leftM -= stepM;
    }
  }
  return undefined;
}

/**
 * What others may see of a track that `riderId` shares. The phone's preview and the server both run
 * this. A line keeps no time for each point, so the time shrinks in step with the distance.
 */
export function sharedTrack(track: Track, riderId: string, secrets: Secrets): Track {
  // Held against its original, another rider's line would show where these secrets lie.
  if (track.cutFor !== null && track.cutFor !== riderId) return track;

  const line = cutLine(track.line, zonesOf(secrets));
  if (line === track.line && track.cutFor !== null) return track;

  const distanceKm = Math.round(metresOf(line)) / 1000;
  const share = distanceKm / Math.max(distanceKm, track.distanceKm) || 0;
  const durationS = Math.round(track.durationS * share);
  return { line, distanceKm, durationS, cutFor: riderId, squares: squaresAlong(line) };
}
