import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { CameraDenied } from '@/components/media/CameraDenied';
import { SourceTile } from '@/components/media/SourceTile';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/layout';
import type { MediaPicking } from '@/lib/hooks/useMediaPicker';

interface Props {
  readonly picker: MediaPicking;
  onRoute(): void;
  onClose(): void;
}

export function AttachSheet({ picker, onRoute, onClose }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'media']);
  const busy = picker.awaited > 0;
  const answer = (step: () => void) => (): void => {
    onClose();
    step();
  };
  return (
    <Sheet title={t('attach.title')} onClose={onClose}>
      <View style={styles.sources}>
        <SourceTile
          title={t('sorts.photo')}
          label={t('attach.photo')}
          icon={PhotoIcon}
          disabled={busy}
          onPress={answer(picker.choose)}
        />
        <SourceTile
          title={t('media:tray.camera')}
          icon={CameraIcon}
          disabled={busy || picker.cameraDenied}
          onPress={answer(picker.capture)}
        />
        <SourceTile
          title={t('sorts.route')}
          label={t('attach.route')}
          icon={MapIcon}
          disabled={false}
          onPress={answer(onRoute)}
        />
      </View>
      {picker.cameraDenied && <CameraDenied />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sources: { flexDirection: 'row', gap: SPACE.sm } });
