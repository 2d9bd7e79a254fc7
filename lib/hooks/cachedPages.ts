import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import type { Page } from '@/domain/page';
import { firstPageOf } from '@/providers/queryCache';

export type Pages<Row> = InfiniteData<Page<Row>>;

/** The copy of a row that any cached list under a key holds. */
export function findRow<Row extends { readonly id: string }>(
  client: QueryClient,
  queryKey: QueryKey,
  id: string,
): Row | undefined {
  return client
    .getQueriesData<Pages<Row>>({ queryKey })
    .flatMap(([, loaded]) => loaded?.pages.flatMap((page) => page.rows) ?? [])
    .find((row) => row.id === id);
}

/** React Query would read every loaded page again, and each row is a billed read. */
export function restartPages(client: QueryClient, queryKey: QueryKey): Promise<void> {
  client.setQueriesData({ queryKey }, firstPageOf);
  return client.invalidateQueries({ queryKey });
}

/** Changes the rows of every cached list under a key. */
export function rewritePages<Row>(
  client: QueryClient,
  queryKey: QueryKey,
  rewrite: (rows: readonly Row[], pageIndex: number) => readonly Row[],
): void {
  for (const { queryKey: key, state } of client.getQueryCache().findAll({ queryKey })) {
    const loaded = state.data as Pages<Row> | undefined;
    if (!loaded) continue;
    const pages = loaded.pages.map((page, index) => {
      const rows = rewrite(page.rows, index);
      return shallow(rows, page.rows) ? page : { ...page, rows };
    });
    // Setting the same rows again would wipe out an error that the list is showing.
    if (shallow(pages, loaded.pages)) continue;
    client.setQueryData(
      key,
      { ...loaded, pages },
      { updatedAt: state.isInvalidated ? 1 : state.dataUpdatedAt },
    );
  }
}

/** Puts a row at the top of the lists under a key, or with null takes it out. */
export function placeRow<Row extends { readonly id: string }>(
  client: QueryClient,
  queryKey: QueryKey,
  id: string,
  row: Row | null,
): void {
  afterReadsToo(client, queryKey, () =>
    rewritePages<Row>(client, queryKey, (rows, pageIndex) => [
      ...(row && pageIndex === 0 ? [row] : []),
      ...rows.filter((other) => other.id !== id),
    ]),
  );
}

/** Changes the cache now, and again as each read under way lands, since its answer may be older. */
export function afterReadsToo(client: QueryClient, queryKey: QueryKey, change: () => void): void {
  change();
  const cache = client.getQueryCache();
  const reading = new Set(cache.findAll({ queryKey, fetchStatus: 'fetching' }));
  if (reading.size === 0) return;
  const stop = cache.subscribe(({ query, type }) => {
    const hasLanded = type === 'removed' || query.state.fetchStatus === 'idle';
    if (!hasLanded || !reading.delete(query)) return;
    if (reading.size === 0) stop();
    change();
  });
}
