import { createApplication, createJob, writeRecord } from '@rolelight/dev/src/fixtures';
import { doc, getDoc, setDoc, Timestamp, updateDoc, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildApplicationDocument, WITHDRAWAL_FIELDS } from '../support/clientDocuments';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

let job;
let uid;
beforeAll(async () => {
  job = await createJob();
});
beforeEach(() => {
  uid = randomUUID();
});

function applyToJob(targetJob, fields = {}) {
  const firestore = connectAs(uid);
  const applicationId = `${uid}_${targetJob.id}`;
  const batch = writeBatch(firestore)
    .set(doc(firestore, 'applications', applicationId), { ...buildApplicationDocument(uid, targetJob), ...fields })
    .set(doc(firestore, `profiles/${uid}/accessGrants`, targetJob.companyId), { applicationId });
  return getDecision(batch.commit());
}

async function updateApplication(status, fields) {
  const { id } = await createApplication({ uid }, job, { status });
  return getDecision(updateDoc(doc(connectAs(uid), 'applications', id), fields));
}

function readSalaryAsCompany(companyId) {
  return getDecision(getDoc(doc(connectAs('recruiter', { companyId }), 'salaries', uid)));
}

describe('applying', () => {
  it('allows an open job', async () => {
    expect(await applyToJob(job)).toBe('allowed');
  });

  it('denies a closed job', async () => {
    expect(await applyToJob(await createJob({ status: 'closed' }))).toBe('denied');
  });

  it('denies a missing job', async () => {
    expect(await applyToJob({ ...job, id: 'missing' })).toBe('denied');
  });

  it.each([
    { status: 'shortlisted' },
    { companyId: 'other' },
    { profileId: 'other' },
    { matchScore: 101 },
    { jobTitle: null },
    { createdAt: Timestamp.fromMillis(0) },
    { role: 'company' },
  ])('denies %j', async (fields) => {
    expect(await applyToJob(job, fields)).toBe('denied');
  });

  it.each(['interested', 'withdrawn', 'rejected'])(
    'denies a second application while the first is %s',
    async (status) => {
      await createApplication({ uid }, job, { status });

      expect(await applyToJob(job)).toBe('denied');
    },
  );

  it('denies an id that does not name the job', async () => {
    const reference = doc(connectAs(uid), 'applications', `${uid}_duplicate`);

    expect(await getDecision(setDoc(reference, buildApplicationDocument(uid, job)))).toBe('denied');
  });

  it('denies applying for another candidate', async () => {
    const reference = doc(connectAs('other'), 'applications', `${uid}_${job.id}`);

    expect(await getDecision(setDoc(reference, buildApplicationDocument(uid, job)))).toBe('denied');
  });

  it('denies a deleted account', async () => {
    await writeRecord('accountDeletions', { id: uid, expiresAt: null });
    const reference = doc(connectAs(uid), 'applications', `${uid}_${job.id}`);

    expect(await getDecision(setDoc(reference, buildApplicationDocument(uid, job)))).toBe('denied');
  });
});

describe('withdrawing', () => {
  it.each([
    ['interested', 'allowed'],
    ['shortlisted', 'allowed'],
    ['interview_scheduled', 'denied'],
    ['interviewed', 'denied'],
    ['offered', 'denied'],
    ['rejected', 'denied'],
    ['withdrawn', 'denied'],
  ])('from %s is %s', async (status, expected) => {
    expect(await updateApplication(status, WITHDRAWAL_FIELDS)).toBe(expected);
  });

  it.each([{ status: 'shortlisted' }, { status: 'offered' }, { matchScore: 100 }, { companyId: 'other' }])(
    'cannot set %j',
    async (fields) => {
      expect(await updateApplication('interested', { ...WITHDRAWAL_FIELDS, ...fields })).toBe('denied');
    },
  );
});

describe('a missing application', () => {
  it('can be read back by its owner', async () => {
    expect(await getDecision(getDoc(doc(connectAs(uid), 'applications', `${uid}_${job.id}`)))).toBe('allowed');
  });

  it('is denied to others like an existing one', async () => {
    expect(await getDecision(getDoc(doc(connectAs('other'), 'applications', `${uid}_${job.id}`)))).toBe('denied');
  });
});

describe('an access grant', () => {
  it('written with an application gives its company access', async () => {
    await applyToJob(job);

    expect(await readSalaryAsCompany(job.companyId)).toBe('allowed');
  });

  it("gives no access through another company's application", async () => {
    const { id } = await createApplication({ uid }, job);
    await writeRecord(`profiles/${uid}/accessGrants`, { id: 'unrelated', applicationId: id });

    expect(await readSalaryAsCompany('unrelated')).toBe('denied');
  });
});
