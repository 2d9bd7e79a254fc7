import { type ReactElement, type ReactNode, useState } from 'react';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { projectorFor } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';

interface Props {
  readonly at: LatLng;
  readonly zoom: number;
  readonly bearing: number;
  readonly children: ReactNode;
}

/** A little under the time between positions, so that one glide ends before the next begins. */
const GLIDE_MS = LIVE_LIMITS.publishEveryMs * 0.9;
/** In points. Anything longer would fly across the streets rather than ride along them. */
const LONGEST_GLIDE = 240;

/**
 * The map puts a marker at its new place at once, and this slides its content over from the old
 * one. As a keyframe animation it costs no JavaScript per frame.
 */
export function Gliding({ at, zoom, bearing, children }: Props): ReactElement {
  const still = useReducedMotion();
  const [glide, setGlide] = useState<{ to: LatLng; frames?: CSSAnimationKeyframes }>({ to: at });

  if (glide.to.lat !== at.lat || glide.to.lng !== at.lng) {
    const { x, y } = projectorFor({ centre: at, zoom, bearing })(glide.to);
    const from = [{ translateX: x }, { translateY: y }];
    const frames = {
      from: { transform: from },
      to: { transform: [{ translateX: 0 }, { translateY: 0 }] },
    };
    setGlide({ to: at, frames: still || Math.hypot(x, y) > LONGEST_GLIDE ? undefined : frames });
  }

  return (
    <Animated.View
      style={
        glide.frames && {
          animationName: glide.frames,
          animationDuration: GLIDE_MS,
          animationTimingFunction: 'linear',
        }
      }
    >
      {children}
    </Animated.View>
  );
}
