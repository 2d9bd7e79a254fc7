import {
  hashKey,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Unwatch, Watcher } from '@/lib/api/reading';
import { keepWatching } from '@/lib/utils/keepWatching';

import { useIsOnScreen } from './useIsOnScreen';
import { afterReadsToo } from './usePages';

/** A read, which fails in sight when offline, kept current by a listener while its screen shows. */
export function useListenedQuery<Value>(
  queryKey: QueryKey,
  read: () => Promise<Value>,
  watch: (watcher: Watcher<Value>) => Unwatch,
): UseQueryResult<Value> {
  const client = useQueryClient();
  const query = useQuery({ queryKey, queryFn: read });
  const isGone = query.data === null;
  const listening = useIsOnScreen() && !(isGone && query.isFetchedAfterMount);

  const listen = useEffectEvent(() =>
    keepWatching<Value>(watch, (value) => {
      // Only a read can tell what has gone from a listener that failed.
      if (value === null) void query.refetch();
      else afterReadsToo(client, queryKey, () => client.setQueryData(queryKey, value));
    }),
  );
  const name = hashKey(queryKey);
  useEffect(() => (listening ? listen() : undefined), [listening, name]);
  return query;
}
