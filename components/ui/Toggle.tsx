import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS, SIZE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import { useOnwardSign } from '@/lib/hooks/useLanguage';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Press } from './Press';

interface Props {
  readonly label: string;
  readonly value: boolean;
  onChange(value: boolean): void;
}

const KNOB = 26;
const RIM = 3;
const TRAVEL = 20;

/** Unlike the system's switch, it moves only once its value has, so it never shows a false "on". */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const shift = (value ? TRAVEL : 0) * useOnwardSign();
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(shift, SPRING.settle) }],
  }));
  return (
    <Press
      label={label}
      role="switch"
      aria-checked={value}
      style={styles.target}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, moved]} />
      </View>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  track: {
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.fill },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
}));
