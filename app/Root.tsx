import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashGuard } from '@/components/layout/CrashGuard';
import { InLanguage } from '@/components/layout/InLanguage';
import { DialogHost } from '@/components/ui/Dialog';
import { Toasts } from '@/components/ui/Toasts';
import { FONTS } from '@/constants/typography';
import type { Runtime } from '@/lib/services/runtime';
import type { Services } from '@/lib/services/Services';
import { RuntimeContext, ServicesContext } from '@/providers/contexts';

import { AccountGate } from './navigation/AccountGate';

interface Props {
  readonly services: Services;
  readonly runtime: Runtime;
}

export function Root({ services, runtime }: Props): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const account = useStore(runtime.account);
  const ready = (fontsLoaded || fontError !== null) && account.phase !== 'starting';

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <InLanguage>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar style="auto" />
              <DialogHost>
                <CrashGuard>
                  <AccountGate account={account} />
                </CrashGuard>
              </DialogHost>
              <Toasts />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </InLanguage>
      </RuntimeContext>
    </ServicesContext>
  );
}
