import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { guardScreen } from '@/components/layout/CrashGuard';
import { useDirection } from '@/lib/hooks/useLanguage';
import { useColors, useScheme } from '@/lib/hooks/useTheme';

import { optionsFor } from './screenOptions';

export type Screens = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};
export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<Screens, Name>;

const { Navigator, Screen } = createNativeStackNavigator<Screens>();
export { Screen };

/** One of the app's three journeys: signing in, onboarding and riding. The first screen opens. */
export function Stack({ children }: { readonly children: ReactNode }): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().page } };
  const direction = useDirection();
  const still = useReducedMotion();
  return (
    <NavigationContainer direction={direction} theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Navigator
          screenOptions={({ route }) => optionsFor(route.name, still)}
          screenLayout={guardScreen}
        >
          {children}
        </Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
