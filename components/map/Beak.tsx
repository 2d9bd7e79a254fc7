import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

/** A point that sticks out from behind a round marker, `degrees` clockwise from straight up. */
export function Beak({ degrees }: { readonly degrees: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.dial, { transform: [{ rotate: `${degrees}deg` }] }]}>
      <View style={styles.beak} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dial: { position: 'absolute', inset: 0, alignItems: 'center' },
  beak: {
    width: SIZE.tinyIcon,
    height: SIZE.tinyIcon,
    marginTop: SPACE.hair,
    borderRadius: SPACE.hair,
    backgroundColor: colors.line,
    transform: [{ rotate: '45deg' }],
  },
}));
