import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';

import { Filter } from './Filter';

/** Segments with their label above them, as a field has. */
export function Choice<Value extends string | number>(
  props: ComponentProps<typeof Filter<Value>>,
): ReactElement {
  return (
    <View style={styles.choice}>
      <Text type="smallLabel" aria-hidden>
        {props.label}
      </Text>
      <Filter {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
