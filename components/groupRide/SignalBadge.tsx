import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { SignalKind } from '@/domain/groupRide/summary';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { SIGNAL_LOOKS } from './signalLooks';

/** Sits on the corner of an avatar, whose label must name the signal. */
export function SignalBadge({ kind }: { readonly kind: SignalKind }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { icon: Glyph, ground, ink } = SIGNAL_LOOKS[kind];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Glyph size={SIZE.smallIcon} color={colors[ink]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -SPACE.sm,
    start: -SPACE.sm,
    width: SIZE.largeIcon,
    height: SIZE.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: SPACE.hair,
    borderColor: colors.onFill,
  },
}));
