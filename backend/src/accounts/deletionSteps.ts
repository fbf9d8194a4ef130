import { DELETION_MARKER_TTL_MS, splitIntoChunks } from '@rolelight/domain';
import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteAccountMedia } from '../media/deleteAccountMedia';
import { ignoreErrorCode } from '../common/ignoreErrorCode';
import { queryByValues } from '../common/queryByValues';
import { anonymizeInterviews } from './anonymizeInterviews';

const DELETE_BATCH_SIZE = 400;
// A call repeated after a lost response finds the Auth user already deleted.
const USER_NOT_FOUND_CODE = 'auth/user-not-found';

export interface DeletionContext {
  firestore: Firestore;
  auth: Auth;
  uid: string;
  now: number;
}

async function deleteDocuments(firestore: Firestore, snapshots: QueryDocumentSnapshot[]): Promise<void> {
  for (const chunk of splitIntoChunks(snapshots, DELETE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { ref } of chunk) batch.delete(ref);
    await batch.commit();
  }
}

async function writeDeletionMarker({ firestore, uid }: DeletionContext): Promise<void> {
  await firestore.collection('accountDeletions').doc(uid).set({ expiresAt: null });
}

// Slots go first, because a retry finds them only through their applications.
async function deleteApplications({ firestore, uid }: DeletionContext): Promise<void> {
  const applications = await firestore.collection('applications').where('profileId', '==', uid).select().get();
  const applicationIds = applications.docs.map(({ id }) => id);
  const slots = await queryByValues(firestore.collection('slots').select(), 'applicationId', applicationIds);
  await deleteDocuments(firestore, slots);
  await deleteDocuments(firestore, applications.docs);
}

async function anonymizeRetainedRecords({ firestore, auth, uid, now }: DeletionContext): Promise<void> {
  const profile = await firestore.collection('profiles').doc(uid).get();
  const user = await ignoreErrorCode(auth.getUser(uid), USER_NOT_FOUND_CODE);
  // Not parsed with profileSchema: one malformed skill must not prevent the redaction.
  const personalData = {
    fullName: profile.get('fullName') ?? '',
    phone: profile.get('phone') ?? '',
    emails: [profile.get('email') ?? '', user?.email ?? ''],
  };
  await anonymizeInterviews(firestore, uid, personalData, now);
}

async function deleteProfile({ firestore, uid }: DeletionContext): Promise<void> {
  await firestore.collection('salaries').doc(uid).delete();
  await firestore.recursiveDelete(firestore.collection('profiles').doc(uid));
}

async function deleteIntroVideos({ firestore, uid }: DeletionContext): Promise<void> {
  await deleteAccountMedia(uid);
  const videos = await firestore.collection('introVideos').where('profileId', '==', uid).select().get();
  await deleteDocuments(firestore, videos.docs);
}

async function scheduleMarkerExpiry({ firestore, uid, now }: DeletionContext): Promise<void> {
  const expiresAt = Timestamp.fromMillis(now + DELETION_MARKER_TTL_MS);
  await firestore.collection('accountDeletions').doc(uid).set({ expiresAt });
}

async function deleteAuthUser({ auth, uid }: DeletionContext): Promise<void> {
  await ignoreErrorCode(auth.deleteUser(uid), USER_NOT_FOUND_CODE);
}

/**
 * Each step is idempotent. Without applications no interview can be created during the anonymization,
 * which needs the profile. The Auth user goes last, so that a failed deletion can be signed in to and repeated.
 */
export const DELETION_STEPS: readonly ((context: DeletionContext) => Promise<void>)[] = [
  writeDeletionMarker,
  deleteApplications,
  anonymizeRetainedRecords,
  deleteProfile,
  deleteIntroVideos,
  scheduleMarkerExpiry,
  deleteAuthUser,
];
