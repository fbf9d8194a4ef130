import { mediaDeletionSchema, MINUTE_MS, SECOND_MS } from '@rolelight/domain';
import type { MediaDeletion } from '@rolelight/domain';
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { defineCollectionResource } from '../core/resource';
import type { Resource } from '../core/resource';
import { useIsOffline } from '../core/useConnection';
import { useResource } from '../core/useResource';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export const getMediaDeletionsPath = (uid: string): string => `profiles/${uid}/mediaDeletions`;

// Queued edits are not applied: a file must stay until the server has accepted the removal of its video.
const confirmedDeletionsResource: Resource<MediaDeletion[]> = {
  ...defineCollectionResource({ key: 'mediaDeletions', schema: mediaDeletionSchema, getPath: getMediaDeletionsPath }),
  editing: undefined,
};

/** Deletes the stored files of removed videos, whichever device removed them, and retries until each is gone. */
export function useMediaDeletions(): void {
  const { mediaStore } = useServices();
  const { uid, queue } = useAccount();
  const isOffline = useIsOffline();
  const { data: deletions = [] } = useResource(confirmedDeletionsResource);

  async function deleteFile({ id, mediaPublicId }: MediaDeletion): Promise<null> {
    await mediaStore.delete(mediaPublicId);
    const path = `${getMediaDeletionsPath(uid)}/${id}`;
    await queue.enqueue({ writes: [{ type: 'delete', path }], refusalNotice: null });
    return null;
  }

  // Unlike a mutation, a query runs once per key and stops retrying when it leaves this list.
  useQueries({
    queries: (isOffline ? [] : deletions).map((deletion) => ({
      queryKey: ['mediaDeletion', deletion.id],
      queryFn: () => deleteFile(deletion),
      retry: true,
      retryDelay: (failureCount: number) => Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      staleTime: 'static' as const,
      gcTime: 0,
    })),
  });
}
