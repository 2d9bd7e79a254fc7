import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, Gallery as Zoomable, type GalleryRefType } from 'react-native-zoom-toolkit';

import { EarlierIcon, LaterIcon } from '@/components/ui/arrows';
import { Text } from '@/components/ui/Text';
import { STAGE } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useEdges } from '@/lib/hooks/useEdges';
import { useDirection } from '@/lib/hooks/useLanguage';
import { useMediaNames } from '@/lib/hooks/useMedia';

import { Picture } from './Picture';
import { StageButton } from './StageButton';
import { StageNotice } from './StageNotice';
import type { Pull } from './usePullToClose';

interface Props {
  readonly photos: readonly Media[];
  readonly first: number;
  readonly pull: Pull;
}

/** Photos on the whole screen, to pinch and to swipe through. */
export function PhotoStage({ photos, first, pull: { offset, follow } }: Props): ReactElement {
  const { t } = useTranslation('media');
  const { nameOf } = useMediaNames(photos);
  const screen = useSafeAreaFrame();
  const edges = useEdges();
  const direction = useDirection();
  const zoomable = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(first);
  const [captioned, setCaptioned] = useState(true);
  const [failed, setFailed] = useState<readonly Media[]>([]);
  const [attempt, setAttempt] = useState(0);
  const shown = photos[index];

  // With reduced motion the photo jumps back when it is let go, and no release is reported.
  const noteReturn = ({ translateY }: { translateY: number }): void => {
    'worklet';
    if (translateY !== 0 || offset.get() === 0) return;
    follow({ translateY: offset.get(), velocityY: 0, released: true });
    follow({ translateY, velocityY: 0, released: false });
  };

  function retry(): void {
    setFailed([]);
    setAttempt(attempt + 1);
  }

  return (
    <>
      <Zoomable
        ref={zoomable}
        data={[...photos]}
        initialIndex={first}
        windowSize={3}
        gap={SPACE.lg}
        rtl={direction === 'rtl'}
        tapOnEdgeToItem={false}
        renderItem={(photo) => (
          <Picture
            media={photo}
            size="full"
            style={fitContainer(photo.w / photo.h, screen)}
            onError={() => setFailed((others) => [...others, photo])}
          />
        )}
        keyExtractor={(_, place) => `${attempt}/${place}`}
        onIndexChange={setIndex}
        onTap={() => setCaptioned((before) => !before)}
        onVerticalPull={follow}
        onUpdate={noteReturn}
      />
      {shown && failed.includes(shown) && (
        <StageNotice title={t('viewer.failed')} onRetry={retry} />
      )}
      {shown && captioned && (shown.alt !== '' || photos.length > 1) && (
        <View style={[styles.caption, { paddingBottom: edges.bottom }]}>
          {shown.alt !== '' && (
            <Text type="small" color="onFill" centred>
              {shown.alt}
            </Text>
          )}
          {photos.length > 1 && (
            <View style={styles.steps}>
              <StageButton
                label={t('viewer.previous')}
                icon={EarlierIcon}
                disabled={index === 0}
                onPress={() => zoomable.current?.setIndex(index - 1)}
              />
              <Text type="smallLabel" color="onFill" aria-live="polite">
                {nameOf(shown)}
              </Text>
              <StageButton
                label={t('viewer.next')}
                icon={LaterIcon}
                disabled={index === photos.length - 1}
                onPress={() => zoomable.current?.setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    gap: SPACE.sm,
    padding: SPACE.lg,
    backgroundColor: STAGE.veil,
  },
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
