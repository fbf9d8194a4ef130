import { applicationSchema, isApplicationActive } from '@rolelight/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { getAdminFirestore } from '../common/firebase';
import { parseDocument } from '../common/records';
import { syncAccessGrant } from './accessGrants';
import { closeInactiveApplication } from './closeInactiveApplication';
import { storeMatchScore } from './storeMatchScore';

const TRIGGER_OPTIONS = { document: 'applications/{applicationId}', retry: true };

export const scoreApplication = onDocumentCreated(TRIGGER_OPTIONS, async ({ data }) => {
  const application = data && parseDocument(data, applicationSchema);
  if (application) await storeMatchScore(getAdminFirestore(), application, Date.now());
});

export const reconcileApplication = onDocumentUpdated(TRIGGER_OPTIONS, async ({ data }) => {
  const before = data && parseDocument(data.before, applicationSchema);
  const after = data && parseDocument(data.after, applicationSchema);
  if (!before || !after || isApplicationActive(before) === isApplicationActive(after)) return;

  const firestore = getAdminFirestore();
  await syncAccessGrant(firestore, after.profileId, after.companyId);
  await closeInactiveApplication(firestore, after.id, Date.now());
});
