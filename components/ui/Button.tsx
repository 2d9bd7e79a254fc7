import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/colors';
import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useColors, useIsCramped, useIsRoomy } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

const LOOKS = {
  filled: { ground: 'fill', ink: 'onFill' },
  tonal: { ground: 'tintWash', ink: 'tint' },
  danger: { ground: 'dangerFill', ink: 'onFill' },
  go: { ground: 'recording', ink: 'onBright' },
  plain: { ground: null, ink: 'tint' },
  plainDanger: { ground: null, ink: 'danger' },
} satisfies Record<string, { ground: keyof Palette | null; ink: keyof Palette }>;

const HEIGHTS = { small: SIZE.touch, large: SIZE.field, glove: SIZE.glove } as const;

interface Props {
  readonly label: string;
  readonly look?: keyof typeof LOOKS;
  readonly size?: keyof typeof HEIGHTS;
  readonly icon?: Icon;
  readonly busy?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button(props: Props): ReactElement {
  const { label, look = 'filled', size = 'large', icon: Glyph, busy, disabled } = props;
  const colors = useColors();
  const roomy = useIsRoomy();
  const cramped = useIsCramped();
  const { ground, ink } = LOOKS[look];
  return (
    <Press
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={props.onPress}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        ground ? { backgroundColor: colors[ground] } : styles.bare,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-label={label} />
      ) : (
        <>
          {Glyph && !cramped && <Glyph size={SIZE.icon} color={colors[ink]} />}
          <Text
            type={size === 'glove' && roomy ? 'heading' : 'label'}
            color={ink}
            centred
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  bare: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
  disabled: { opacity: OPACITY.disabled },
});
