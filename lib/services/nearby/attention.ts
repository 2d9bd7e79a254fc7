import { type Framing, project, type Size } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import type { Sighting } from '@/domain/live/sighting';

const NEAREST = 5;
const MOST_LISTENERS = 12;
/** Further out, five seconds of riding is too few points on screen to notice. */
const STREET_ZOOM = 13.5;

export interface Viewpoint {
  /** The middle of the 10 km circle. */
  readonly origin: LatLng;
  readonly view: Framing & Size;
  readonly selectedId: string | null;
}

function isOnScreen(place: LatLng, view: Viewpoint['view']): boolean {
  const { x, y } = project(place, view);
  return Math.abs(x) <= view.width / 2 && Math.abs(y) <= view.height / 2;
}

/** A listener costs twelve times a read per minute, so it goes only where movement can be seen. */
export function worthListeningTo<Rider extends { sighting: Sighting }>(
  nearestFirst: readonly Rider[],
  { view, selectedId }: Viewpoint,
): Rider[] {
  const selected = nearestFirst.filter(({ sighting }) => sighting.riderId === selectedId);
  const onScreen = nearestFirst.filter(
    ({ sighting }) => view.zoom >= STREET_ZOOM && isOnScreen(sighting.at, view),
  );
  const wanted = new Set([...selected, ...nearestFirst.slice(0, NEAREST), ...onScreen]);
  return [...wanted].slice(0, MOST_LISTENERS);
}
