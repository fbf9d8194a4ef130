import { useLayoutEffect, type ReactElement } from 'react';
import { useIsOffline, useRefresh } from '../../data/core/useConnection';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

/** A notification can open a record that has not reached the stored copy, so this refreshes before it reports. */
export function MissingRecordState({ title }: { title: string }): ReactElement {
  const isOffline = useIsOffline();
  const { isRefreshing, onRefresh } = useRefresh();

  useLayoutEffect(() => {
    onRefresh();
  }, [onRefresh]);

  if (isOffline) return <ErrorState kind="offline" onRetry={onRefresh} />;
  if (isRefreshing) return <Skeleton />;
  return (
    <ErrorState
      title={title}
      message="The link may be out of date, or belong to another account."
      onRetry={onRefresh}
    />
  );
}
