import type { ReactElement } from 'react';

import { decodePath } from '@/domain/geo/polyline';
import { usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { useColors, useScheme } from '@/lib/hooks/useTheme';
import type { MapSurfaceProps } from '@/lib/ports/MapSurface';
import { useServices } from '@/providers/contexts';

type Props = Partial<MapSurfaceProps> & Pick<MapSurfaceProps, 'label' | 'camera'>;

const NONE = [] as const;

/** The map that the entry handed in, in the app's colours and with the rider's private areas. */
export function MapCanvas(props: Props): ReactElement {
  const { MapSurface } = useServices();
  const colors = useColors();
  const fills = usePrivateAreas().map(({ id, outline }) => ({
    id,
    outline: decodePath(outline),
    color: colors.privateArea,
    edgeColor: colors.tint,
  }));
  return (
    <MapSurface
      scheme={useScheme()}
      interactive
      creditInset={0}
      fills={fills}
      lines={NONE}
      markers={NONE}
      {...props}
    />
  );
}
