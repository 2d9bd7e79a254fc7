import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramedMap } from '@/components/map/FramedMap';
import { RADIUS, SIZE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { BLUR_RADIUS_M, blurPlace } from '@/domain/market/listing';
import { cornersOf } from '@/domain/privacy/circle';

interface Props {
  readonly label: string;
  readonly place: LatLng;
  /** Lets the rider move the map, and the area with a tap. */
  onPick?(place: LatLng): void;
}

/** The circle that a blurred place may lie in. A pin would point at some stranger's door. */
export function AreaMap({ label, place, onPick }: Props): ReactElement {
  const { lat, lng } = blurPlace(place);
  // The map goes back to the circle whenever it is given a new one.
  const circle = useMemo(
    () => cornersOf({ centre: { lat, lng }, radiusM: BLUR_RADIUS_M }),
    [lat, lng],
  );
  return (
    <View style={styles.map}>
      <FramedMap
        label={label}
        places={circle}
        outlines={[circle]}
        interactive={onPick !== undefined}
        onPress={onPick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 3 * SIZE.glove, overflow: 'hidden', borderRadius: RADIUS.field },
});
