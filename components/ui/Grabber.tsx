import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

export function Grabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

const useStyles = themedStyles((colors) => ({
  grabber: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: SPACE.xs,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
}));
