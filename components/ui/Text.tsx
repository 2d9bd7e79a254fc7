import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Palette } from '@/constants/colors';
import { TYPE, type TypeStyle } from '@/constants/typography';
import { useColors } from '@/lib/hooks/useTheme';

interface Props extends TextProps {
  readonly type?: TypeStyle;
  readonly color?: keyof Palette;
  readonly centred?: boolean;
}

/** Figures are large already; scaled up as far as body text, they would not fit. */
const MOST_SCALE: Partial<Record<TypeStyle, number>> = { hero: 1, largeFigure: 1.1, figure: 1.3 };

export function Text({
  type = 'body',
  color = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  // React Native flips an explicit 'left' in right-to-left layouts, but not its default.
  const textAlign = centred ? 'center' : 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[type] ?? 2}
      style={[TYPE[type], { color: colors[color], textAlign }, style]}
      {...rest}
    />
  );
}
