import type { IntroVideo } from '@rolelight/domain';
import { useResource } from '../core/useResource';
import { useProfile } from '../profile';
import { introVideosResource } from './videoRecords';

interface IntroVideoQuery {
  /** Undefined until loaded; null when the profile has no video. */
  data: IntroVideo | null | undefined;
  isError: boolean;
  refetch: () => void;
}

export function useIntroVideo(): IntroVideoQuery {
  const videoId = useProfile().data?.introVideoId;
  const { data: videos, isError, refetch } = useResource(introVideosResource);
  if (!videoId) return { data: null, isError, refetch };
  return { data: videos && (videos.find(({ id }) => id === videoId) ?? null), isError, refetch };
}
