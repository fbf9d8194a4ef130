import { getMediaOwnerId, type MediaRequest } from '@rolelight/domain';
import { hasActiveApplication } from '../applications/accessGrants';
import type { CallableContext } from '../common/callable';
import { getPublishedMediaId } from './publishedVideo';

/** A candidate has full access to their own prefix. A company can play the published video of its applicants. */
export async function canAccessMedia(
  { firestore, caller }: CallableContext,
  { operation, mediaPublicId }: MediaRequest,
): Promise<boolean> {
  const ownerId = getMediaOwnerId(mediaPublicId);
  if (caller.companyId === null) return caller.uid === ownerId;
  return (
    operation === 'play' &&
    (await hasActiveApplication(firestore, ownerId, caller.companyId)) &&
    (await getPublishedMediaId(firestore, ownerId)) === mediaPublicId
  );
}
