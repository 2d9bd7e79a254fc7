import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { mayPass } from '@/lib/api/errors';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';
import { cacheKeyOf, readSignedIn } from '@/lib/services/storage/riderStorage';
import type { OnlineStore } from '@/lib/stores/online';

export const CACHE_LIFE_MS = 21 * DAY_MS;
/** Android gives the app 6 MB in all, and unsent rides need it more. */
const MOST_CACHED_CHARS = 600_000;

/** Makes stale queries refresh when the connection or the rider comes back. */
export function refreshQueriesOnReturn(online: OnlineStore): void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(online.getState());
    return online.subscribe(setOnline);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * MINUTE_MS,
        gcTime: CACHE_LIFE_MS,
        retry: (failures, error) => failures < 2 && mayPass(error),
      },
      // What can wait for a connection goes through the outbox. The rest should fail in sight.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps as many queries as fit, the rider's own first and then the newest. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = MOST_CACHED_CHARS;
  const queries = [...client.clientState.queries]
    .sort(
      (a, b) =>
        Number(b.meta?.own === true) - Number(a.meta?.own === true) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersister(phone: KeyValueStore, riderId: string): Persister {
  return createAsyncStoragePersister({
    key: cacheKeyOf(riderId),
    serialize: serializeWithinBudget,
    storage: {
      getItem: (key) => phone.getItem(key),
      async setItem(key, value) {
        // Writes are throttled, so one may come after signing out has erased the cache.
        if ((await readSignedIn(phone)) === riderId) await phone.setItem(key, value);
      },
      removeItem: (key) => phone.multiRemove([key]),
    },
  });
}
