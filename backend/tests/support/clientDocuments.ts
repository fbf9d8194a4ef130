// Valid documents as the app sends them.
import { BLANK_PROFILE_FIELDS } from '@rolelight/domain';
import { serverTimestamp } from 'firebase/firestore';

export function buildProfileDocument(uid) {
  return { ...BLANK_PROFILE_FIELDS, userId: uid, createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
}

export function buildApplicationDocument(uid, job) {
  return {
    jobId: job.id,
    profileId: uid,
    companyId: job.companyId,
    jobTitle: job.title,
    companyName: 'Kestrel Pay',
    status: 'interested',
    matchScore: 0,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
}

export function buildIntroVideoDocument(uid, createdAt = serverTimestamp()) {
  return { profileId: uid, mediaPublicId: '', url: '', durationSec: 60, status: 'uploading', createdAt };
}

export const SALARY_DOCUMENT = {
  currentSalary: null,
  expectedSalary: 85000,
  salaryCurrency: 'EUR',
  updatedAt: serverTimestamp(),
};
export const JOB_MARK_DOCUMENT = {
  kind: 'saved',
  jobTitle: 'Analyst',
  companyName: 'Kestrel Pay',
  updatedAt: serverTimestamp(),
};
export const NOTE_DOCUMENT = { text: 'Ask about on-call.', updatedAt: serverTimestamp() };
export const WITHDRAWAL_FIELDS = { status: 'withdrawn', updatedAt: serverTimestamp() };
