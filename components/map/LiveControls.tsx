import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Square3Stack3DIcon from 'react-native-heroicons/outline/Square3Stack3DIcon';

import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/layout';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import { useMapLook } from '@/lib/hooks/useMapLook';

import { LayersSheet } from './LayersSheet';
import { LOCATE_ICONS } from './locateIcons';
import { ZoomButtons } from './ZoomButtons';

/** While riding there is only the locate button, large enough for a glove. */
export function LiveControls({ live }: { readonly live: LiveMapState }): ReactElement {
  const { t } = useTranslation('map');
  const [{ headingUp }, changeLook] = useMapLook();
  const [layersOpen, setLayersOpen] = useState(false);
  const { camera, riding } = live;
  const turned = headingUp ? 'headingUp' : 'northUp';
  const mode = camera.following && !live.focus ? turned : 'away';

  function locate(): void {
    if (mode !== 'away') changeLook({ headingUp: !headingUp });
    live.focusOn(null);
    camera.follow();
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
      {!riding && (
        <>
          <IconButton
            label={t('layers.title')}
            icon={Square3Stack3DIcon}
            look="floating"
            onPress={() => setLayersOpen(true)}
          />
          <ZoomButtons onZoom={camera.zoomBy} />
        </>
      )}
      {layersOpen && <LayersSheet onClose={() => setLayersOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.sm } });
