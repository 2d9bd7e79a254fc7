import type { Geometry } from 'geojson';
import type { GeoJSONSource, LayerSpecification, MapLibreMap } from 'maplibre-gl';

import type { MapFill, MapLine } from '@/lib/ports/MapSurface';
import { shapeOfFill } from '@/lib/utils/fillShape';
import { toMultiLine } from '@/lib/utils/geoJson';

interface Shape {
  readonly source: string;
  /** The array that the geometry is made from. While it is the same one, nothing is redrawn. */
  readonly places: unknown;
  readonly layers: readonly LayerSpecification[];
  geometry(): Geometry;
}

function stroke(source: string, color: string, width: number): LayerSpecification {
  return {
    id: `${source}:stroke`,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function fillShape(fill: MapFill): Shape {
  const { id, color, edgeColor } = fill;
  const source = `${edgeColor ? 'edged' : 'fill'}:${id}`;
  return {
    source,
    places: 'outline' in fill ? fill.outline : fill.outlines,
    layers: [
      { id: source, type: 'fill', source, paint: { 'fill-color': color, 'fill-antialias': false } },
      ...(edgeColor ? [stroke(source, edgeColor, 1.5)] : []),
    ],
    geometry: () => shapeOfFill(fill),
  };
}

function lineShape({ id, paths, color, width }: MapLine): Shape {
  const source = `line:${id}`;
  return {
    source,
    places: paths,
    layers: [stroke(source, color, width)],
    geometry: () => toMultiLine(paths.filter((path) => path.length > 1)),
  };
}

/** Gives layers that are on the map these layers' paint. Unchanged values cost nothing. */
export function repaint(map: MapLibreMap, layers: readonly LayerSpecification[]): void {
  for (const { id, paint } of layers) {
    for (const [name, value] of Object.entries(paint ?? {})) {
      const isSame = JSON.stringify(map.getPaintProperty(id, name)) === JSON.stringify(value);
      if (!isSame) map.setPaintProperty(id, name, value);
    }
  }
}

/** Keeps the app's fills and lines on a map, touching only those that changed. */
export class MapShapes {
  private drawn = new Map<string, Shape>();

  constructor(private readonly map: MapLibreMap) {}

  show(fills: readonly MapFill[], lines: readonly MapLine[]): void {
    const shapes = [...fills.map(fillShape), ...lines.map(lineShape)];
    const wanted = new Map(shapes.map((shape) => [shape.source, shape]));
    for (const shape of this.drawn.values()) if (!wanted.has(shape.source)) this.erase(shape);
    for (const shape of shapes) this.draw(shape);

    const orderBefore = [...this.drawn.keys()];
    if (shapes.some((shape, index) => shape.source !== orderBefore[index])) {
      for (const { id } of shapes.flatMap((shape) => shape.layers)) this.map.moveLayer(id);
    }
    this.drawn = wanted;
  }

  private draw(shape: Shape): void {
    const before = this.drawn.get(shape.source);
    if (!before) {
      this.map.addSource(shape.source, { type: 'geojson', data: shape.geometry() });
      for (const layer of shape.layers) this.map.addLayer(layer);
      return;
    }
    repaint(this.map, shape.layers);
    if (before.places !== shape.places) {
      this.map.getSource<GeoJSONSource>(shape.source)?.setData(shape.geometry());
    }
  }

  private erase({ source, layers }: Shape): void {
    for (const { id } of layers) this.map.removeLayer(id);
    this.map.removeSource(source);
  }
}
