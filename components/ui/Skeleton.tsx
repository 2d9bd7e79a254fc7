import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { PULSE_MS } from '@/constants/motion';
import { themedStyles } from '@/lib/hooks/useTheme';

/** The outline of rows that are still loading. */
export function Skeleton({ rows }: { readonly rows: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.disabled, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.rows, pulsing]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  picture: {
    width: SIZE.field,
    height: SIZE.field,
    borderRadius: RADIUS.field,
    backgroundColor: colors.highlight,
  },
  lines: { flex: 1, gap: SPACE.sm },
  line: {
    width: '75%',
    height: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
  short: { width: '40%' },
}));
