import { onDocumentWritten } from 'firebase-functions/firestore';
import { getAdminFirestore } from '../common/firebase';
import { syncIndexEntries } from './syncIndexEntries';

// Events can arrive late or twice, so only their document id is used.
export const indexJob = onDocumentWritten({ document: 'jobs/{jobId}', retry: true }, ({ params }) =>
  syncIndexEntries(getAdminFirestore(), 'jobs', [params.jobId]),
);

export const indexCompany = onDocumentWritten({ document: 'companies/{companyId}', retry: true }, ({ params }) =>
  syncIndexEntries(getAdminFirestore(), 'companies', [params.companyId]),
);
