import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // Left on, the library polls a Google address from iOS. Failed requests tell the app the same.
  configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    watchMobileData: (listener) =>
      addEventListener(({ type, details }) =>
        listener(type === 'cellular' || details?.isConnectionExpensive === true),
      ),
  };
}
