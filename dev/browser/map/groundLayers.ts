import type { FillLayerSpecification, LayerSpecification } from 'maplibre-gl';

import { byZoom, fromCity, oneOf } from './expressions';
import type { MapColors } from './mapColors';

function surrounding(part: string, color: string): FillLayerSpecification {
  return {
    id: `${part}-ground`,
    type: 'fill',
    source: 'surroundings',
    filter: oneOf('part', [part]),
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

function land(id: string, classes: readonly string[], color: string): FillLayerSpecification {
  return {
    id,
    type: 'fill',
    ...fromCity('landuse'),
    filter: oneOf('class', classes),
    paint: { 'fill-color': color },
  };
}

export function groundLayers(colors: MapColors): LayerSpecification[] {
  return [
    surrounding('city', colors.ground),
    surrounding('lake', colors.water),
    { ...land('campus', ['school', 'hospital', 'parking'], colors.campus), minzoom: 13 },
    land('park', ['park', 'cemetery', 'wood', 'grass', 'scrub'], colors.park),
    { ...land('pitch', ['pitch'], colors.pitch), minzoom: 13 },
    land('sand', ['sand'], colors.sand),
    {
      id: 'waterway',
      type: 'line',
      ...fromCity('waterway'),
      paint: { 'line-color': colors.water, 'line-width': 1.5 },
    },
    { id: 'water', type: 'fill', ...fromCity('water'), paint: { 'fill-color': colors.water } },
    {
      id: 'runway',
      type: 'line',
      ...fromCity('aeroway'),
      filter: oneOf('type', ['runway']),
      paint: { 'line-color': colors.runway, 'line-width': byZoom({ 10: 1.5, 17: 60 }) },
    },
    {
      id: 'building',
      type: 'fill',
      ...fromCity('building'),
      filter: oneOf('underground', ['false']),
      paint: { 'fill-color': colors.building, 'fill-outline-color': colors.buildingEdge },
    },
  ];
}
