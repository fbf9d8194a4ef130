import { createCandidate, writeRecord } from '@rolelight/dev/src/fixtures';
import { PROFILE_LIMITS, SETUP_STEPS } from '@rolelight/domain';
import { deleteField, doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildProfileDocument } from '../support/clientDocuments';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

const buildText = (length) => 'x'.repeat(length);
const buildEmail = (length) => '@example.com'.padStart(length, 'x');
const buildEntries = (count) => Object.fromEntries(Array.from({ length: count }, (_, id) => [id, { id }]));

function createProfile(uid, callerUid = uid) {
  return getDecision(setDoc(doc(connectAs(callerUid), 'profiles', uid), buildProfileDocument(uid)));
}

function editProfile({ uid }, fields) {
  const reference = doc(connectAs(uid), 'profiles', uid);
  return getDecision(setDoc(reference, { updatedAt: serverTimestamp(), ...fields }, { merge: true }));
}

async function editFinishedProfile(fields) {
  return editProfile(await createCandidate(), fields);
}

describe('creating a profile', () => {
  it('allows a blank profile', async () => {
    expect(await createProfile(randomUUID())).toBe('allowed');
  });

  it("denies another candidate's profile", async () => {
    expect(await createProfile(randomUUID(), 'other')).toBe('denied');
  });

  it('denies a replayed create', async () => {
    const { uid } = await createCandidate();

    expect(await createProfile(uid)).toBe('denied');
  });

  it('denies a deleted account', async () => {
    const { id } = await writeRecord('accountDeletions', { id: randomUUID(), expiresAt: Date.now() });

    expect(await createProfile(id)).toBe('denied');
  });
});

describe.each([
  ['fullName', PROFILE_LIMITS.fullNameMaxLength, buildText],
  ['headline', PROFILE_LIMITS.headlineMaxLength, buildText],
  ['city', PROFILE_LIMITS.cityMaxLength, buildText],
  ['email', PROFILE_LIMITS.emailMaxLength, buildEmail],
  ['skills', PROFILE_LIMITS.primarySkillMaxCount + PROFILE_LIMITS.secondarySkillMaxCount, buildEntries],
  ['experience', PROFILE_LIMITS.experienceMaxCount, buildEntries],
  ['education', PROFILE_LIMITS.educationMaxCount, buildEntries],
  ['totalExperienceMonths', PROFILE_LIMITS.totalExperienceMaxMonths, Number],
  ['experienceMonthsOverride', PROFILE_LIMITS.totalExperienceMaxMonths, Number],
  ['noticePeriodDays', PROFILE_LIMITS.noticePeriodMaxDays, Number],
  ['completeness', 100, Number],
])('the limit of %s', (fieldName, limit, buildValue) => {
  it(`allows ${limit}`, async () => {
    expect(await editFinishedProfile({ [fieldName]: buildValue(limit) })).toBe('allowed');
  });

  it(`denies ${limit + 1}`, async () => {
    expect(await editFinishedProfile({ [fieldName]: buildValue(limit + 1) })).toBe('denied');
  });
});

describe('editing a profile', () => {
  it.each([
    { fullName: '李明' },
    { fullName: 'अ'.repeat(80) },
    { headline: '' },
    { preferredWorkModes: ['onsite', 'remote', 'hybrid'] },
    { skills: { entry: deleteField() } },
  ])('allows %j', async (fields) => {
    expect(await editFinishedProfile(fields)).toBe('allowed');
  });

  it.each([
    { role: 'company' },
    { companyId: 'company' },
    { expectedSalary: 85000 },
    { userId: 'other' },
    { fullName: '' },
    { fullName: 'M' },
    { city: '' },
    { city: deleteField() },
    { email: '' },
    { email: 'maya' },
    { phone: '' },
    { phone: '020 7946 0958' },
    { skills: ['TypeScript'] },
    { noticePeriodDays: -1 },
    { noticePeriodDays: 1.5 },
    { hasNoExperience: 'yes' },
    { introVideoId: 1 },
    { introVideoId: 'missing' },
    { preferredWorkModes: ['office'] },

    { updatedAt: Timestamp.fromMillis(0) },
  ])('denies %j', async (fields) => {
    expect(await editFinishedProfile(fields)).toBe('denied');
  });
});

describe('the wizard step', () => {
  async function editBlankProfile(fields) {
    const uid = randomUUID();
    await createProfile(uid);
    return editProfile({ uid }, fields);
  }

  it.each(SETUP_STEPS)('allows %s while the basics are empty', async (setupStep) => {
    expect(await editBlankProfile({ setupStep })).toBe('allowed');
  });

  it.each([null, 'payment'])('denies %s while the basics are empty', async (setupStep) => {
    expect(await editBlankProfile({ setupStep })).toBe('denied');
  });

  it('denies a step from a stale device once the wizard is finished', async () => {
    expect(await editFinishedProfile({ setupStep: 'experience' })).toBe('denied');
  });
});
