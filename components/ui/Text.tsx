import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Palette } from '@/constants/colors';
import { ALIGN, typeFor, type TypeStyle } from '@/constants/typography';
import { useLanguage } from '@/lib/hooks/useLanguage';
import { useColors } from '@/lib/hooks/useTheme';

import { FontScaleLimit } from './FittedText';

interface Props extends TextProps {
  readonly type?: TypeStyle;
  readonly color?: keyof Palette;
  readonly centred?: boolean;
}

/** Figures and headings are large already; scaled up as far as body text, they would not fit. */
const MOST_SCALE: Partial<Record<TypeStyle, number>> = {
  hero: 1,
  largeFigure: 1.1,
  figure: 1.3,
  display: 1.5,
  title: 1.7,
  heading: 1.8,
};
/** `textTransform` ignores the app's language: Turkish would lose its İ, and Greek keep accents. */
const OWN_CAPITALS = ['tr', 'el'];

export function Text({
  type = 'body',
  color = 'text',
  centred,
  style,
  children,
  maxFontSizeMultiplier,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const limit = use(FontScaleLimit);
  const words = [children].flat().filter((child) => typeof child === 'string');
  const face = typeFor(type, words.join(''));
  const capitalised = face.textTransform === 'uppercase' && OWN_CAPITALS.includes(language);
  const textAlign = centred ? 'center' : ALIGN.start;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(limit, maxFontSizeMultiplier ?? MOST_SCALE[type] ?? limit)}
      style={[face, { color: colors[color], textAlign }, style]}
      {...rest}
    >
      {capitalised && typeof children === 'string'
        ? children.toLocaleUpperCase(language)
        : children}
    </NativeText>
  );
}
