import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { frame, type Size } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import { ZOOM } from '@/lib/hooks/useFollowingCamera';

import { MapCanvas } from './MapCanvas';

interface Props extends Omit<ComponentProps<typeof MapCanvas>, 'camera'> {
  readonly places: readonly LatLng[];
}

const MARGIN = SPACE.xxl;

/** A map that opens with all the places in view. */
export function FramedMap({ places, ...map }: Props): ReactElement {
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const covered = map.creditInset ?? 0;
  const camera = useMemo(() => {
    const room = {
      width: width - 2 * MARGIN,
      height: Math.max(MARGIN, height - 2 * (MARGIN + covered)),
    };
    const framing = room.width > 0 ? frame(places, room, ZOOM.riding) : null;
    return framing && { ...framing, bearing: 0 };
  }, [covered, height, places, width]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {camera && <MapCanvas camera={camera} {...map} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
