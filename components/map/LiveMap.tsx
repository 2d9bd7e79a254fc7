import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapTop } from '@/components/layout/MapTop';
import { SharingCard } from '@/components/sharing/SharingCard';
import { SPACE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { useFollowingCamera, ZOOM } from '@/lib/hooks/useFollowingCamera';
import { useNearbyRiders } from '@/lib/hooks/useNearbyRiders';
import { useOwnRider } from '@/lib/hooks/useRiders';
import type { MapLine, MapMarker } from '@/lib/ports/MapSurface';

import { CameraControls } from './CameraControls';
import { Dot } from './Dot';
import { MapCanvas } from './MapCanvas';
import { NearbyPill } from './NearbyPill';
import { RiderMarker } from './RiderMarker';
import { RiderSheet } from './RiderSheet';

/** Mapbox's limit for markers that are views. */
const MOST_MARKERS = 100;

interface Props {
  /** Without it, the map shows the rider's home city. */
  readonly place: LatLng | null;
  /** Fewer and larger controls, for a handlebar. */
  readonly riding?: boolean;
  readonly lines?: readonly MapLine[];
  readonly leading?: ReactNode;
  readonly action?: ReactNode;
  /** How much of the bottom edge something else covers. */
  readonly covered: number;
}

/** The rider and everyone riding near them. */
export function LiveMap({
  place,
  riding = false,
  lines = [],
  leading,
  action,
  covered,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const homeCity = useOwnRider().data?.homeCity ?? null;
  const origin = place ?? homeCity;
  const closeUp = riding ? ZOOM.riding : ZOOM.streets;
  const camera = useFollowingCamera(origin, place ? closeUp : ZOOM.city);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [footHeight, setFootHeight] = useState(0);
  const nearby = useNearbyRiders(origin, camera.view, selectedId);

  const markers: MapMarker[] = nearby.riders.slice(0, MOST_MARKERS).map((rider) => ({
    id: rider.riderId,
    at: rider.at,
    view: <RiderMarker {...rider} onPress={setSelectedId} />,
  }));
  const own = place && { id: 'own', at: place, view: <Dot label={t('ownPlace')} color="line" /> };

  return (
    <View style={styles.map}>
      <MapCanvas
        label={t('label')}
        {...camera.mapProps}
        lines={lines}
        markers={own ? [...markers, own] : markers}
        creditInset={covered + footHeight}
      />
      <MapTop leading={leading} trailing={<CameraControls camera={camera} riding={riding} />}>
        <SharingCard />
      </MapTop>
      {!riding && (
        <View
          style={[styles.foot, { bottom: covered }]}
          onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
        >
          <NearbyPill nearby={nearby} city={place ? null : homeCity} onChoose={setSelectedId} />
          {action}
        </View>
      )}
      {selectedId !== null && (
        <RiderSheet
          riderId={selectedId}
          live={nearby.riders.find((rider) => rider.riderId === selectedId)}
          located={place !== null}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  foot: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    gap: SPACE.sm,
    flexDirection: 'row',
    paddingBottom: SPACE.sm,
  },
});
