import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Square3Stack3DIcon from 'react-native-heroicons/outline/Square3Stack3DIcon';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import { LocationNeededSheet } from '@/components/ride/LocationNeededSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/Menu';
import { SPACE } from '@/constants/layout';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import { useLocationAccess } from '@/lib/hooks/useLocation';
import { useMapLook } from '@/lib/hooks/useMapLook';

import { LayersSheet } from './LayersSheet';
import { LOCATE_ICONS } from './locateIcons';
import { usePlacesToGo } from './usePlacesToGo';
import { ZoomButtons } from './ZoomButtons';

/** While riding there are only the buttons that aim the camera, large enough for a glove. */
export function LiveControls({ live }: { readonly live: LiveMapState }): ReactElement {
  const { t } = useTranslation(['map', 'groupRide']);
  const [{ headingUp }, changeLook] = useMapLook();
  const [sheet, setSheet] = useState<'layers' | 'places' | 'location' | null>(null);
  const access = useLocationAccess() ?? 'precise';
  const places = usePlacesToGo();
  const { camera, riding, keepsGroup } = live;
  const turned = headingUp ? 'headingUp' : 'northUp';
  const centred = camera.following && !live.focus && !keepsGroup;
  const showsGroup = camera.following && !live.focus && keepsGroup;
  const mode = centred && live.place ? turned : 'away';
  const close = (): void => setSheet(null);

  function locate(): void {
    if (mode !== 'away') changeLook({ headingUp: !headingUp });
    else if (centred && access !== 'precise') setSheet('location');
    live.keepGroup(false);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        label={t(`locate.${mode}`)}
        icon={LOCATE_ICONS[mode]}
        look="floating"
        size={riding ? 'glove' : 'touch'}
        onPress={locate}
      />
      {keepsGroup !== null && (
        <IconButton
          label={t(`groupRide:wholeGroup.${showsGroup ? 'stop' : 'keep'}`)}
          icon={UserGroupIcon}
          look={showsGroup ? 'filled' : 'floating'}
          size={riding ? 'glove' : 'touch'}
          onPress={() => live.keepGroup(!showsGroup)}
        />
      )}
      {!riding && (
        <>
          <IconButton
            label={t('layers.title')}
            icon={Square3Stack3DIcon}
            look="floating"
            onPress={() => setSheet('layers')}
          />
          <IconButton
            label={t('explore')}
            icon={Squares2X2Icon}
            look="floating"
            onPress={() => setSheet('places')}
          />
          <ZoomButtons onZoom={camera.zoomBy} />
        </>
      )}
      {sheet === 'places' && <MenuSheet label={t('explore')} items={places} onClose={close} />}
      {sheet === 'layers' && <LayersSheet onClose={close} />}
      {sheet === 'location' && access !== 'precise' && (
        <LocationNeededSheet access={access} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where the map is too short for one column, a second starts beside it.
  controls: {
    flex: 1,
    alignSelf: 'stretch',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
