import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useIsOffline, useRefresh } from '../../data/core/useConnection';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

/** A notification can open a record that the stored copy lacks, so it is missing only once the server has answered. */
export function MissingRecordState({ title }: { title: string }): ReactElement {
  const isOffline = useIsOffline();
  const isFetching = useIsFetching() > 0;
  const { onRefresh } = useRefresh();
  if (isOffline) return <ErrorState kind="offline" onRetry={onRefresh} />;
  return isFetching ? (
    <Skeleton />
  ) : (
    <ErrorState title={title} message="It may belong to another account." onRetry={onRefresh} />
  );
}
