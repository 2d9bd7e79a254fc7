import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';
import { IS_TONAL, SHADOW } from '@/constants/layout';

const palettes = IS_TONAL ? PALETTES.tonal : PALETTES.glass;

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function colorsOf(scheme: ColorScheme): Palette {
  return palettes[scheme];
}

export function useColors(): Palette {
  return colorsOf(useScheme());
}

/** Makes a hook for styles that depend on the colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(make(palettes.light)),
    dark: StyleSheet.create(make(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Lifts a surface off a map. In the dark a shadow alone cannot be seen, so it has an edge too. */
export function raised(colors: Palette): ViewStyle {
  return { boxShadow: `0 0 0 1px ${colors.edge}, ${SHADOW.floating}` };
}
