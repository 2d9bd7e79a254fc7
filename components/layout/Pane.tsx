import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ShownContext } from '@/lib/hooks/useIsOnScreen';

interface Props {
  readonly shown: boolean;
  readonly children: ReactNode;
}

/**
 * One of several views that take turns in a place. It is mounted when it is first shown, and then
 * keeps its state and scroll position. While it is hidden, it counts as off screen.
 */
export function Pane({ shown, children }: Props): ReactElement | null {
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!shown}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      <ShownContext value={shown}>{children}</ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'` a list would measure its rows as empty, and lose its place.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
