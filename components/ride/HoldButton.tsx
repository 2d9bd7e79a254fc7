import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { FADE_MS, HOLD_MS } from '@/constants/motion';
import { themedStyles, useIsRoomy } from '@/lib/hooks/useTheme';
import { thud, tick } from '@/lib/utils/haptics';

interface Props {
  readonly label: string;
  onHeld(): void;
}

// The filling shows how long is left, so it stays when motion is reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Acts only when held until it has filled. A screen reader's double tap is deliberate enough. */
export function HoldButton({ label, onHeld }: Props): ReactElement {
  const styles = useStyles();
  const filled = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));
  const [holding, setHolding] = useState(false);
  const complete = useEffectEvent(() => {
    thud();
    onHeld();
  });

  // Not onLongPress, which gives up when a gloved finger slides by ten points.
  useEffect(() => {
    if (!holding) return;
    tick();
    filled.set(withTiming(1, FILLING));
    const timer = setTimeout(complete, HOLD_MS);
    return () => {
      clearTimeout(timer);
      filled.set(withTiming(0, { duration: FADE_MS }));
    };
  }, [filled, holding]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      pressRetentionOffset={SIZE.glove}
      style={styles.button}
      onAccessibilityAction={onHeld}
      onPressIn={() => setHolding(true)}
      onPressOut={() => setHolding(false)}
    >
      <Animated.View style={[styles.filling, filling]} />
      <Text
        type={useIsRoomy() ? 'heading' : 'label'}
        color="onFill"
        centred
        numberOfLines={2}
        adjustsFontSizeToFit
        selectable={false}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.glove,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  filling: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    backgroundColor: colors.dangerFill,
  },
}));
