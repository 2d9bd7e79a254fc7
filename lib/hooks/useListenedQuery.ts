import {
  hashKey,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { SECOND_MS } from '@/domain/time';
import type { Unwatch, Watcher } from '@/lib/api/reading';
import { keepWatching } from '@/lib/utils/keepWatching';

import { afterReadsToo } from './cachedPages';
import { useIsOnScreen } from './useIsOnScreen';

/** In place of a listener, where the rules allow none. */
const ASK_EVERY_MS = 5 * SECOND_MS;

/** A read, which fails in sight when offline, kept current by a listener while its screen shows. */
export function useListenedQuery<Value>(
  queryKey: QueryKey,
  read: () => Promise<Value>,
  watch: (watcher: Watcher<Value>) => Unwatch,
  mayWatch: (value: Value | undefined) => boolean = () => true,
): UseQueryResult<Value> {
  const client = useQueryClient();
  const onScreen = useIsOnScreen();
  const query = useQuery({
    queryKey,
    queryFn: read,
    refetchInterval: ({ state: { data } }) =>
      onScreen && data && !mayWatch(data) ? ASK_EVERY_MS : false,
  });
  const isGone = query.data === null;
  const listening = onScreen && mayWatch(query.data) && !(isGone && query.isFetchedAfterMount);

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
