import type { ReactElement, ReactNode } from 'react';
import { useRefresh } from '../../data/core/useConnection';
import { RefreshControl } from '../ui/RefreshControl';
import { ScreenContent } from '../ui/ScreenContent';

/** Keeps pull-to-refresh available where a list has no rows. */
export function RefreshableContent({ children }: { children: ReactNode }): ReactElement {
  const { isRefreshing, onRefresh } = useRefresh();
  return (
    <ScreenContent refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}>
      {children}
    </ScreenContent>
  );
}
