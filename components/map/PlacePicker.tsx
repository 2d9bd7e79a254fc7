import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapPinIcon from 'react-native-heroicons/solid/MapPinIcon';

import { IconDisc } from '@/components/ui/IconDisc';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { useFollowingCamera, ZOOM } from '@/lib/hooks/useFollowingCamera';

import { MapCanvas } from './MapCanvas';
import { ZoomButtons } from './ZoomButtons';

interface Props extends Pick<ComponentProps<typeof MapCanvas>, 'label' | 'outlines'> {
  /** Where the map opens while nothing is picked. */
  readonly near: LatLng;
  readonly value: LatLng | null;
  onChange(place: LatLng): void;
}

/** A map in a form, on which a tap picks a place. */
export function PlacePicker({ near, value, onChange, ...map }: Props): ReactElement {
  const [centre] = useState(value ?? near);
  const camera = useFollowingCamera(
    useMemo(() => () => ({ centre, zoom: ZOOM.quarter, bearing: 0 }), [centre]),
  );
  const markers = value
    ? [{ id: 'picked', at: value, view: <IconDisc icon={MapPinIcon} tone="gold" /> }]
    : [];
  return (
    <View style={styles.map} onLayout={camera.onLayout}>
      <MapCanvas {...map} {...camera.mapProps} markers={markers} onPress={onChange} />
      <View style={styles.zoom}>
        <ZoomButtons onZoom={camera.zoomBy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 4 * SIZE.glove, overflow: 'hidden', borderRadius: RADIUS.field },
  zoom: { position: 'absolute', top: SPACE.sm, end: SPACE.sm },
});
