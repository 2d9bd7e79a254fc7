import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const FAR_ENOUGH = 110;
const FAST_ENOUGH = 900;

export interface Pull {
  /** How far the picture has been dragged up or down. */
  readonly offset: SharedValue<number>;
  /** A worklet. */
  follow(drag: { translateY: number; velocityY: number; released: boolean }): void;
}

export function usePullToClose(onClose: () => void): Pull {
  const offset = useSharedValue(0);
  const closing = useSharedValue(false);
  const follow: Pull['follow'] = ({ translateY, velocityY, released }) => {
    'worklet';
    if (closing.get()) return;
    offset.set(translateY);
    const flung = velocityY * Math.sign(translateY) > FAST_ENOUGH;
    if (!released || !(flung || Math.abs(translateY) > FAR_ENOUGH)) return;
    closing.set(true);
    scheduleOnRN(onClose);
  };
  return { offset, follow };
}
