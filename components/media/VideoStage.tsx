import { VideoView } from 'expo-video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SIZE, SPACE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import type { Media } from '@/domain/media/media';
import { useEdges } from '@/lib/hooks/useEdges';
import { usePlayer } from '@/lib/hooks/usePlayback';
import { useColors } from '@/lib/hooks/useTheme';

import { StageNotice } from './StageNotice';
import type { Pull } from './usePullToClose';

interface Props {
  readonly video: Media;
  readonly pull: Pull;
}

function Player({ video, onRetry }: { video: Media; onRetry(): void }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const colors = useColors();
  const { player, status } = usePlayer(video, true);
  if (status === 'error') return <StageNotice title={t('player.failed')} onRetry={onRetry} />;
  return (
    <>
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        playsInline
        surfaceType="textureView"
        fullscreenOptions={{
          enable: true,
          orientation: video.w > video.h ? 'landscape' : 'default',
        }}
        style={styles.video}
      />
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          aria-label={t('common:loading')}
          color={colors.onFill}
          style={styles.waiting}
        />
      )}
    </>
  );
}

/** A video with its sound, and the system's own controls for pausing and scrubbing. */
export function VideoStage({ video, pull: { offset, follow } }: Props): ReactElement {
  const edges = useEdges();
  const [attempt, setAttempt] = useState(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY([-SPACE.xl, SPACE.xl])
    // Sideways is scrubbing.
    .failOffsetX([-SPACE.lg, SPACE.lg])
    .onUpdate(({ translationY, velocityY }) =>
      follow({ translateY: translationY, velocityY, released: false }),
    )
    .onEnd(({ translationY, velocityY }) => {
      follow({ translateY: translationY, velocityY, released: true });
      offset.set(withSpring(0, SPRING.move));
    });

  const clear = { marginTop: edges.top + SIZE.header, marginBottom: edges.bottom };
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.stage, clear, pulled]}>
        <Player key={attempt} video={video} onRetry={() => setAttempt(attempt + 1)} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  video: { width: '100%', height: '100%' },
  waiting: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
