import { applicationSchema, isApplicationActive } from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments } from '../common/records';

async function listActiveApplicationIds(firestore: Firestore, profileId: string, companyId: string): Promise<string[]> {
  const applications = await firestore
    .collection('applications')
    .where('profileId', '==', profileId)
    .where('companyId', '==', companyId)
    .get();
  return parseDocuments(applications, applicationSchema)
    .filter(isApplicationActive)
    .map(({ id }) => id);
}

export async function hasActiveApplication(
  firestore: Firestore,
  profileId: string,
  companyId: string,
): Promise<boolean> {
  return (await listActiveApplicationIds(firestore, profileId, companyId)).length > 0;
}

/** Points the company's grant at an active application, or deletes it when there is none. */
export function syncAccessGrant(firestore: Firestore, profileId: string, companyId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    // Applying also writes the grant, so this lock keeps a new application from being missed.
    const grant = await transaction.get(firestore.doc(`profiles/${profileId}/accessGrants/${companyId}`));
    const [applicationId] = await listActiveApplicationIds(firestore, profileId, companyId);
    if (applicationId) {
      transaction.set(grant.ref, { applicationId });
    } else {
      transaction.delete(grant.ref);
    }
  });
}
