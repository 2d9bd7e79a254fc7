import { useInfiniteQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { Cursor, Page } from '@/domain/page';
import { failureOf } from '@/lib/api/errors';

import { Failure } from './Failure';

interface Props<Row> {
  readonly title: string;
  readonly lead: string;
  readonly empty: string;
  readonly look?: 'stack' | 'card rows';
  read(after: Cursor | null): Promise<Page<Row>>;
  children(row: Row): ReactNode;
}

/** It changes only when asked to, so that no button moves under a moderator's pointer. */
export function PagedList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { title, lead, empty, look = 'stack', read, children } = props;
  const list = useInfiniteQuery({
    queryKey: [title],
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ next }) => next,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const isShutOut = failureOf(list.error) === 'not_moderator';
  const rows = isShutOut ? [] : (list.data?.pages.flatMap((page) => page.rows) ?? []);

  return (
    <main className="stack">
      <title>{`${title} · Voltflock`}</title>
      <header className="spread">
        <div>
          <h1>{title}</h1>
          <p className="second">{lead}</p>
        </div>
        <button disabled={list.isFetching} onClick={() => list.refetch()}>
          Refresh
        </button>
      </header>
      <Failure error={list.error} />
      {list.isPending && <div role="status" aria-label="Loading" className="card skeleton" />}
      {list.isSuccess && rows.length === 0 && <p className="card empty">{empty}</p>}
      {rows.length > 0 && (
        <div className={look}>
          {rows.map((row) => (
            <Fragment key={row.id}>{children(row)}</Fragment>
          ))}
        </div>
      )}
      {list.hasNextPage && !isShutOut && (
        <button disabled={list.isFetching} onClick={() => list.fetchNextPage()}>
          Show more
        </button>
      )}
    </main>
  );
}
