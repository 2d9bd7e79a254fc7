import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING } from '@/constants/motion';
import { tick } from '@/lib/utils/haptics';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  onPress(): void;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every button: it has a label, and it shrinks and ticks when pressed. */
export function Press({ label, style, onPress, ...rest }: Props): ReactElement {
  const scale = useSharedValue(1);
  const shrunk = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      style={[style, shrunk]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING.press))}
      onPressOut={() => scale.set(withSpring(1, SPRING.press))}
      onPress={() => {
        tick();
        onPress();
      }}
      {...rest}
    />
  );
}
