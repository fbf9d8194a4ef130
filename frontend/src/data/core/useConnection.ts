import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';

export function useIsOffline(): boolean {
  return useStore(useAccount().connection.store, (state) => state.isOffline);
}

export function useLastSyncTime(): number | null {
  return useStore(useAccount().connection.store, (state) => state.lastSyncedAt);
}

/** Pull-to-refresh: reconnects, and ends when the server has confirmed every resource in use. */
export function useRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { connection, cache } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setIsRefreshing(true);
    await connection.restart();
    await cache.queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }, [cache, connection]);
  return { isRefreshing, onRefresh };
}
