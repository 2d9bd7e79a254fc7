import { Appearance, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';
import { IS_TONAL, SHADOW, SIZE } from '@/constants/layout';
import { MOST_FONT_SCALE } from '@/constants/typography';

const palettes = IS_TONAL ? PALETTES.tonal : PALETTES.glass;

// Read once, unlike in `useColorScheme`: Chromium reports no change that a render has already read.
const systemScheme = createStore(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => systemScheme.setState(colorScheme));

export function useScheme(): ColorScheme {
  return useStore(systemScheme) === 'dark' ? 'dark' : 'light';
}

/** False on a narrow phone or with large text, where words need the room that decoration takes. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= SIZE.usualScreen;
}

/** The largest font scale at which texts still fit side by side. */
export function useFittingScale(): number {
  const { width } = useWindowDimensions();
  return Math.min(MOST_FONT_SCALE, Math.max(1, width / SIZE.crampedScreen));
}

/** True with text so large that each needs a line of its own. */
export function useIsCramped(): boolean {
  return useWindowDimensions().fontScale > useFittingScale();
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
