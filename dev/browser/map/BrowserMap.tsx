import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapSurfaceProps } from '@/lib/ports/MapSurface';

import { loadLabelFonts } from './labelFonts';
import { MAP_COLORS } from './mapColors';
import { PortalMarker } from './PortalMarker';
import { StreetMap } from './StreetMap';

// Should the fonts fail, labels are drawn in the browser's own.
const fontsTried = loadLabelFonts().catch(console.warn);

export function BrowserMap(props: MapSurfaceProps) {
  const { label, scheme, creditInset, markers } = props;
  const container = useRef<HTMLDivElement>(null);
  const [streetMap, setStreetMap] = useState<StreetMap>();
  const open = useEffectEvent((element: HTMLElement) => new StreetMap(element, props));

  useEffect(() => {
    let isMounted = true;
    let opened: StreetMap | undefined;
    void fontsTried.then(() => {
      if (!isMounted || !container.current) return;
      opened = open(container.current);
      setStreetMap(opened);
    });
    return () => {
      isMounted = false;
      opened?.remove();
    };
  }, []);

  useEffect(() => streetMap?.update(props), [streetMap, props]);

  const colors = MAP_COLORS[scheme];
  return (
    <div role="region" aria-label={label} className="map" style={{ background: colors.ground }}>
      <div ref={container} className="map-canvas" />
      {streetMap &&
        markers.map(({ id, ...marker }, order) => (
          <PortalMarker key={id} map={streetMap.map} {...marker} order={order} />
        ))}
      <small
        className="map-credit"
        style={{ bottom: creditInset, color: colors.streetName, background: colors.halo }}
      >
        © OpenStreetMap contributors
      </small>
    </div>
  );
}
