import { SECOND_MS } from '@rolelight/domain';
import type { Connection } from '../core/connection';
import { UploadError } from './draft';
import type { UploadFailure } from './draft';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

type Transfer<Result> = (recordProgress: () => void, signal: AbortSignal) => Promise<Result>;

/** Aborts `transfer` and rejects with UploadError when it stalls, the app goes offline or `signal` aborts. */
export function monitorTransfer<Result>(
  connectionStore: Connection['store'],
  signal: AbortSignal,
  transfer: Transfer<Result>,
): Promise<Result> {
  if (connectionStore.getState().isOffline) return Promise.reject(new UploadError('connection-lost'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = connectionStore.subscribe(({ isOffline }) => {
      if (isOffline) abortTransfer('connection-lost');
    });

    function stopMonitoring(): void {
      clearTimeout(stallTimer);
      unsubscribe();
    }

    function abortTransfer(failure: UploadFailure): void {
      stopMonitoring();
      controller.abort();
      reject(new UploadError(failure));
    }

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortTransfer('stalled'), STALL_TIMEOUT_MS);
    }

    signal.addEventListener('abort', () => abortTransfer('interrupted'));
    restartStallTimer();
    transfer(restartStallTimer, controller.signal).finally(stopMonitoring).then(resolve, reject);
  });
}
