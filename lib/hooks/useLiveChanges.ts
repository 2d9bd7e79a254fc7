import {
  hashKey,
  type QueryClient,
  type QueryKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { MOST_CHANGES } from '@/domain/page';
import { failureOf } from '@/lib/api/errors';
import type { Unwatch, Watcher } from '@/lib/api/reading';
import { keepWatching } from '@/lib/utils/keepWatching';

import { useIsOnScreen } from './useIsOnScreen';
import type { Paged } from './usePages';

/** A comment or a message. */
interface Changing {
  readonly id: string;
  readonly removed: boolean;
  readonly createdAt: number;
  readonly changedAt: number;
}

function newestOfEach<Row extends Changing>(rows: readonly Row[]): Row[] {
  const byId = new Map<string, Row>();
  for (const row of rows)
    if (row.changedAt >= (byId.get(row.id)?.changedAt ?? 0)) byId.set(row.id, row);
  return [...byId.values()];
}

/** What stands once all changes are made, oldest first. */
export function standing<Row extends Changing>(rows: readonly Row[]): Row[] {
  return newestOfEach(rows)
    .filter((row) => !row.removed)
    .sort((a, b) => a.createdAt - b.createdAt);
}

export function noteChanges(client: QueryClient, key: QueryKey, rows: readonly Changing[]): void {
  client.setQueryData<Changing[]>(key, (known = []) => newestOfEach([...known, ...rows]));
}

/**
 * Every row that was added, changed or removed since the first page was read. One listener serves
 * any number of pages, and is billed for the changes alone.
 */
export function useLiveChanges<Row extends Changing>(
  queryKey: QueryKey,
  { query, refresh }: Paged<Row>,
  watch: (since: number, watcher: Watcher<Row[]>) => Unwatch,
): readonly Row[] {
  const client = useQueryClient();
  const isReadable = query.data !== undefined && failureOf(query.error) !== 'denied';
  const listening = useIsOnScreen() && query.isFetchedAfterMount && isReadable;
  const firstPage = (query.data?.pages[0]?.rows ?? []) as readonly Row[];
  const since = Math.max(0, ...firstPage.map((row) => row.changedAt));

  const listen = useEffectEvent(() => {
    client.setQueryData<Row[]>(queryKey, (known) => known?.filter((row) => row.changedAt >= since));
    const watchSince = (watcher: Watcher<Row[]>): Unwatch => watch(since, watcher);
    return keepWatching(watchSince, (rows) => {
      const known = new Set(client.getQueryData<Row[]>(queryKey)?.map((row) => row.changedAt));
      const mayHaveGap =
        rows?.length === MOST_CHANGES && !rows.some((row) => known.has(row.changedAt));
      noteChanges(client, queryKey, rows ?? []);
      if (!rows || mayHaveGap) void refresh();
    });
  });
  const name = hashKey(queryKey);
  useEffect(() => (listening ? listen() : undefined), [listening, name, since]);

  return useQuery<Row[]>({ queryKey, queryFn: skipToken }).data ?? [];
}
