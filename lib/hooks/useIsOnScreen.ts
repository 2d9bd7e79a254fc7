import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInFront(): boolean {
  return useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
}

/** The screen is on top, and the app is in front. */
export function useIsOnScreen(): boolean {
  const inFront = useIsInFront();
  return useIsFocused() && inFront;
}
