import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { STAGE } from '@/constants/colors';

type Name = keyof ReactNavigation.RootParamList;

const RISING: readonly Name[] = ['CurrentRide', 'Camera', 'Call', 'Paywall'];

/** Where the phone reduces motion, every screen fades in. */
export function optionsFor(name: Name, still: boolean): NativeStackNavigationOptions {
  const usual = RISING.includes(name) ? 'slide_from_bottom' : 'default';
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back, which would take the drags of maps and carousels.
    fullScreenGestureEnabled: false,
    animation: still ? 'fade' : usual,
  };
}

/** No swipe takes it away. */
export const STAYS = { gestureEnabled: false } as const;

/** What lies behind shows through as the picture is dragged away. */
const SEE_THROUGH = {
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export const FADES_IN = {
  animation: 'fade',
  gestureEnabled: false,
  // On iOS a modal, and every screen opened over it, would cover the app's sheets and dialogs.
  ...(Platform.OS === 'ios' ? { contentStyle: { backgroundColor: STAGE.ground } } : SEE_THROUGH),
} as const;
