import { applicationSchema, isApplicationActive } from '@rolelight/domain';
import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';
import { parseDocuments } from '../shared/records';

function queryApplications(firestore: Firestore, profileId: string, companyId: string): Query {
  return firestore.collection('applications').where('profileId', '==', profileId).where('companyId', '==', companyId);
}

function getActiveApplicationIds(applications: QuerySnapshot): string[] {
  return parseDocuments(applications, applicationSchema)
    .filter(isApplicationActive)
    .map(({ id }) => id);
}

export async function hasActiveApplication(
  firestore: Firestore,
  profileId: string,
  companyId: string,
): Promise<boolean> {
  return getActiveApplicationIds(await queryApplications(firestore, profileId, companyId).get()).length > 0;
}

/** Points the company's grant at an active application, or deletes it when there is none. */
export function syncAccessGrant(firestore: Firestore, profileId: string, companyId: string): Promise<void> {
  const grantReference = firestore.doc(`profiles/${profileId}/accessGrants/${companyId}`);
  return firestore.runTransaction(async (transaction) => {
    const applications = await transaction.get(queryApplications(firestore, profileId, companyId));
    const [applicationId] = getActiveApplicationIds(applications);
    if (applicationId) {
      transaction.set(grantReference, { applicationId });
    } else {
      transaction.delete(grantReference);
    }
  });
}
