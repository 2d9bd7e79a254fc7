import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONTS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

const face =
  (fontFamily: keyof typeof FONTS) =>
  (fontSize: number, lineHeight: number, more?: TextStyle): TextStyle => ({
    fontFamily,
    fontSize,
    lineHeight,
    ...more,
  });

const medium = face('Manrope_500Medium');
const bold = face('Manrope_700Bold');
const heavy = face('Manrope_800ExtraBold');
const evenDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  hero: heavy(72, 80, { ...evenDigits, letterSpacing: -2 }),
  largeFigure: heavy(36, 44, { ...evenDigits, letterSpacing: -0.5 }),
  figure: heavy(22, 30, evenDigits),
  display: heavy(28, 36, { letterSpacing: -0.5 }),
  title: heavy(20, 28),
  heading: bold(18, 24),
  body: medium(16, 24),
  label: bold(16, 22),
  small: medium(14, 20),
  smallLabel: bold(14, 20),
  note: medium(13, 18),
  tiny: bold(12, 16),
  caption: bold(12, 16, { letterSpacing: 0.8, textTransform: 'uppercase' }),
} satisfies Record<string, TextStyle>;

export type TypeStyle = keyof typeof TYPE;
