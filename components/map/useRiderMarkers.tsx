import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import type { MapSurfaceProps } from '@/lib/ports/MapSurface';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';
import { clusterNear, clustersInView } from '@/lib/utils/clusters';

import { ClusterMarker } from './ClusterMarker';
import { OwnMarker } from './OwnMarker';

export function useRiderMarkers(
  { riders, place, focus, camera: { view } }: LiveMapState,
  onRider: (riderId: string) => void,
  onCrowd: (riders: readonly NearbyRider[]) => void,
): Pick<MapSurfaceProps, 'markers' | 'onPress'> {
  const { zoom, bearing } = view;
  const others = clustersInView(riders, view, focus?.riderId ?? null).map((cluster) => ({
    id: cluster.id,
    at: cluster.at,
    view: <ClusterMarker {...cluster} {...{ zoom, bearing, onRider, onCrowd }} />,
  }));
  if (!place) return others;
  const degrees = place.heading === null ? null : place.heading - bearing;
  return [
    ...others,
    { id: 'own', at: place, passive: true, view: <OwnMarker degrees={degrees} /> },
  ];
}
