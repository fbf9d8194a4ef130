import {
  buildMatchCandidate,
  calculateMatchScore,
  jobSchema,
  profileSchema,
  type Application,
} from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../common/records';

/** Overwrites the client's `matchScore`, with 0 when the profile or the job is missing or malformed. */
export async function storeMatchScore(firestore: Firestore, application: Application, now: number): Promise<void> {
  const [profileSnapshot, jobSnapshot] = await Promise.all([
    firestore.collection('profiles').doc(application.profileId).get(),
    firestore.collection('jobs').doc(application.jobId).get(),
  ]);
  const profile = parseDocument(profileSnapshot, profileSchema);
  const job = parseDocument(jobSnapshot, jobSchema);
  const matchScore = profile && job ? calculateMatchScore(buildMatchCandidate(profile, now), job).totalScore : 0;
  if (matchScore === application.matchScore) return;

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('applications').doc(application.id));
    // Account deletion may have removed the application. `updatedAt` records status changes only.
    if (snapshot.exists) transaction.update(snapshot.ref, { matchScore });
  });
}
