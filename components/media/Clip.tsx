import { VideoView } from 'expo-video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import SpeakerWaveIcon from 'react-native-heroicons/solid/SpeakerWaveIcon';
import SpeakerXMarkIcon from 'react-native-heroicons/solid/SpeakerXMarkIcon';

import { SIZE, SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useMediaNames } from '@/lib/hooks/useMedia';
import { useAutoplay, usePlayer } from '@/lib/hooks/usePlayback';

import { Picture } from './Picture';
import { PlayMark } from './PlayMark';
import { StageButton } from './StageButton';

interface Props {
  readonly video: Media;
  readonly inView: boolean;
  onOpen(): void;
}

function Playing({ video, sound }: { video: Media; sound: boolean }): ReactElement {
  const { player, status } = usePlayer(video, sound);
  if (status === 'error') return <PlayMark size={SIZE.badge} />;
  return (
    <View style={styles.untouchable}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's usual surface ignores the card's clipping.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

/** A video in a card: its poster, and a player only while it is the one that plays. */
export function Clip({ video, inView, onOpen }: Props): ReactElement {
  const { t } = useTranslation('media');
  const { labelOf } = useMediaNames([video]);
  const playing = useAutoplay(inView);
  const [sound, setSound] = useState(false);
  // Coming back into view, it must not start aloud.
  if (sound && !playing) setSound(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={labelOf(video)}
        style={StyleSheet.absoluteFill}
        onPress={onOpen}
      >
        <Picture media={video} style={StyleSheet.absoluteFill} />
        {playing ? <Playing video={video} sound={sound} /> : <PlayMark size={SIZE.badge} />}
      </Pressable>
      {playing && (
        <StageButton
          label={t(sound ? 'player.soundOff' : 'player.soundOn')}
          icon={sound ? SpeakerWaveIcon : SpeakerXMarkIcon}
          style={styles.sound}
          onPress={() => setSound(!sound)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  sound: { position: 'absolute', bottom: SPACE.sm, end: SPACE.sm },
});
