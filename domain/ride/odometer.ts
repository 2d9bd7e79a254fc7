import { type LatLng, metresBetween } from '../geo/point';
import type { Passing } from './fix';
import type { ScatterGauge } from './scatter';
import type { Stage } from './stage';

/** A stretch ends here at the latest, so that the drawn line keeps up with the rider. */
const LONGEST_STRETCH_M = 30;
const MOST_STRETCH_FIXES = 20;

interface Odometer extends Stage {
  distanceM(): number;
  line(): readonly (readonly Passing[])[];
  /** The ends of the stretch that is not drawn yet. Empty after a cut. */
  openStretch(): readonly LatLng[];
}

/** How far a point lies from the straight way between two others. */
function metresOff(point: LatLng, from: LatLng, to: LatLng): number {
  const length = metresBetween(from, to);
  const toStart = metresBetween(from, point);
  const toEnd = metresBetween(point, to);
  const along = (toStart ** 2 - toEnd ** 2 + length ** 2) / (2 * length);
  const isBeside = along > 0 && along < length;
  return isBeside ? Math.sqrt(Math.max(0, toStart ** 2 - along ** 2)) : Math.min(toStart, toEnd);
}

/** Draws the line as straight stretches and measures it. Summing every fix would add its zigzag. */
export function createOdometer(gauge: ScatterGauge): Odometer {
  const line: Passing[][] = [];
  let segment: Passing[] = [];
  let stretch: Passing[] = [];
  let drawnM = 0;

  const openStretch = (): LatLng[] => [...segment.slice(-1), ...stretch.slice(-1)];

  function drawTo(index: number): void {
    const from = segment.at(-1);
    const to = stretch[index];
    if (!from || !to) return;
    drawnM += metresBetween(from, to);
    if (segment.push(to) === 2) line.push(segment);
    stretch = stretch.slice(index + 1);
  }

  return {
    add({ lat, lng, at }) {
      const point = { lat, lng, at };
      const from = segment.at(-1);
      if (!from) {
        segment.push(point);
        return;
      }
      const offsets = stretch.map((passed) => metresOff(passed, from, point));
      const widest = Math.max(0, ...offsets);
      stretch.push(point);
      const isFull =
        stretch.length >= MOST_STRETCH_FIXES || metresBetween(from, point) >= LONGEST_STRETCH_M;
      // A fix further off the straight than scatter explains is a corner.
      if (widest > gauge.scatterM()) drawTo(offsets.indexOf(widest));
      else if (isFull) drawTo(stretch.length - 1);
    },
    cut() {
      drawTo(stretch.length - 1);
      segment = [];
    },
    distanceM() {
      const [from, to] = openStretch();
      return drawnM + (from && to ? metresBetween(from, to) : 0);
    },
    line: () => line,
    openStretch,
  };
}
