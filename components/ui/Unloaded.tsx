import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Props {
  readonly query: Pick<UseQueryResult, 'isError' | 'isFetching' | 'isPaused'> & {
    refetch(): unknown;
  };
  readonly failedTitle: string;
  readonly rows: number;
}

/** Stands in for data that is loading, has failed, or is waiting for a connection. */
export function Unloaded({ query, failedTitle, rows }: Props): ReactElement {
  const stuck = query.isPaused || (query.isError && !query.isFetching);
  return stuck ? (
    <ErrorState title={failedTitle} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton rows={rows} />
  );
}
