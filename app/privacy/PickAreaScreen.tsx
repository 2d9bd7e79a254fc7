import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HomeIcon from 'react-native-heroicons/solid/HomeIcon';

import { BackButton } from '@/components/layout/BackButton';
import { MapPanel, PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { MapTop } from '@/components/layout/MapTop';
import { CameraControls } from '@/components/map/CameraControls';
import { Dot } from '@/components/map/Dot';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Point } from '@/components/ui/Point';
import type { LatLng } from '@/domain/geo/point';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import { useFollowingCamera, ZOOM } from '@/lib/hooks/useFollowingCamera';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useSharingSteps } from '@/lib/hooks/useSharing';

import type { ScreenProps } from '../navigation/Stack';

export function PickAreaScreen({ navigation, route }: ScreenProps<'PickArea'>): ReactElement {
  const { t } = useTranslation(['sharing', 'map']);
  const { hideAround, beginSharing } = useSharingSteps();
  const here = useOwnPlace();
  const homeCity = useOwnRider().data?.homeCity ?? null;
  const camera = useFollowingCamera(here ?? homeCity, here ? ZOOM.streets : ZOOM.city);
  const [picked, setPicked] = useState<LatLng | null>(null);
  const [saving, setSaving] = useState(false);

  const markers = [
    here && { id: 'own', at: here, view: <Dot label={t('map:ownPlace')} color="line" /> },
    picked && { id: 'picked', at: picked, view: <IconDisc icon={HomeIcon} tone="gold" /> },
  ].filter((marker) => marker !== null);

  async function save(): Promise<void> {
    if (!picked) return;
    setSaving(true);
    const saved = await (route.params.thenShare ? beginSharing(picked) : hideAround(picked));
    if (saved) navigation.goBack();
    else setSaving(false);
  }

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          label={t('map:label')}
          {...camera.mapProps}
          markers={markers}
          creditInset={PANEL_OVERLAP}
          onPress={setPicked}
        />
        <MapTop
          leading={<BackButton floating />}
          trailing={<CameraControls camera={camera} riding={false} />}
        />
      </View>
      <MapPanel>
        <Point icon={HomeIcon} title={t('pick.title')} body={t('pick.body', AREA_LIMITS)} />
        <Button label={t('pick.save')} disabled={!picked} busy={saving} onPress={save} />
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
