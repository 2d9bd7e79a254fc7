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
    <View style={[styles.row, stacking && styles.wrapping]}>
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
  wrapping: { flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
