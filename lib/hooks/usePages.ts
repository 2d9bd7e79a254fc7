import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Cursor, Page } from '@/domain/page';
import { firstPageOf } from '@/providers/queryCache';

import type { Pages } from './cachedPages';

export interface Paged<Row> {
  readonly query: UseInfiniteQueryResult<Pages<unknown>>;
  readonly rows: readonly Row[];
  /** Starts again from the first page. Resolves with whether that worked. */
  refresh(): Promise<boolean>;
}

interface Options {
  readonly staleTime?: number;
  readonly enabled?: boolean;
  readonly refetchOnWindowFocus?: false;
  readonly refetchOnReconnect?: false;
  /** The rider's own data, which is the last to leave a full cache and is read again at launch. */
  readonly own?: boolean;
}

export function usePages<Row>(
  queryKey: QueryKey,
  read: (after: Cursor | null, reading: { readonly signal: AbortSignal }) => Promise<Page<Row>>,
  { own = false, ...options }: Options = {},
): Paged<Row> {
  const client = useQueryClient();
  // A refresh that nobody asked for must not move a list that is being read.
  const isAtStart = ({ state }: { state: { data?: Pages<Row> } }) =>
    (state.data?.pages.length ?? 0) <= 1;
  const query = useInfiniteQuery({
    queryKey,
    queryFn: (reading) => read(reading.pageParam, reading),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    refetchOnWindowFocus: isAtStart,
    refetchOnReconnect: isAtStart,
    meta: { own },
    ...options,
  });
  return {
    query,
    rows: query.data?.pages.flatMap((page) => page.rows) ?? [],
    async refresh() {
      client.setQueryData(queryKey, firstPageOf);
      return (await query.refetch()).isSuccess;
    },
  };
}
