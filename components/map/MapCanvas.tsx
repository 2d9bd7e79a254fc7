import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Directed } from '@/components/layout/Directed';
import { SIZE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { colorsOf } from '@/lib/hooks/useTheme';
import type { MapLine, MapSurfaceProps } from '@/lib/ports/MapSurface';
import { useServices } from '@/providers/contexts';

import { useMapScheme } from './useMapScheme';

interface Props
  extends
    Pick<MapSurfaceProps, 'label' | 'camera'>,
    Partial<Omit<MapSurfaceProps, 'label' | 'camera' | 'scheme'>> {
  /** A ride's line, in pieces. */
  readonly trail?: readonly MapLine['paths'][];
  /** A line to follow, as encoded polylines. It lies under the trail. */
  readonly guide?: readonly string[];
  /** Drawn in place of the rider's private areas. */
  readonly outlines?: readonly (readonly LatLng[])[];
}

const NONE = [] as const;

/** The map that the entry handed in, as the rider likes it, with their private areas. */
export function MapCanvas({
  trail = NONE,
  guide = NONE,
  outlines,
  interactive = true,
  lines: underLines = NONE,
  fills: underFills = NONE,
  ...map
}: Props): ReactElement {
  const { MapSurface } = useServices();
  const [look] = useMapLook();
  const scheme = useMapScheme();
  const areas = usePrivateAreas();
  const onTop = useIsFocused();
  const colors = colorsOf(scheme);

  const shown =
    outlines ?? (look.privateAreas ? areas.map((area) => decodePath(area.outline)) : NONE);
  const secret = {
    id: 'areas',
    outlines: shown,
    color: colors.privateArea,
    edgeColor: colors.tint,
  };
  const ahead = {
    id: 'guide',
    paths: guide.map(decodePath),
    color: colors.gold,
    width: 2 * SIZE.line,
  };
  const ridden = trail.map((paths, index) => ({
    id: `ride-${index}`,
    paths,
    color: colors.line,
    width: SIZE.line,
  }));
  const [fills, lines] = [
    [...underFills, secret],
    [...underLines, ahead, ...ridden],
  ];

  return (
    <>
      {/* Markers are placed from the left edge in every language. */}
      <Directed dir="ltr" style={StyleSheet.absoluteFill}>
        <MapSurface
          creditInset={0}
          markers={NONE}
          {...map}
          {...{ scheme, interactive, fills, lines }}
        />
      </Directed>
      {interactive && onTop && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
    </>
  );
}
