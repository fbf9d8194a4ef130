import type { ReactNode } from 'react';
import { OfflineError } from '../../data/core/connection';
import { ErrorState } from './ErrorState';
import { ScreenContent } from './ScreenContent';
import { Skeleton } from './Skeleton';

/** The part of a TanStack query result that decides what a screen shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  error?: Error | null;
  refetch: () => unknown;
}

type LoadedData<Queries extends readonly QueryState<unknown>[]> = {
  [Index in keyof Queries]: Exclude<Queries[Index]['data'], undefined>;
};

interface QueryStateViewProps<Queries extends readonly QueryState<unknown>[]> {
  queries: readonly [...Queries];
  /** Receives the data of each query, in order. */
  children: (...data: LoadedData<Queries>) => ReactNode;
  /** Such as "Couldn't load your applications". */
  errorTitle?: string;
}

/** Shows the content whenever every query has data, even stale data after a failed refresh. */
export function QueryStateView<Queries extends readonly QueryState<unknown>[]>({
  queries,
  children,
  errorTitle,
}: QueryStateViewProps<Queries>): ReactNode {
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  if (unloadedQueries.length === 0) return children(...(queries.map((query) => query.data) as LoadedData<Queries>));

  const failedQuery = unloadedQueries.find((query) => query.isError);
  if (!failedQuery)
    return (
      <ScreenContent>
        <Skeleton />
      </ScreenContent>
    );

  const isOffline = failedQuery.error instanceof OfflineError;
  return (
    <ScreenContent>
      <ErrorState
        kind={isOffline ? 'offline' : 'error'}
        title={isOffline ? undefined : errorTitle}
        onRetry={() => unloadedQueries.forEach((query) => query.refetch())}
      />
    </ScreenContent>
  );
}
