import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly type?: 'figure' | 'largeFigure' | 'hero';
  readonly centred?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Any larger, and the unit and the label would outgrow their number. */
const WORDS_SCALE = 1.5;

export function Figure({
  label,
  value,
  unit,
  type = 'figure',
  centred,
  style,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={[centred && styles.centred, style]}
    >
      <View style={styles.number}>
        <Text type={type} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </Text>
        {unit !== undefined && (
          <Text
            type={type === 'hero' ? 'title' : 'smallLabel'}
            color="secondText"
            maxFontSizeMultiplier={WORDS_SCALE}
          >
            {unit}
          </Text>
        )}
      </View>
      <Text type="caption" color="secondText" centred={centred} maxFontSizeMultiplier={WORDS_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  number: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs, maxWidth: '100%' },
  value: { flexShrink: 1 },
});
