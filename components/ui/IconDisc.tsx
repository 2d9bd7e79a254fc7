import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';

interface Props {
  readonly icon: Icon;
  readonly tone?: Tone;
  readonly large?: boolean;
}

export function IconDisc({ icon: Glyph, tone = 'tint', large }: Props): ReactElement {
  const colors = useColors();
  const { ground, ink } = TONES[tone];
  const side = large ? SIZE.badge : SIZE.touch;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: side, height: side, backgroundColor: colors[ground] }]}
    >
      <Glyph size={large ? SIZE.largeIcon : SIZE.icon} color={colors[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
