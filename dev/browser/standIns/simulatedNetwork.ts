import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';

import type { PhoneStore } from '../simulator/phoneStore';

/** Online while both the browser and the panel's switch say so. */
export function simulatedNetwork(phone: PhoneStore): NetworkMonitor {
  return {
    watchMobileData(listener) {
      listener(phone.getState().mobileData);
      return phone.subscribe(({ mobileData }, before) => {
        if (mobileData !== before.mobileData) listener(mobileData);
      });
    },
    watch(listener) {
      let reported: boolean | undefined;
      const report = (): void => {
        const online = navigator.onLine && !phone.getState().offline;
        if (online === reported) return;
        reported = online;
        listener(online);
      };
      const unsubscribe = phone.subscribe(report);
      window.addEventListener('online', report);
      window.addEventListener('offline', report);
      report();
      return () => {
        unsubscribe();
        window.removeEventListener('online', report);
        window.removeEventListener('offline', report);
      };
    },
  };
}
