import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Text } from './Text';

/** Sits on the corner of its parent, whose label must say the count too. */
export function CountBadge({ count }: { readonly count: string | number }): ReactElement {
  return (
    <View aria-hidden style={useStyles().badge}>
      <Text type="tiny" color="onFill" centred maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    start: '60%',
    minWidth: SPACE.lg + SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerFill,
    pointerEvents: 'none',
  },
}));
