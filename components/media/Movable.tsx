import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '@/constants/motion';
import { useOnwardSign } from '@/lib/hooks/useLanguage';
import { tick } from '@/lib/utils/haptics';

export interface Drag {
  readonly from: number;
  readonly to: number;
  readonly shift: number;
}

interface Props {
  /** Shared by the whole row. */
  readonly drag: SharedValue<Drag | null>;
  readonly index: number;
  readonly count: number;
  /** From the start of one item to the start of the next. */
  readonly pitch: number;
  readonly children: ReactNode;
  onMove(to: number): void;
}

const LIFT_AFTER_MS = 300;

/** An item of a row that is held and dragged to another place, while the others make way. */
export function Movable({ drag, index, count, pitch, children, onMove }: Props): ReactElement {
  const step = pitch * useOnwardSign();

  function drop(to: number): void {
    if (to !== index) onMove(to);
    drag.set(null);
  }

  const gesture = Gesture.Pan()
    .enabled(count > 1)
    .activateAfterLongPress(LIFT_AFTER_MS)
    .onStart(() => scheduleOnRN(tick))
    .onUpdate(({ translationX: shift }) => {
      const to = Math.max(0, Math.min(count - 1, index + Math.round(shift / step)));
      drag.set({ from: index, to, shift });
    })
    .onEnd((_, completed) => scheduleOnRN(drop, completed ? (drag.get()?.to ?? index) : index));

  const moved = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateX: 0 }] };
    if (now.from === index) return { zIndex: 1, transform: [{ translateX: now.shift }] };
    const passed = Math.min(now.from, now.to) <= index && index <= Math.max(now.from, now.to);
    const aside = passed ? Math.sign(now.from - now.to) * step : 0;
    return { zIndex: 0, transform: [{ translateX: withSpring(aside, SPRING.move) }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View style={moved}>{children}</Animated.View>
    </GestureDetector>
  );
}
