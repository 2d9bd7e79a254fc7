import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';

export type OnlineStore = StoreApi<boolean>;

export function createOnlineStore(network: NetworkMonitor): OnlineStore {
  const online = createStore<boolean>(() => true);
  network.watch((isOnline) => online.setState(isOnline));
  return online;
}
