import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';

/** How far content keeps from the top and bottom of the screen, with or without system bars. */
export function useEdges(): { readonly top: number; readonly bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top + SPACE.xs, SPACE.md), bottom: Math.max(bottom + SPACE.xs, SPACE.lg) };
}
