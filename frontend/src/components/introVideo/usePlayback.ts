import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

interface PlaybackRequest {
  startPositionSec: number;
  isRenewal: boolean;
}

type PlaybackState =
  | { status: 'idle' | 'loading' | 'failed' }
  | { status: 'playing'; uri: string; startPositionSec: number; requestedAt: number };

interface Playback {
  state: PlaybackState;
  startPlayback: () => void;
  handlePlayerError: (positionSec: number) => void;
}

// A renewed URL that fails before it has played this long did not fail because it expired.
const MIN_RENEWAL_INTERVAL_SEC = 1;

/** Players do not report the HTTP status, so any error first renews the URL and resumes at the same position. */
export function usePlayback(getUri: () => Promise<string>): Playback {
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const source = useMutation({ mutationFn: async (request: PlaybackRequest) => ({ ...request, uri: await getUri() }) });

  function getState(): PlaybackState {
    if (hasPlayerFailed || source.isError) return { status: 'failed' };
    if (source.isSuccess) return { status: 'playing', ...source.data, requestedAt: source.submittedAt };
    return { status: source.isPending ? 'loading' : 'idle' };
  }

  return {
    state: getState(),

    startPlayback() {
      source.mutate({ startPositionSec: 0, isRenewal: false });
      setHasPlayerFailed(false);
    },

    handlePlayerError(positionSec) {
      if (source.data?.isRenewal && Math.abs(positionSec - source.data.startPositionSec) < MIN_RENEWAL_INTERVAL_SEC) {
        setHasPlayerFailed(true);
      } else {
        source.mutate({ startPositionSec: positionSec, isRenewal: true });
      }
    },
  };
}
