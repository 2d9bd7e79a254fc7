import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { loadAsync } from 'expo-font';

export const LABEL_FONTS = { text: 'MapText', title: 'MapTitle' } as const;

/** A style without `glyphs` draws each letter once, in the page's fonts, so they must come first. */
export function loadLabelFonts(): Promise<void> {
  return loadAsync({
    [LABEL_FONTS.text]: Manrope_600SemiBold,
    [LABEL_FONTS.title]: Manrope_800ExtraBold,
  });
}
