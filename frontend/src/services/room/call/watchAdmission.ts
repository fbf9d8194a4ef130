import { SECOND_MS, type RoomParticipant, type RoomToken } from '@rolelight/domain';
import type { RoomChannel } from './RoomChannel';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = SECOND_MS;

interface AdmissionListener {
  onParticipants(participants: RoomParticipant[]): void;
  onOffline(): void;
  onAccessEnded(reason: 'replaced' | 'closed'): void;
}

/**
 * Delivers the participants for as long as `token` is admitted. A listener that starts during a concurrent admission
 * can miss its own record, so access counts as ended only when new listeners confirm it.
 */
export function watchAdmission(
  channel: Pick<RoomChannel, 'subscribeToParticipants'>,
  token: RoomToken,
  listener: AdmissionListener,
): () => void {
  let failedAttemptCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe();

  function subscribe(): () => void {
    return channel.subscribeToParticipants({
      onParticipants: handleParticipants,
      onOffline: listener.onOffline,
      onAccessDenied: () => handleFailedAttempt('closed'),
    });
  }

  function handleParticipants(participants: RoomParticipant[]): void {
    const localRecord = participants.find(({ id }) => id === token.uid);
    if (localRecord?.sessionId !== token.sessionId) return handleFailedAttempt(localRecord ? 'replaced' : 'closed');
    failedAttemptCount = 0;
    listener.onParticipants(participants);
  }

  function handleFailedAttempt(reason: 'replaced' | 'closed'): void {
    unsubscribe();
    failedAttemptCount += 1;
    if (failedAttemptCount === MAX_ATTEMPT_COUNT) return listener.onAccessEnded(reason);
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe();
    }, RETRY_DELAY_MS);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
