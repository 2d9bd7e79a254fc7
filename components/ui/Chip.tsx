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
  /** A strip across the top of a screen, which screen readers announce. */
  readonly banner?: boolean;
}

export function Chip({ icon: Glyph, label, tone, banner }: Props): ReactElement {
  const colors = useColors();
  const { ground, ink } = TONES[tone];
  return (
    <View
      role={banner ? 'status' : undefined}
      aria-live={banner ? 'polite' : undefined}
      style={[
        styles.row,
        banner ? styles.banner : styles.chip,
        { backgroundColor: colors[ground] },
      ]}
    >
      <Glyph size={banner ? SIZE.smallIcon : SIZE.tinyIcon} color={colors[ink]} />
      <Text type={banner ? 'smallLabel' : 'tiny'} color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  chip: { alignSelf: 'flex-start', gap: SPACE.xs, paddingVertical: SPACE.xs },
  banner: { justifyContent: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  label: { flexShrink: 1 },
});
