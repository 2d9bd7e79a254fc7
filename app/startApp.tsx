import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApi } from '@/lib/api';
import { deviceLanguage } from '@/lib/i18n/device';
import { followLanguage } from '@/lib/services/language';
import { startRuntime } from '@/lib/services/runtime';
import type { Services } from '@/lib/services/Services';
import { reportError } from '@/lib/utils/reportError';
import { refreshQueriesOnReturn } from '@/providers/queryCache';

import { Root } from './Root';

/** Every entry calls this while its module loads, which is also all that a background wake runs. */
export function startApp(services: Services): void {
  preventAutoHideAsync().catch(reportError);
  const runtime = startRuntime(createApi(services.backend), services);
  followLanguage(runtime.account, deviceLanguage());
  refreshQueriesOnReturn(runtime.online);
  registerRootComponent(() => <Root services={services} runtime={runtime} />);
}
