import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';

/** Segments with their label above them, as a field has. */
export function Choice<Value extends string | number>(
  props: ComponentProps<typeof Segmented<Value>>,
): ReactElement {
  return (
    <View style={styles.choice}>
      <Text type="smallLabel" aria-hidden>
        {props.label}
      </Text>
      <Segmented {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
