import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  readonly icon: Icon;
  readonly label: string;
  readonly tone: Tone;
}

export function Chip({ icon: Glyph, label, tone }: Props): ReactElement {
  const { ground, ink } = TONES[tone];
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[ground] }]}>
      <Glyph size={SIZE.tinyIcon} color={colors[ink]} />
      <Text type="tiny" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
