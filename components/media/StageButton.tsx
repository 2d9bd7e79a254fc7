import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { STAGE } from '@/constants/colors';
import { OPACITY, RADIUS, SIZE } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';

interface Props {
  readonly label: string;
  readonly icon: Icon;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A round button that can be seen on any picture. */
export function StageButton({ icon: Glyph, style, ...press }: Props): ReactElement {
  return (
    <Press {...press} style={[styles.disc, press.disabled && styles.disabled, style]}>
      <Glyph size={SIZE.icon} color={useColors().onFill} />
    </Press>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: STAGE.veil,
  },
  disabled: { opacity: OPACITY.disabled },
});
