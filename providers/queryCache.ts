import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type InfiniteData, onlineManager, QueryClient } from '@tanstack/react-query';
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

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Undefined, which leaves a cache as it is, unless the data has more than one page. */
export function firstPageOf(data: unknown): InfiniteData<unknown> | undefined {
  if (!isPaged(data) || data.pages.length <= 1) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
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
  // A list opens at its top, so its later pages would only be read again for nothing.
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
    client.setQueryData(query.queryKey, firstPageOf, { updatedAt: query.state.dataUpdatedAt });
  });
  return client;
}

/** Keeps as many queries as fit, the rider's own first and then the newest, and a page of each list. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = MOST_CACHED_CHARS;
  const queries = client.clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPageOf(state.data) ?? state.data },
    }))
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
