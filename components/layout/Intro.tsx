import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';

interface Props {
  readonly title: string;
  readonly body: string;
  readonly centred?: boolean;
}

/** The heading of a step, and a sentence about it. */
export function Intro({ title, body, centred }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      <Text type="display" role="heading" centred={centred}>
        {title}
      </Text>
      <Text color="secondText" centred={centred}>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACE.sm } });
