import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

import { CITY_TILES } from './chicago';
import { cityFeatures } from './tiles';

const LAYERS = ['water', 'waterway', 'landuse', 'aeroway', 'road', 'road_label', 'place_label'];
const EXTENT = 4096;

let cutters: (readonly [string, GeoJSONVT])[] | undefined;

function cutterFor(layer: string): GeoJSONVT {
  return new GeoJSONVT(
    { type: 'FeatureCollection', features: cityFeatures(layer) },
    { maxZoom: CITY_TILES.zoom, extent: EXTENT },
  );
}

/** The street tiles exist at one zoom. Those below it are cut from the same features. */
export function overviewTile(zoom: number, x: number, y: number): Uint8Array {
  cutters ??= LAYERS.map((layer) => [layer, cutterFor(layer)] as const);
  const layers = cutters.flatMap(([layer, cutter]) => {
    const tile = cutter.getTile(zoom, x, y);
    return tile ? [[layer, tile] as const] : [];
  });
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT });
}
