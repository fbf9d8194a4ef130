import {
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  createJob,
  writeRecord,
} from '@rolelight/dev/src/fixtures';
import { getShardId } from '@rolelight/domain';
import { deleteDoc, doc, getDoc, getDocs, limit, query, serverTimestamp, setDoc } from 'firebase/firestore';
import {
  buildIntroVideoDocument,
  JOB_MARK_DOCUMENT,
  NOTE_DOCUMENT,
  SALARY_DOCUMENT,
  WITHDRAWAL_FIELDS,
} from '../support/clientDocuments';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

const NOBODY = [];
const OWNER = ['owner'];
const OWNER_AND_COMPANY = ['activeCompany', 'owner'];
const SIGNED_IN = [
  'otherCandidate',
  'unrelatedCompany',
  'withdrawnCompany',
  'rejectingCompany',
  'activeCompany',
  'owner',
];

const ACCESS_MATRIX = [
  { name: 'profiles', readers: OWNER_AND_COMPANY, writers: OWNER, deleters: NOBODY, listers: NOBODY },
  { name: 'salaries', readers: OWNER_AND_COMPANY, writers: OWNER, deleters: NOBODY, listers: NOBODY },
  { name: 'introVideos', readers: OWNER_AND_COMPANY, writers: OWNER, deleters: OWNER, listers: NOBODY },
  { name: 'accessGrants', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'deletionProbes', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'drafts', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'jobMarks', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'mediaDeletions', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'notes', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'settings', readers: OWNER, writers: OWNER, deleters: OWNER, listers: OWNER },
  { name: 'applications', readers: OWNER_AND_COMPANY, writers: OWNER, deleters: NOBODY, listers: NOBODY },
  { name: 'interviews', readers: OWNER_AND_COMPANY, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'slots', readers: OWNER, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'feedback', readers: OWNER, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'criterionScores', readers: OWNER, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'accountDeletions', readers: OWNER, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'jobs', readers: SIGNED_IN, writers: NOBODY, deleters: NOBODY, listers: SIGNED_IN },
  { name: 'companies', readers: SIGNED_IN, writers: NOBODY, deleters: NOBODY, listers: SIGNED_IN },
  { name: 'jobIndex', readers: SIGNED_IN, writers: NOBODY, deleters: NOBODY, listers: SIGNED_IN },
  { name: 'mediaUploads', readers: NOBODY, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
  { name: 'unknownCollection', readers: NOBODY, writers: NOBODY, deleters: NOBODY, listers: NOBODY },
];

async function connectCompanyWithStaleGrant(uid, status) {
  const { id, companyId } = await createApplication({ uid }, await createJob(), { status });
  await writeRecord(`profiles/${uid}/accessGrants`, { id: companyId, applicationId: id });
  return connectAs('recruiter', { companyId });
}

/** Returns, per collection, one document's path and a change that is valid for it. */
async function createTargets(uid, application) {
  const interview = await createInterview(application, { status: 'completed' });
  const feedback = await createFeedback(interview);
  await writeRecord('criterionScores', { id: feedback.id, feedbackId: feedback.id });
  await writeRecord('introVideos', { id: interview.id, ...buildIntroVideoDocument(uid, Date.now()) });
  await writeRecord(`profiles/${uid}/deletionProbes`, { id: 'probe' });
  return {
    profiles: [`profiles/${uid}`, { city: 'Leeds', updatedAt: serverTimestamp() }],
    salaries: [`salaries/${uid}`, SALARY_DOCUMENT],
    introVideos: [`introVideos/${interview.id}`, { status: 'failed' }],
    accessGrants: [`profiles/${uid}/accessGrants/${application.companyId}`, { applicationId: application.id }],
    deletionProbes: [`profiles/${uid}/deletionProbes/probe`, {}],
    drafts: [`profiles/${uid}/drafts/basics`, { valuesJson: '{}' }],
    jobMarks: [`profiles/${uid}/jobMarks/${application.jobId}`, JOB_MARK_DOCUMENT],
    mediaDeletions: [`profiles/${uid}/mediaDeletions/video`, { mediaPublicId: 'video.mp4' }],
    notes: [`profiles/${uid}/notes/${application.id}`, NOTE_DOCUMENT],
    settings: [`profiles/${uid}/settings/notifications`, { slotUpdates: false }],
    applications: [`applications/${application.id}`, WITHDRAWAL_FIELDS],
    interviews: [`interviews/${interview.id}`, { status: 'live' }],
    slots: [`slots/${interview.slotId}`, { status: 'declined' }],
    feedback: [`feedback/${feedback.id}`, { overallRating: 5 }],
    criterionScores: [`criterionScores/${feedback.id}`, { score: 5 }],
    accountDeletions: [`accountDeletions/${uid}`, { expiresAt: null }],
    jobs: [`jobs/${application.jobId}`, { title: 'Analyst' }],
    companies: [`companies/${application.companyId}`, { name: 'Fernhill' }],
    jobIndex: [`jobIndex/${getShardId(application.jobId)}`, { updatedAt: serverTimestamp() }],
    mediaUploads: [`mediaUploads/${uid}`, {}],
    unknownCollection: [`roles/${uid}`, { companyId: application.companyId }],
  };
}

async function createScenario() {
  const { uid } = await createCandidate({ salary: { expectedSalary: 85000, salaryCurrency: 'EUR' } });
  const application = await createApplication({ uid }, await createJob());
  // The owner is last, so that every other actor meets the unchanged document.
  const actors = {
    signedOut: connectAs(null),
    otherCandidate: connectAs('other'),
    unrelatedCompany: connectAs('recruiter', { companyId: 'unrelated' }),
    withdrawnCompany: await connectCompanyWithStaleGrant(uid, 'withdrawn'),
    rejectingCompany: await connectCompanyWithStaleGrant(uid, 'rejected'),
    activeCompany: connectAs('recruiter', { companyId: application.companyId }),
    owner: connectAs(uid),
  };
  return { uid, actors, targets: await createTargets(uid, application) };
}

async function listAllowedActors({ actors, targets }, collectionName, sendRequest) {
  const [path, fields] = targets[collectionName];
  const actorNames = [];
  for (const [actorName, firestore] of Object.entries(actors)) {
    if ((await getDecision(sendRequest(doc(firestore, path), fields))) === 'allowed') actorNames.push(actorName);
  }
  return actorNames;
}

const mergeFields = (reference, fields) => setDoc(reference, fields, { merge: true });

describe.each([
  ['readers', (reference) => getDoc(reference)],
  ['listers', (reference) => getDocs(query(reference.parent, limit(1)))],
  ['writers', mergeFields],
  ['deleters', (reference) => deleteDoc(reference)],
])('%s', (column, sendRequest) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario();
  });

  it.each(ACCESS_MATRIX)(`of $name are $${column}`, async (row) => {
    expect(await listAllowedActors(scenario, row.name, sendRequest)).toEqual(row[column]);
  });
});

describe('while the deletion marker exists', () => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario();
    await writeRecord('accountDeletions', { id: scenario.uid, expiresAt: null });
  });

  it.each(ACCESS_MATRIX)('nobody writes $name', async ({ name }) => {
    expect(await listAllowedActors(scenario, name, mergeFields)).toEqual([]);
  });

  it.each(ACCESS_MATRIX)('nobody deletes $name', async ({ name }) => {
    expect(await listAllowedActors(scenario, name, (reference) => deleteDoc(reference))).toEqual([]);
  });
});
