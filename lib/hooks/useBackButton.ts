import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back runs `onBack` instead of leaving the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, onBack]);
}
