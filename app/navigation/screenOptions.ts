import { Platform } from 'react-native';

import { STAGE } from '@/constants/colors';

export const RISES = { animation: 'slide_from_bottom' } as const;
/** No swipe takes it away. */
export const STAYS = { gestureEnabled: false } as const;
export const TAKES_OVER = { ...RISES, ...STAYS } as const;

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
