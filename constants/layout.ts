import { Platform } from 'react-native';

/** Android has opaque, tonal surfaces and rounder shapes; iOS has glass. */
export const IS_TONAL = Platform.OS === 'android';

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

const PILL = 999;

export const RADIUS = {
  small: 8,
  field: IS_TONAL ? 16 : 12,
  button: IS_TONAL ? PILL : 12,
  card: 20,
  sheet: 32,
  pill: PILL,
} as const;

export const SIZE = {
  line: 5,
  tinyIcon: 14,
  smallIcon: 18,
  icon: 22,
  tabIcon: 24,
  largeIcon: 30,
  touch: 44,
  row: 52,
  field: 56,
  header: 56,
  tabBar: 64,
  /** For a gloved thumb on a handlebar. */
  glove: 64,
  badge: 64,
  marker: 36,
  thumbnail: 88,
  shutter: 76,
  dot: 6,
  /** Narrower phones do without some decoration. */
  usualScreen: 360,
  /** With less room than this, which takes large text, what was side by side stacks. */
  crampedScreen: 280,
} as const;

export const SHADOW = {
  card: IS_TONAL ? undefined : '0 2px 8px rgba(0, 0, 0, 0.06)',
  marker: '0 2px 6px rgba(0, 0, 0, 0.3)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.16)',
} as const;

export const OPACITY = { disabled: 0.45, faded: 0.55 } as const;
