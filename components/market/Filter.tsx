import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/layout';

/** Segments that scroll sideways where they don't fit, rather than break their words. */
export function Filter<Value extends string | number>(
  props: ComponentProps<typeof Segmented<Value>>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.content}
    >
      <View style={styles.segments}>
        <Segmented {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  segments: { flexGrow: 1 },
});
