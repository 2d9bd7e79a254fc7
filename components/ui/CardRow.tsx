import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useIsCramped } from '@/lib/hooks/useTheme';

import { Card } from './Card';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  readonly picture: ReactNode;
  readonly title: string;
  /** Across from the title. */
  readonly value?: string;
  readonly detail: string;
  /** Across from the detail. */
  readonly aside?: string;
  /** What a screen reader says, if the words above are not all. */
  readonly label?: string;
  /** Chips. */
  readonly children?: ReactNode;
  onPress(): void;
}

/** One row of a long list, on a card of its own. */
export function CardRow(props: Props): ReactElement {
  const { picture, title, value, detail, aside, children, onPress } = props;
  const label = props.label ?? [title, value, detail].filter(Boolean).join(', ');
  const cramped = useIsCramped();
  const spread = !cramped && styles.spread;
  const main = cramped ? {} : { numberOfLines: 2, style: styles.main };
  return (
    <Press label={label} style={styles.press} onPress={onPress}>
      <Card style={styles.row}>
        {picture}
        <View style={styles.words}>
          <View style={spread}>
            <Text type="label" {...main}>
              {title}
            </Text>
            {value !== undefined && (
              <Text type="label" color="tint">
                {value}
              </Text>
            )}
          </View>
          <View style={spread}>
            <Text type="small" color="secondText" {...main}>
              {detail}
            </Text>
            {aside !== undefined && (
              <Text type="small" color="secondText">
                {aside}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Card>
    </Press>
  );
}

const styles = StyleSheet.create({
  press: { marginBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    paddingEnd: SPACE.lg,
  },
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.xs },
  spread: { flexDirection: 'row', gap: SPACE.sm },
  main: { flex: 1 },
});
