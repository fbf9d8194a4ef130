import type { ReactElement } from 'react';
import { useIsOffline } from '../../data/core/useConnection';
import { Banner } from '../ui/Banner';

const MESSAGES_BY_REASON: Record<string, string> = {
  offline: "Can't connect. Check your connection and try again.",
  'join-window-not-open': 'The room opens 10 minutes before the interview starts.',
  'join-window-closed': 'The time to join this interview has passed.',
  'interview-ended': 'This interview has ended or was cancelled.',
  'interview-not-found': 'This interview is no longer available.',
  'not-configured': 'Video interviews are unavailable right now. Please let the company know.',
};

export function JoinFailureBanner({ reason }: { reason: string | null }): ReactElement | null {
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Banner isAnnounced tone="warning" icon="cloud-offline-outline" message="You need a connection to join." />;
  }
  if (reason === null) return null;
  return <Banner tone="danger" message={MESSAGES_BY_REASON[reason] ?? "Couldn't join the room. Try again."} />;
}
