import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

interface Props {
  /** Stacks two buttons where a label would not fit in its half. */
  readonly stacking?: boolean;
  readonly children: ReactNode;
}

/** Sets its children side by side, all as wide as each other. */
export function Columns({ stacking, children }: Props): ReactElement {
  return (
    <View style={stacking ? styles.wrapping : styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={stacking ? styles.half : styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1 },
  // A gap would not leave room for two equal halves, and at 50% rounding can wrap them.
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  half: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACE.xs },
});
