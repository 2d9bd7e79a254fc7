import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import { byZoom, fromCity, oneOf } from './expressions';
import { LABEL_FONTS } from './labelFonts';
import type { MapColors } from './mapColors';
import { STATIONS_FROM_ZOOM } from './roadLayers';

type Layout = SymbolLayerSpecification['layout'];

interface Label {
  readonly id: string;
  readonly layer: string;
  readonly filter: ExpressionSpecification;
  readonly zooms: readonly [from: number, until: number];
  readonly color: keyof MapColors;
  readonly layout: Layout;
}

const ALONG_LINE: Layout = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-max-angle': 25,
  'text-padding': 6,
  'text-letter-spacing': 0.02,
  'text-size': byZoom({ 13: 10, 15: 11, 17: 13 }),
};

/** Where two labels collide, the later one wins. */
const LABELS: readonly Label[] = [
  {
    id: 'street',
    layer: 'road_label',
    filter: oneOf('class', ['street', 'street_limited']),
    zooms: [14.2, 24],
    color: 'streetName',
    layout: ALONG_LINE,
  },
  {
    id: 'side-avenue',
    layer: 'road_label',
    filter: oneOf('class', ['tertiary']),
    zooms: [13.5, 24],
    color: 'streetName',
    layout: ALONG_LINE,
  },
  {
    id: 'avenue',
    layer: 'road_label',
    filter: oneOf('class', ['primary', 'secondary', 'motorway']),
    zooms: [12.5, 24],
    color: 'streetName',
    layout: ALONG_LINE,
  },
  {
    id: 'river',
    layer: 'waterway_label',
    filter: oneOf('class', ['river']),
    zooms: [13.5, 24],
    color: 'waterName',
    layout: { ...ALONG_LINE, 'text-letter-spacing': 0.12 },
  },
  {
    id: 'station',
    layer: 'rail_station_label',
    filter: ['has', 'name'],
    zooms: [STATIONS_FROM_ZOOM, 24],
    color: 'station',
    layout: { 'text-size': 11, 'text-anchor': 'top-left', 'text-offset': [0.8, 0.8] },
  },
  {
    id: 'landmark',
    layer: 'poi_label',
    filter: oneOf('maki', [
      'museum',
      'stadium',
      'college',
      'monument',
      'theatre',
      'attraction',
      'marker',
    ]),
    zooms: [14, 24],
    color: 'landmarkName',
    layout: { 'text-size': 11 },
  },
  {
    id: 'park',
    layer: 'poi_label',
    filter: oneOf('maki', ['park', 'golf', 'cemetery']),
    zooms: [13, 24],
    color: 'parkName',
    layout: { 'text-size': byZoom({ 13: 11, 17: 14 }) },
  },
  {
    id: 'district',
    layer: 'place_label',
    filter: oneOf('type', ['neighbourhood', 'suburb']),
    zooms: [11, 16],
    color: 'districtName',
    layout: {
      'text-font': [LABEL_FONTS.title],
      'text-size': byZoom({ 11: 9, 13: 10.5, 15: 12 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-padding': byZoom({ 11: 26, 14: 14 }),
      'symbol-sort-key': ['get', 'localrank'],
    },
  },
  {
    id: 'town',
    layer: 'place_label',
    filter: oneOf('type', ['town', 'village']),
    zooms: [9.5, 15],
    color: 'townName',
    layout: { 'text-size': byZoom({ 10: 11, 14: 15 }) },
  },
  {
    id: 'city',
    layer: 'place_label',
    filter: oneOf('type', ['city']),
    zooms: [0, 12.5],
    color: 'townName',
    layout: { 'text-font': [LABEL_FONTS.title], 'text-size': byZoom({ 8: 14, 12: 21 }) },
  },
];

export function labelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return LABELS.map(({ id, layer, filter, zooms: [minzoom, maxzoom], color, layout }) => ({
    id: `${id}-name`,
    type: 'symbol',
    ...fromCity(layer),
    filter,
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [LABEL_FONTS.text],
      'text-max-width': 7,
      ...layout,
    },
    paint: { 'text-color': colors[color], 'text-halo-color': colors.halo, 'text-halo-width': 1.2 },
  }));
}
