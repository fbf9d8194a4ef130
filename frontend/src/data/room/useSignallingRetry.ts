import { SECOND_MS } from '@rolelight/domain';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useIsOffline } from '../core/useConnection';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** After an outage that the system did not report, Firestore's backoff can outlast the reconnection timeout. */
export function useSignallingRetry(isReconnecting: boolean): void {
  const { connection } = useAccount();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isReconnecting || !isOffline) return undefined;
    const timer = setInterval(() => void connection.restart(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connection, isOffline, isReconnecting]);
}
