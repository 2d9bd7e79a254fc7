import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
}));
