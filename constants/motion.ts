/** Each sets `mass`: Reanimated's default of 4 makes a spring wobble for seconds. */
export const SPRING = {
  press: { mass: 1, stiffness: 600, damping: 32 },
  move: { mass: 1, stiffness: 320, damping: 28 },
  settle: { mass: 1, stiffness: 900, damping: 60 },
} as const;

export const PRESSED_SCALE = 0.96;
export const FADE_MS = 160;
export const PULSE_MS = 900;
/** Long enough that a bump in the road cannot finish a ride. */
export const HOLD_MS = 1200;
