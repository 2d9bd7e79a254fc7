import { type LatLng, METRES_PER_DEGREE, metresBetween } from '../geo/point';
import { decodePath } from '../geo/polyline';
import { centresOf, endsOf, HIDDEN_END, type HiddenEnd } from './hiddenEnds';
import { flatten } from './outline';
import type { PrivateArea } from './privateArea';

/** All the ground that a rider keeps to themselves. */
export interface Secrets {
  readonly areas: readonly PrivateArea[];
  readonly circles: readonly HiddenEnd[];
}

/** Part of a straight step, from 0 at its start to 1 at its end. It may reach beyond both. */
export type Stretch = readonly [from: number, to: number];

export interface Zone {
  readonly south: number;
  readonly north: number;
  /** Where the endless line through the two places is inside. */
  crossedBy(start: LatLng, end: LatLng): Stretch[];
}

function circleZone(centre: LatLng): Zone {
  const reach = HIDDEN_END.radiusM / METRES_PER_DEGREE;
  return {
    south: centre.lat - reach,
    north: centre.lat + reach,
    crossedBy(start, end) {
      const [[x, y], [endX, endY]] = [flatten(centre, start), flatten(centre, end)];
      const [dx, dy] = [endX - x, endY - y];
      const squaredLength = dx ** 2 + dy ** 2;
      const nearest = -(x * dx + y * dy) / squaredLength;
      const squaredMiss = (x + nearest * dx) ** 2 + (y + nearest * dy) ** 2;
      const half = Math.sqrt((HIDDEN_END.radiusM ** 2 - squaredMiss) / squaredLength);
      return half > 0 ? [[nearest - half, nearest + half]] : [];
    },
  };
}

function areaZone({ outline }: PrivateArea): Zone {
  const corners = decodePath(outline);
  return {
    south: Math.min(...corners.map(({ lat }) => lat)),
    north: Math.max(...corners.map(({ lat }) => lat)),
    crossedBy(start, end) {
      const [dx, dy] = flatten(start, end);
      const seen = corners.map((corner) => {
        const [x, y] = flatten(start, corner);
        return { along: (x * dx + y * dy) / (dx ** 2 + dy ** 2), aside: x * dy - y * dx };
      });
      const crossings = seen
        .flatMap((one, index) => {
          const other = seen.at(index - 1) ?? one;
          if (one.aside > 0 === other.aside > 0) return [];
          return one.along + ((other.along - one.along) * one.aside) / (one.aside - other.aside);
        })
        .sort((a, b) => a - b);
      return crossings.flatMap((from, index): Stretch[] =>
        index % 2 === 0 ? [[from, crossings[index + 1] ?? Infinity]] : [],
      );
    },
  };
}

export function zonesOf({ areas, circles }: Secrets): Zone[] {
  return [...areas.map(areaZone), ...centresOf(circles).map(circleZone)];
}

/** An end this close to a meeting point, which is public, gives nothing more away. */
const AT_MEETING_POINT_M = 150;

const holds = (circle: HiddenEnd, place: LatLng): boolean =>
  centresOf([circle]).some((centre) => metresBetween(centre, place) <= HIDDEN_END.radiusM);

/** For sharing a line: without the circles in which it ends at the meeting point, and nowhere else. */
export function openAround(
  secrets: Secrets,
  place: LatLng | null,
  line: readonly string[],
): Secrets {
  if (!place) return secrets;
  const ends = endsOf(line);
  const opens = (circle: HiddenEnd): boolean => {
    if (!holds(circle, place)) return false;
    const hidden = ends.filter((end) => holds(circle, end));
    return (
      hidden.length > 0 && hidden.every((end) => metresBetween(end, place) <= AT_MEETING_POINT_M)
    );
  };
  return { ...secrets, circles: secrets.circles.filter((circle) => !opens(circle)) };
}

/**
 * For cutting again what `openAround` let through. Its true ends are no longer known, and a circle
 * that stayed closed has had its part already.
 */
export function keptOpenAround(secrets: Secrets, place: LatLng | null = null): Secrets {
  if (!place) return secrets;
  return { ...secrets, circles: secrets.circles.filter((circle) => !holds(circle, place)) };
}
