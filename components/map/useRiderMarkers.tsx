import { useGroupSummary } from '@/lib/hooks/useGroupRide';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import type { MapSurfaceProps } from '@/lib/ports/MapSurface';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';
import { clusterNear, clustersInView, MOST_MARKERS } from '@/lib/utils/clusters';

import { ClusterMarker } from './ClusterMarker';
import { OwnMarker } from './OwnMarker';

/** Beyond this many, a signal shows on the crowd that its rider is in. */
const MOST_SINGLED_OUT = 5;

export function useRiderMarkers(
  { riders, place, focus, camera: { view } }: LiveMapState,
  onRider: (riderId: string) => void,
  onCrowd: (riders: readonly NearbyRider[]) => void,
): Pick<MapSurfaceProps, 'markers' | 'onPress'> {
  const { zoom, bearing } = view;
  const members = useGroupSummary()?.riders ?? [];
  const memberIds = new Set(members.map(({ riderId }) => riderId));
  const signalling = members
    .flatMap(({ riderId, signal }) => (signal ? riderId : []))
    .slice(0, MOST_SINGLED_OUT);
  // Bystanders lie under the group, and never add to its head count.
  const clusters = [false, true]
    .map((isMember) => riders.filter(({ riderId }) => memberIds.has(riderId) === isMember))
    .flatMap((some) => clustersInView(some, view, focus?.riderId ?? null, ...signalling))
    .slice(-MOST_MARKERS);
  const others = clusters.map((cluster) => ({
    id: cluster.id,
    at: cluster.at,
    view: <ClusterMarker {...cluster} {...{ zoom, bearing, onRider, onCrowd }} />,
  }));
  const heading = place?.heading ?? null;
  const own = <OwnMarker degrees={heading === null ? null : heading - bearing} />;

  return {
    markers: place ? [{ id: 'own', at: place, view: own }, ...others] : others,
    // On a phone, a gliding avatar is drawn outside the view that takes its taps.
    onPress(at) {
      const near = clusterNear(clusters, { centre: at, zoom });
      if (near?.riders.length === 1) onRider(near.id);
      else if (near) onCrowd(near.riders);
    },
  };
}
