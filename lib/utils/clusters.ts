import Supercluster from 'supercluster';

import { type Framing, project, type Size } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import type { Sighting } from '@/domain/live/sighting';

import { fromPosition, toPosition } from './geoJson';

type Placed = Pick<Sighting, 'riderId' | 'at'>;

/** Riders who would overlap on screen. A rider alone is a cluster of one. */
export interface Cluster<Rider extends Placed> {
  readonly id: string;
  readonly at: LatLng;
  readonly riders: readonly Rider[];
}

/** In points: a little more than an avatar. */
const REACH = 48;
/** Markers beyond the edge of the screen, so that a pan does not reveal an empty map. */
const MARGIN = 120;
/** Mapbox's limit for markers that are views. */
export const MOST_MARKERS = 100;
/** About one step of the 50 m grid at the closest zoom that riders use. */
const NEAR_MISS = 64;

function pointsFromMiddle(at: LatLng, view: Framing): number {
  const { x, y } = project(at, view);
  return Math.hypot(x, y);
}

/** The marker that a tap at the middle of `tap` was meant for, if any. */
export function clusterNear<Rider extends Placed>(
  clusters: readonly Cluster<Rider>[],
  tap: Framing,
): Cluster<Rider> | undefined {
  return clusters
    .filter(({ at }) => pointsFromMiddle(at, tap) <= NEAR_MISS)
    .sort((a, b) => pointsFromMiddle(a.at, tap) - pointsFromMiddle(b.at, tap))[0];
}

/** What to draw for a view. The riders with `apartIds` are never merged with others. */
export function clustersInView<Rider extends Placed>(
  riders: readonly Rider[],
  view: Framing & Size,
  ...apartIds: (string | null)[]
): Cluster<Rider>[] {
  const fromMiddle = ({ at }: { at: LatLng }): number => pointsFromMiddle(at, view);
  // A circle round the screen, so that it holds however the map is turned.
  const radius = Math.hypot(view.width, view.height) / 2 + MARGIN;
  // In a fixed order, or clusters would regroup whenever two riders swap places in the list.
  const crowd = riders
    .filter((rider) => !apartIds.includes(rider.riderId) && fromMiddle(rider) <= radius)
    .sort((a, b) => (a.riderId < b.riderId ? -1 : 1));

  const level = Math.floor(view.zoom);
  const index = new Supercluster<Rider>({
    minZoom: level,
    maxZoom: level,
    radius: REACH / 2 ** (view.zoom - level),
  }).load(
    crowd.map((rider) => ({
      type: 'Feature',
      properties: rider,
      geometry: { type: 'Point', coordinates: toPosition(rider.at) },
    })),
  );

  const alone = (rider: Rider): Cluster<Rider> => ({
    id: rider.riderId,
    at: rider.at,
    riders: [rider],
  });
  const clusters = index
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) return alone(properties);
      const members = index
        .getLeaves(properties.cluster_id as number, Infinity)
        .map((leaf) => leaf.properties);
      const [first] = members.map((rider) => rider.riderId).sort();
      return { id: `crowd-${first}`, at: fromPosition(geometry.coordinates), riders: members };
    });

  const singled = riders.filter((rider) => apartIds.includes(rider.riderId)).map(alone);
  return [
    ...clusters
      .sort((a, b) => fromMiddle(a) - fromMiddle(b))
      .slice(0, MOST_MARKERS - singled.length)
      .sort((a, b) => (a.id < b.id ? -1 : 1)),
    ...singled,
  ];
}
