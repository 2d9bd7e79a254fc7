import type { ReactElement } from 'react';

import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { useTies } from '@/lib/hooks/useTies';
import type { MapMarker } from '@/lib/ports/MapSurface';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';
import { clustersInView } from '@/lib/utils/clusters';

import { CrowdMarker } from './CrowdMarker';
import { Gliding } from './Gliding';
import { OwnMarker } from './OwnMarker';
import { RiderMarker } from './RiderMarker';

export function useRiderMarkers(
  { riders, place, focus, camera: { view } }: LiveMapState,
  onRider: (riderId: string) => void,
  onCrowd: (riders: readonly NearbyRider[]) => void,
): MapMarker[] {
  const [{ names }] = useMapLook();
  const friends = new Set(useTies().friends);
  const onScreen = (heading: number | null): number | null =>
    heading === null ? null : heading - view.bearing;

  function draw(members: readonly NearbyRider[]): ReactElement {
    const [only] = members;
    if (only && members.length === 1) {
      const { riderId, heading, quietForS } = only;
      return (
        <RiderMarker
          {...{ riderId, quietForS }}
          degrees={onScreen(heading)}
          named={names}
          onPress={onRider}
        />
      );
    }
    const hasFriend = members.some((rider) => friends.has(rider.riderId));
    return (
      <CrowdMarker count={members.length} hasFriend={hasFriend} onPress={() => onCrowd(members)} />
    );
  }

  const others = clustersInView(riders, view, focus?.riderId ?? null).map((cluster) => ({
    id: cluster.id,
    at: cluster.at,
    view: (
      <Gliding at={cluster.at} zoom={view.zoom} bearing={view.bearing}>
        {draw(cluster.riders)}
      </Gliding>
    ),
  }));
  if (!place) return others;
  return [
    ...others,
    { id: 'own', at: place, passive: true, view: <OwnMarker degrees={onScreen(place.heading)} /> },
  ];
}
