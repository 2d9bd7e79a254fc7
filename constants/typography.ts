import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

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

/** How far the phone's font setting enlarges a text. */
export const MOST_FONT_SCALE = 2;

const WEIGHTS: Record<string, TextStyle['fontWeight']> = {
  Manrope_500Medium: '500',
  Manrope_700Bold: '700',
  Manrope_800ExtraBold: '800',
};

/** From Hebrew to the scripts of India and South-East Asia, then Chinese, Japanese and Korean. */
const BEYOND_MANROPE = /[\u0590-\u11ff\u3000-\u9fff\uac00-\ud7af]/;
/** From Arabic to Thai, letters and their marks reach far above and below the line. Digits do not. */
const TALL = /[\u0620-\u065f\u066e-\u0e7f]/;
const TALL_LINE = 1.55;

/**
 * A style as it suits the script of `text`. What Manrope lacks is set in the system's font, since
 * fallback letters would lose their weight, and without spacing, which tears joined letters apart.
 */
export function typeFor(type: TypeStyle, text: string): TextStyle {
  if (!BEYOND_MANROPE.test(text)) return TYPE[type];
  const { fontFamily = '', fontSize = 0, lineHeight = 0, fontVariant } = TYPE[type];
  return {
    fontWeight: WEIGHTS[fontFamily],
    fontSize,
    fontVariant,
    lineHeight: TALL.test(text) ? Math.round(fontSize * TALL_LINE) : lineHeight,
  };
}

/** A phone swaps 'left' and 'right' in a mirrored layout, and knows no 'start'. A browser does. */
export const ALIGN = (
  Platform.OS === 'web' ? { start: 'start', end: 'end' } : { start: 'left', end: 'right' }
) as Record<'start' | 'end', TextStyle['textAlign']>;
