import { introVideoSchema, profileSchema } from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../common/records';

const videoPointerSchema = profileSchema.pick({ introVideoId: true });

/** Returns the key of the video that the profile shows, or null when it shows none. */
export async function getPublishedMediaId(firestore: Firestore, uid: string): Promise<string | null> {
  const profile = parseDocument(await firestore.collection('profiles').doc(uid).get(), videoPointerSchema);
  if (!profile?.introVideoId) return null;
  const video = await firestore.collection('introVideos').doc(profile.introVideoId).get();
  return parseDocument(video, introVideoSchema)?.mediaPublicId ?? null;
}
