import { type MapLibreMap, Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/lib/ports/MapSurface';

interface Props extends Omit<MapMarker, 'id'> {
  readonly map: MapLibreMap;
  /** A marker with a higher order lies on top. */
  readonly order: number;
}

function createMarker(): Marker {
  const element = document.createElement('div');
  // Without these, MapLibre makes it a button called "Map marker" around the view's own.
  element.setAttribute('role', 'none');
  element.setAttribute('aria-label', '');
  return new Marker({ element, subpixelPositioning: true });
}

export function PortalMarker({ map, at, view, order }: Props) {
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.setLngLat([at.lng, at.lat]);
    marker.getElement().style.setProperty('z-index', String(order));
  }, [marker, at.lat, at.lng, order]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(view, marker.getElement());
}
