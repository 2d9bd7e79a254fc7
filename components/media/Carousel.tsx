import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useSwipedPage } from '@/components/layout/useSwipedPage';
import { Text } from '@/components/ui/Text';
import { STAGE } from '@/constants/colors';
import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useMediaNames } from '@/lib/hooks/useMedia';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Picture } from './Picture';

interface Props {
  readonly photos: readonly Media[];
  /** 0 until it has been measured. */
  readonly width: number;
  onOpen(index: number): void;
}

const SCROLL_REPORT_MS = 50;

export function Carousel({ photos, width, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelOf } = useMediaNames(photos);
  const [page, followScroll] = useSwipedPage(photos.length, width);

  const pages = photos.map((photo, index) => (
    <Pressable
      key={index}
      role="button"
      aria-label={labelOf(photo)}
      style={{ width: width || '100%', height: '100%' }}
      onPress={() => onOpen(index)}
    >
      {/* Only what one swipe can reach is fetched. */}
      {Math.abs(index - page) <= 1 && <Picture media={photo} style={StyleSheet.absoluteFill} />}
    </Pressable>
  ));
  if (photos.length === 1 || width === 0) return <View style={styles.pages}>{pages[0]}</View>;

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_REPORT_MS}
        style={styles.pages}
        onScroll={followScroll}
      >
        {pages}
      </ScrollView>
      <View aria-hidden style={[styles.pill, styles.count]}>
        <Text type="tiny" color="onFill">
          {t('stepOf', { step: page + 1, total: photos.length })}
        </Text>
      </View>
      <View aria-hidden style={[styles.pill, styles.dots]}>
        {photos.map((_, index) => (
          <View key={index} style={[styles.dot, index !== page && styles.otherDot]} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pages: { position: 'absolute', inset: 0 },
  pill: {
    position: 'absolute',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: STAGE.veil,
    pointerEvents: 'none',
  },
  count: { top: SPACE.md, end: SPACE.md },
  dots: { bottom: SPACE.md, alignSelf: 'center', flexDirection: 'row', gap: SPACE.xs },
  dot: {
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
  },
  otherDot: { opacity: OPACITY.disabled },
}));
