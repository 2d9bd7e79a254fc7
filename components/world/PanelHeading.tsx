import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';

interface Props {
  readonly title: string;
  /** A control at the end of the row. */
  readonly children: ReactNode;
}

export function PanelHeading({ title, children }: Props): ReactElement {
  return (
    <FittedText>
      <View style={styles.row}>
        <Text type="title" role="heading" aria-live="polite" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
    </FittedText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
