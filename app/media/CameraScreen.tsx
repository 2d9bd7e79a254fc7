import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import BoltSlashIcon from 'react-native-heroicons/outline/BoltSlashIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Shutter } from '@/components/media/Shutter';
import { StageButton } from '@/components/media/StageButton';
import { StageNotice } from '@/components/media/StageNotice';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { STAGE } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { MEDIA_LIMITS } from '@/domain/media/limits';
import { MEDIA_KINDS, type MediaKind } from '@/domain/media/media';
import { useCapture } from '@/lib/hooks/useCapture';
import { useEdges } from '@/lib/hooks/useEdges';
import { useFormat } from '@/lib/hooks/useFormat';
import { useServices, useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

/** At 720p, a minute comes to 30 MB. */
const BITS_PER_SECOND = 4_000_000;

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const { slot, allowVideo, selfie = false } = route.params;
  const { t } = useTranslation(['media', 'common']);
  const { camera: gate } = useServices();
  const { intake } = useSession();
  const edges = useEdges();
  const { duration } = useFormat();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [{ kind, silent }, setMode] = useState({ kind: 'image' as MediaKind, silent: true });
  const [front, setFront] = useState(selfie);
  const [flash, setFlash] = useState(false);
  const { busy, recordedS, trigger } = useCapture(camera, kind, (file) => {
    if (!navigation.isFocused()) return;
    intake.hand(slot, [file]);
    navigation.goBack();
  });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const filming = kind === 'video';
  const filmAction = busy ? 'stop' : 'record';

  async function switchTo(next: MediaKind): Promise<void> {
    const heard = next === 'video' && (await gate.askMicrophone().catch(() => false));
    setMode({ kind: next, silent: !heard });
  }

  return (
    <View style={[styles.screen, { paddingTop: edges.top, paddingBottom: edges.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <StageButton label={t('common:close')} icon={XMarkIcon} onPress={navigation.goBack} />
        {recordedS !== null && (
          <Text type="label" color="onFill" role="timer">
            {t('camera.elapsed', {
              now: duration(recordedS),
              most: duration(MEDIA_LIMITS.longestVideoS),
            })}
          </Text>
        )}
        <StageButton
          label={t(flash ? 'camera.flashOff' : 'camera.flashOn')}
          icon={flash ? BoltIcon : BoltSlashIcon}
          onPress={() => setFlash(!flash)}
        />
      </View>
      <View style={styles.finder}>
        {state === 'failed' ? (
          <StageNotice
            {...t('camera.unavailable', { returnObjects: true })}
            onRetry={() => setState('starting')}
          />
        ) : (
          // The shape of what is captured, so that nothing unseen gets into the picture.
          <View style={[styles.preview, filming ? styles.filmFrame : styles.photoFrame]}>
            <CameraView
              ref={camera}
              mode={filming ? 'video' : 'picture'}
              facing={front ? 'front' : 'back'}
              flash={flash ? 'on' : 'off'}
              enableTorch={flash && filming}
              mute={silent}
              videoQuality="720p"
              videoBitrate={BITS_PER_SECOND}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setState((before) => (before === 'failed' ? before : 'ready'))}
              onMountError={() => setState('failed')}
            />
          </View>
        )}
      </View>
      {filming && silent && (
        <Text type="note" color="onFill" centred>
          {t('camera.silent')}
        </Text>
      )}
      {allowVideo && gate.recordsVideo && (
        <View style={styles.modes}>
          {!busy && (
            <Segmented
              label={t('camera.mode')}
              options={MEDIA_KINDS.map((value) => ({ value, label: t(value) }))}
              value={kind}
              onChange={switchTo}
            />
          )}
        </View>
      )}
      <View style={styles.bar}>
        <View style={styles.spacer} />
        <Shutter
          action={filming ? filmAction : 'takePhoto'}
          disabled={state !== 'ready' || (busy && !filming)}
          onPress={trigger}
        />
        <StageButton
          label={t('camera.flip')}
          icon={ArrowPathIcon}
          disabled={busy}
          onPress={() => setFront(!front)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACE.md, backgroundColor: STAGE.ground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
  },
  finder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  preview: { maxWidth: '100%', maxHeight: '100%', overflow: 'hidden', borderRadius: RADIUS.card },
  photoFrame: { width: '100%', aspectRatio: 3 / 4 },
  filmFrame: { height: '100%', aspectRatio: 9 / 16 },
  modes: { alignSelf: 'center', minHeight: SIZE.row },
  spacer: { width: SIZE.touch },
});
