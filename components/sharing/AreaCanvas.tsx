import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HomeIcon from 'react-native-heroicons/solid/HomeIcon';

import { BackButton } from '@/components/layout/BackButton';
import { PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { MapTop } from '@/components/layout/MapTop';
import { Dot } from '@/components/map/Dot';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MarkerPress } from '@/components/map/MarkerPress';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { IconDisc } from '@/components/ui/IconDisc';
import { SIZE } from '@/constants/layout';
import { frame, type Size } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import type { AreaDraft } from '@/lib/hooks/useAreaDraft';
import { useFollowingCamera, ZOOM } from '@/lib/hooks/useFollowingCamera';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useOwnRider } from '@/lib/hooks/useRiders';
import type { MapMarker } from '@/lib/ports/MapSurface';

interface Props {
  readonly draft: AreaDraft;
  /** The area as it was, which the map opens on. */
  readonly saved: readonly LatLng[];
}

/** The map that a private area is dropped or drawn on. */
export function AreaCanvas({ draft, saved }: Props): ReactElement {
  const { t } = useTranslation(['sharing', 'map']);
  const here = useOwnPlace();
  const homeCity = useOwnRider().data?.homeCity;
  const start = saved[0] ?? here ?? homeCity;
  const zoom = start === homeCity ? ZOOM.city : ZOOM.quarter;
  const aim = useMemo(() => {
    if (!start) return null;
    return ({ width, height }: Size) => ({
      ...(frame(saved, { width: width / 2, height: height / 2 }, ZOOM.riding) ?? {
        centre: start,
        zoom,
      }),
      bearing: 0,
    });
  }, [saved, start, zoom]);
  const camera = useFollowingCamera(aim);

  const markers: MapMarker[] = [];
  if (here) {
    // A marker keeps taps from the map, and one's own dot is the likeliest place to tap.
    const label = t('map:ownPlace');
    const view = (
      <MarkerPress label={label} style={styles.target} onPress={() => draft.press(here)}>
        <Dot label={label} color="line" />
      </MarkerPress>
    );
    markers.push({ id: 'own', at: here, view });
  }
  if (draft.shape === 'circle' && draft.place) {
    markers.push({
      id: 'place',
      at: draft.place,

      view: <IconDisc icon={HomeIcon} tone="gold" />,
    });
  }
  if (draft.shape === 'drawn') {
    draft.corners.forEach((at, index) => {
      const label = t('edit.removeCorner', { number: index + 1 });
      const view = (
        <MarkerPress label={label} style={styles.target} onPress={() => draft.removeCorner(index)}>
          <Dot label={label} color="gold" />
        </MarkerPress>
      );
      markers.push({ id: `corner-${index}`, at, view });
    });
  }

  return (
    <View style={styles.map} onLayout={camera.onLayout}>
      <MapCanvas
        label={t('edit.map')}
        {...camera.mapProps}
        outlines={draft.corners.length > 2 ? [draft.corners] : []}
        markers={markers}
        creditInset={PANEL_OVERLAP}
        onPress={draft.press}
      />
      <MapTop leading={<BackButton floating />} trailing={<ZoomButtons onZoom={camera.zoomBy} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  target: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
