import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useIsRoomy } from '@/lib/hooks/useTheme';

import { FittedText } from './FittedText';
import { Press } from './Press';
import { Text } from './Text';

interface Props<Value extends string | number> {
  readonly label: string;
  readonly options: readonly { value: Value; label: string }[];
  readonly value: Value;
  /** For a second choice under a first. */
  readonly quiet?: boolean;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>(props: Props<Value>): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useIsRoomy() ? SPACE.md : SPACE.sm;
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, !props.quiet && styles.ground]}
    >
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Press
            key={value}
            label={label}
            role="radio"
            aria-checked={chosen}
            style={[
              styles.segment,
              { paddingHorizontal },
              chosen && (props.quiet ? styles.ground : styles.chosen),
            ]}
            onPress={() => props.onChange(value)}
          >
            <FittedText>
              <Text
                type="smallLabel"
                color={chosen && !props.quiet ? 'onFill' : 'text'}
                centred
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </FittedText>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: RADIUS.pill },
  ground: { backgroundColor: colors.highlight },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touch,
    minWidth: SIZE.field,
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: colors.fill },
}));
