import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

interface Props {
  /** From 0 to 1. Words beside the bar must say the same. */
  readonly share: number;
  readonly color: keyof Palette;
}

export function ProgressBar({ share, color }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { width: `${share * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.highlight },
  done: { height: SPACE.sm, minWidth: SPACE.sm, borderRadius: RADIUS.pill },
}));
