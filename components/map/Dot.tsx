import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/constants/colors';
import { RADIUS, SHADOW, SIZE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

interface Props {
  readonly label: string;
  readonly color: keyof Palette;
}

/** Marks a place on a map: the rider's own, or an end of a ride. */
export function Dot({ label, color }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View accessible role="img" aria-label={label} style={[styles.dot, { backgroundColor }]} />
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: SIZE.icon,
    height: SIZE.icon,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    boxShadow: SHADOW.marker,
  },
}));
