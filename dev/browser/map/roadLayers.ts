import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import { byZoom, fromCity, oneOf } from './expressions';
import type { MapColors } from './mapColors';

/** From the least road to the greatest, which is the order in which they are drawn. */
const ROADS = [
  {
    look: 'street',
    from: 14,
    classes: ['service', 'pedestrian', 'track', 'path'],
    width: { 14: 1, 18: 10 },
  },
  {
    look: 'street',
    from: 11.5,
    classes: ['street', 'street_limited', 'link'],
    width: { 11: 0.3, 13: 1.2, 15: 6, 18: 30 },
  },
  { look: 'avenue', from: 10, classes: ['tertiary'], width: { 10: 0.4, 13: 2.2, 15: 8, 18: 38 } },
  {
    look: 'avenue',
    from: 9,
    classes: ['primary', 'secondary'],
    width: { 10: 0.9, 13: 3.4, 15: 10, 18: 46 },
  },
  { look: 'motorway', from: 12, classes: ['motorway_link'], width: { 12: 0.7, 15: 4, 18: 20 } },
  {
    look: 'motorway',
    from: 0,
    classes: ['motorway', 'trunk'],
    width: { 10: 1.4, 13: 3, 15: 9, 18: 44 },
  },
] as const;

type Road = (typeof ROADS)[number];

export const STATIONS_FROM_ZOOM = 15;

const IS_LINE: ExpressionSpecification = ['==', ['geometry-type'], 'LineString'];
const IN_THE_OPEN: ExpressionSpecification = ['!=', ['get', 'structure'], 'tunnel'];

function roadLayer(
  road: Road,
  part: string,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id: `${road.classes[0]}-${part}`,
    type: 'line',
    ...fromCity('road'),
    minzoom: road.from,
    // A street's tunnels are short underpasses, and leaving them out would break it up.
    filter: ['all', IS_LINE, oneOf('class', road.classes), road.look !== 'motorway' || IN_THE_OPEN],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

/** Every edge goes under every surface, so that roads flow together at junctions. */
function casedRoads(roads: readonly Road[], colors: MapColors): LineLayerSpecification[] {
  const edges = roads.map((road) => ({
    ...roadLayer(road, 'edge', {
      'line-color': colors[`${road.look}Edge`],
      'line-gap-width': byZoom(road.width),
      'line-width': byZoom({ 10: 0.4, 14: 0.7, 17: 1.2 }),
    }),
    minzoom: road.from + 1.5,
  }));
  const surfaces = roads.map((road) =>
    roadLayer(road, 'surface', {
      'line-color': colors[road.look],
      'line-width': byZoom(road.width),
    }),
  );
  return [...edges, ...surfaces];
}

export function roadLayers(colors: MapColors): LayerSpecification[] {
  const streets = ROADS.filter((road) => road.look !== 'motorway');
  const motorways = ROADS.filter((road) => road.look === 'motorway');
  return [
    ...casedRoads(streets, colors),
    {
      id: 'rail',
      type: 'line',
      ...fromCity('road'),
      minzoom: 12,
      filter: ['all', oneOf('class', ['major_rail']), IN_THE_OPEN],
      paint: { 'line-color': colors.rail, 'line-width': byZoom({ 12: 0.3, 14: 0.6, 17: 1.4 }) },
    },
    ...casedRoads(motorways, colors),
    {
      id: 'station',
      type: 'circle',
      ...fromCity('rail_station_label'),
      minzoom: STATIONS_FROM_ZOOM,
      paint: {
        'circle-radius': 2.5,
        'circle-color': colors.halo,
        'circle-stroke-width': 1.5,
        'circle-stroke-color': colors.station,
      },
    },
  ];
}
