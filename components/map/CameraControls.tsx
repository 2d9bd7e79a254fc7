import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import { Floating } from '@/components/ui/Floating';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE, SPACE } from '@/constants/layout';
import type { FollowingCamera } from '@/lib/hooks/useFollowingCamera';

interface Props {
  readonly camera: FollowingCamera;
  readonly riding: boolean;
}

export function CameraControls({ camera, riding }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View style={styles.controls}>
      {!(riding && camera.following) && (
        <IconButton
          label={t('recentre')}
          icon={ViewfinderCircleIcon}
          look="floating"
          size={riding ? 'glove' : 'touch'}
          onPress={camera.follow}
        />
      )}
      {!riding && (
        <Floating radius={SIZE.touch / 2}>
          <IconButton
            label={t('zoomIn')}
            icon={PlusIcon}
            look="bare"
            onPress={() => camera.zoomBy(1)}
          />
          <IconButton
            label={t('zoomOut')}
            icon={MinusIcon}
            look="bare"
            onPress={() => camera.zoomBy(-1)}
          />
        </Floating>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.sm } });
