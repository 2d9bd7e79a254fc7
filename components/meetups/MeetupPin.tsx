import type { ReactElement } from 'react';
import { View } from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';

import { RADIUS, SHADOW, SIZE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

/** Square, so that it is not taken for a rider. */
export function MeetupPin(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.pin}>
      <CalendarDaysIcon size={SIZE.icon} color={colors.onFill} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pin: {
    width: SIZE.marker,
    height: SIZE.marker,
    margin: (SIZE.touch - SIZE.marker) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
    boxShadow: SHADOW.marker,
  },
}));
