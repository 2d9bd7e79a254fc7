import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The screen is on top, and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
