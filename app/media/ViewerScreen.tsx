import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PhotoStage } from '@/components/media/PhotoStage';
import { StageButton } from '@/components/media/StageButton';
import { usePullToClose } from '@/components/media/usePullToClose';
import { VideoStage } from '@/components/media/VideoStage';
import { STAGE } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { useHeldMedia } from '@/lib/hooks/useMedia';

import type { ScreenProps } from '../navigation/Stack';

const CLEAR_AFTER = 500;

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>): ReactElement {
  const { media, index } = route.params;
  const { t } = useTranslation(['common', 'media']);
  const { top } = useEdges();
  const close = (): void => navigation.goBack();
  const pull = usePullToClose(close);
  const { offset } = pull;
  const faded = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / CLEAR_AFTER),
  }));
  // A pending post can arrive, and let go of its files, while they are being looked at.
  useHeldMedia(media);
  const video = media.find(({ kind }) => kind === 'video');

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t(video ? 'media:video' : 'media:image')}
      style={styles.screen}
      onAccessibilityEscape={close}
    >
      <StatusBar style="light" />
      <Animated.View style={[styles.ground, faded]} />
      {video ? (
        <VideoStage video={video} pull={pull} />
      ) : (
        <PhotoStage photos={media} first={index} pull={pull} />
      )}
      <StageButton
        label={t('close')}
        icon={XMarkIcon}
        style={[styles.close, { top }]}
        onPress={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  ground: { position: 'absolute', inset: 0, backgroundColor: STAGE.ground },
  close: { position: 'absolute', start: SPACE.lg },
});
