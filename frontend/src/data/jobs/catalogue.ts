import { MINUTE_MS } from '@rolelight/domain';
import type { Catalogue } from '@rolelight/domain';
import { useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import type { CoreServices } from '../../services/core/types';
import { OfflineError } from '../core/connection';
import type { Connection } from '../core/connection';
import type { Account } from '../session/account';
import { createJobIndexServer } from './jobIndexServer';
import { readStoredJobIndex, storeJobIndex } from './jobIndexStorage';
import { getCatalogue, syncJobIndex } from './jobIndexSync';
import type { JobIndex, JobIndexServer } from './jobIndexSync';

const QUERY_KEY = ['jobIndex'];
const STALE_TIME_MS = MINUTE_MS;
const MAX_RETRY_COUNT = 2;

/** Rejects as soon as `connection` is offline, because a read on a stalled network can wait for minutes. */
function syncWhileOnline(connection: Connection, server: JobIndexServer, localIndex: JobIndex): Promise<JobIndex> {
  const offlineError = new OfflineError('loading the job index');
  if (connection.store.getState().isOffline) return Promise.reject(offlineError);
  return new Promise((resolve, reject) => {
    const unsubscribe = connection.store.subscribe(({ isOffline }) => {
      if (isOffline) reject(offlineError);
    });
    void syncJobIndex(server, localIndex).then(resolve, reject).finally(unsubscribe);
  });
}

/** Publishes the stored index as stale data, so that screens do not wait for the server. */
async function restoreJobIndex(services: CoreServices, queryClient: QueryClient): Promise<JobIndex> {
  const storedIndex = await readStoredJobIndex(services);
  if (storedIndex.length > 0) queryClient.setQueryData(QUERY_KEY, storedIndex, { updatedAt: 0 });
  return storedIndex;
}

async function loadJobIndex(services: CoreServices, { cache, connection }: Account): Promise<JobIndex> {
  const { queryClient } = cache;
  const localIndex = queryClient.getQueryData<JobIndex>(QUERY_KEY) ?? (await restoreJobIndex(services, queryClient));
  const server = createJobIndexServer(services.firebase.firestore, services.crashReporter);
  const index = await syncWhileOnline(connection, server, localIndex);
  void storeJobIndex(services, index, localIndex);
  return index;
}

/**
 * Every open job. It refreshes at launch, on return to the app, on reconnection and on pull-to-refresh.
 * A listener would instead download a whole shard to every phone for each job change.
 */
export function useCatalogue(): UseQueryResult<Catalogue> {
  const services = useServices();
  const account = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadJobIndex(services, account),
    select: getCatalogue,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
    // `syncJobIndex` keeps the identity of what did not change, so a deep comparison would only cost time.
    structuralSharing: false,
    // Restarting the connection rejects the reads that are in flight.
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !(error instanceof OfflineError),
    // Only the first mount causes a request, because list rows call this hook too.
    refetchOnMount: ({ state }) => state.dataUpdatedAt === 0 && state.errorUpdatedAt === 0,
    retryOnMount: false,
    refetchOnReconnect: 'always',
  });
}

export function useRefreshStaleCatalogue(): () => void {
  const { queryClient } = useAccount().cache;
  return useCallback(() => {
    void queryClient.refetchQueries({ queryKey: QUERY_KEY, stale: true }, { cancelRefetch: false });
  }, [queryClient]);
}
