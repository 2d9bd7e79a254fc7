import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '@/lib/utils/reportError';

import type { RiderStorage } from './riderStorage';

/** A store that this phone remembers and the server never sees. */
export async function openKeptStore<State extends object>(
  storage: RiderStorage,
  name: string,
  initial: State,
): Promise<StoreApi<State>> {
  const kept = await storage.read<State>(name);
  const store = createStore<State>(() => ({ ...initial, ...kept }));
  store.subscribe((state) => void storage.write(name, state).catch(reportError));
  return store;
}
