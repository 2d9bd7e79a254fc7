import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False inside a part of a screen that stays mounted while another takes its place. */
export const ShownContext = createContext(true);

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInFront(): boolean {
  return useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
}

/** The screen is on top, this part of it is shown, and the app is in front. */
export function useIsOnScreen(): boolean {
  const inFront = useIsInFront();
  const shown = use(ShownContext);
  return useIsFocused() && shown && inFront;
}
