import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Card } from './Card';
import { Text } from './Text';

/** A card under a caption. */
export function Section({
  caption,
  ...card
}: ViewProps & { readonly caption?: string }): ReactElement {
  return (
    <View style={styles.section}>
      {caption !== undefined && (
        <Text type="caption" color="secondText" role="heading" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card {...card} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  caption: { marginStart: SPACE.lg },
});
