import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { OPACITY } from '@/constants/layout';
import { useAreBystanders, useSignalOf } from '@/lib/hooks/useGroupRide';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { useTies } from '@/lib/hooks/useTies';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';
import type { Cluster } from '@/lib/utils/clusters';

import { CrowdMarker } from './CrowdMarker';
import { Gliding } from './Gliding';
import { RiderMarker } from './RiderMarker';

interface Props extends Cluster<NearbyRider> {
  readonly zoom: number;
  readonly bearing: number;
  onRider(riderId: string): void;
  onCrowd(riders: readonly NearbyRider[]): void;
}

function Marker({ at, riders, zoom, bearing, onRider, onCrowd }: Props): ReactElement {
  const [{ names }] = useMapLook();
  const { friends } = useTies();
  const ids = riders.map(({ riderId }) => riderId);
  const signal = useSignalOf(ids);
  const faded = useAreBystanders(ids);
  const only = riders.length === 1 ? riders[0] : undefined;
  return (
    <Gliding at={at} zoom={zoom} bearing={bearing}>
      <View style={faded && styles.faded}>
        {only ? (
          <RiderMarker
            riderId={only.riderId}
            quietForS={only.quietForS}
            degrees={only.heading === null ? null : only.heading - bearing}
            named={names && !faded}
            signal={signal}
            onPress={onRider}
          />
        ) : (
          <CrowdMarker
            count={riders.length}
            signal={signal}
            hasFriend={riders.some((rider) => friends.includes(rider.riderId))}
            onPress={() => onCrowd(riders)}
          />
        )}
      </View>
    </Gliding>
  );
}

const styles = StyleSheet.create({ faded: { opacity: OPACITY.disabled } });

/** Clusters are made afresh whenever anyone moves, so they are compared by what they hold. */
export const ClusterMarker = memo(Marker, (before, after) =>
  (Object.keys(after) as (keyof Props)[]).every((name) => shallow(before[name], after[name])),
);
