import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';

import type { MapFill, MapLine } from '@/lib/ports/MapSurface';
import { shapeOfFill } from '@/lib/utils/fillShape';
import { toMultiLine } from '@/lib/utils/geoJson';

// Memoised because every render of a source sends its whole shape to the native side.

export const MapboxLine = memo(function MapboxLine({ id, paths, color, width }: MapLine) {
  return (
    <ShapeSource id={`line-${id}`} shape={toMultiLine(paths)}>
      <LineLayer
        id={`line-${id}`}
        style={{ lineColor: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' }}
      />
    </ShapeSource>
  );
});

export const MapboxFill = memo(function MapboxFill(fill: MapFill) {
  const { id, color, edgeColor } = fill;
  const edge = { lineColor: edgeColor, lineWidth: 1.5, lineDasharray: [3, 2] };
  return (
    <ShapeSource id={`fill-${id}`} shape={shapeOfFill(fill)}>
      {/* Smoothed edges would show as seams between shapes that touch. */}
      <FillLayer id={`fill-${id}`} style={{ fillColor: color, fillAntialias: false }} />
      <LineLayer id={`edge-${id}`} style={edgeColor ? edge : { visibility: 'none' }} />
    </ShapeSource>
  );
});
