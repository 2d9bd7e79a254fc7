import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMeetingPin } from '@/components/groupRide/useMeetingPin';
import { MapTop } from '@/components/layout/MapTop';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { SharingCard } from '@/components/sharing/SharingCard';
import { frame } from '@/domain/geo/mercator';
import { ZOOM } from '@/lib/hooks/useFollowingCamera';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import type { MapMarker } from '@/lib/ports/MapSurface';
import { idUnderWay } from '@/lib/stores/currentRide';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';
import { useSession } from '@/providers/contexts';

import { CrowdSheet } from './CrowdSheet';
import { KeptInView } from './KeptInView';
import { LiveControls } from './LiveControls';
import { MapCanvas } from './MapCanvas';
import { RiderSheet } from './RiderSheet';
import { useRiderMarkers } from './useRiderMarkers';

interface Props extends Pick<ComponentProps<typeof MapCanvas>, 'trail' | 'lines'> {
  readonly live: LiveMapState;
  /** Places, which lie under the riders. */
  readonly pins?: readonly MapMarker[];
  readonly leading?: ReactNode;
  /** How much of the bottom edge something else covers. */
  readonly covered: number;
}

/** Here neighbours on the 50 m grid are apart, so a crowd that remains is on one spot. */
const PARTING_ZOOM = ZOOM.closest - 1.5;

/** The rider and everyone riding near them. */
export function LiveMap({ live, pins = [], leading, covered, ...lines }: Props): ReactElement {
  const { t } = useTranslation('map');
  const { camera, focus, focusOn } = live;
  const { guide, recorder } = useSession();
  const rideId = useStore(recorder.ride, idUnderWay);
  const followed = useStore(guide);
  const meetingPin = useMeetingPin(live.riding);
  const [crowdIds, setCrowdIds] = useState<readonly string[] | null>(null);

  function openProfile(riderId: string): void {
    setCrowdIds(null);
    focusOn({ riderId, kind: 'profile' });
  }

  function openCrowd(riders: readonly NearbyRider[]): void {
    const { view } = camera;
    const room = { width: view.width / 2, height: view.height / 3 };
    const closer = frame(
      riders.map((rider) => rider.at),
      room,
      Infinity,
    );
    if (closer && closer.zoom < Infinity && view.zoom < PARTING_ZOOM) {
      const zoom = Math.min(PARTING_ZOOM, Math.max(closer.zoom, view.zoom + 1));
      camera.moveTo({ centre: closer.centre, zoom, bearing: view.bearing });
    } else {
      setCrowdIds(riders.map((rider) => rider.riderId));
    }
  }

  const { markers, onPress } = useRiderMarkers(live, openProfile, openCrowd);

  return (
    <View style={styles.map} onLayout={camera.onLayout}>
      <MapCanvas
        label={t('label')}
        {...camera.mapProps}
        {...lines}
        guide={rideId && followed.rideId === rideId ? followed.line : undefined}
        markers={[...pins, ...meetingPin, ...markers]}
        onPress={onPress}
        creditInset={covered}
      />
      <MapTop leading={leading} trailing={<LiveControls live={live} />} bottom={covered}>
        <SharingCard />
        <OfflineBanner />
        {focus?.kind === 'kept' && (
          <KeptInView
            riderId={focus.riderId}
            visible={live.focused !== undefined}
            onStop={() => focusOn(null)}
          />
        )}
      </MapTop>
      {crowdIds && (
        <CrowdSheet
          riders={live.riders.filter((rider) => crowdIds.includes(rider.riderId))}
          located={live.place !== null}
          onChoose={openProfile}
          onClose={() => setCrowdIds(null)}
        />
      )}
      {focus?.kind === 'profile' && (
        <RiderSheet
          riderId={focus.riderId}
          live={live.focused}
          located={live.place !== null}
          onKeep={() => focusOn({ ...focus, kind: 'kept' })}
          onClose={() => focusOn(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
