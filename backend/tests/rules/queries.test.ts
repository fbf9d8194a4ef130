import { createApplicant, createFeedback, createInterview } from '@rolelight/dev/src/fixtures';
import { collection, doc, getDoc, getDocs, query, Timestamp, where } from 'firebase/firestore';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

let uid;
let application;
let interviewIds;
let feedbackIds;
let draftId;

beforeAll(async () => {
  ({ application } = await createApplicant('interviewed'));
  uid = application.profileId;
  const interviews = await Promise.all(
    Array.from({ length: 10 }, () => createInterview(application, { status: 'completed' })),
  );
  const feedback = await Promise.all(interviews.slice(0, 5).map((interview) => createFeedback(interview)));
  interviewIds = interviews.map(({ id }) => id);
  feedbackIds = feedback.map(({ id }) => id);
  draftId = (await createFeedback(interviews[9], { publishedAt: null })).id;
});

const runQuery = (firestore, collectionName, ...filters) =>
  getDocs(query(collection(firestore, collectionName), ...filters));
const buildApplicationIds = () => [application.id, ...Array.from({ length: 29 }, (_, index) => `${uid}_job_${index}`)];

describe.each([
  ['applications', 1, () => [where('profileId', '==', uid)]],
  ['interviews', 10, () => [where('profileId', '==', uid)]],
  ['introVideos', 0, () => [where('profileId', '==', uid)]],
  ['slots', 10, () => [where('applicationId', 'in', buildApplicationIds())]],
  ['feedback', 5, () => [where('interviewId', 'in', interviewIds), where('publishedAt', '>', Timestamp.fromMillis(0))]],
  ['criterionScores', 20, () => [where('feedbackId', 'in', feedbackIds)]],
])("the app's query of %s", (collectionName, expectedCount, buildFilters) => {
  it(`returns ${expectedCount} documents to the owner`, async () => {
    expect((await runQuery(connectAs(uid), collectionName, ...buildFilters())).size).toBe(expectedCount);
  });

  it("is denied to a candidate whose uid is a prefix of the owner's", async () => {
    expect(await getDecision(runQuery(connectAs(uid.slice(0, -1)), collectionName, ...buildFilters()))).toBe('denied');
  });
});

describe.each(['applications', 'interviews'])('the query of %s by company', (collectionName) => {
  const runQueryAs = (companyId) =>
    runQuery(connectAs('recruiter', { companyId }), collectionName, where('companyId', '==', application.companyId));

  it('is allowed to that company', async () => {
    expect(await getDecision(runQueryAs(application.companyId))).toBe('allowed');
  });

  it('is denied to another company', async () => {
    expect(await getDecision(runQueryAs('unrelated'))).toBe('denied');
  });
});

describe('draft feedback', () => {
  it('cannot be read by id', async () => {
    expect(await getDecision(getDoc(doc(connectAs(uid), 'feedback', draftId)))).toBe('denied');
  });

  it('cannot be queried without the publishedAt filter', async () => {
    expect(await getDecision(runQuery(connectAs(uid), 'feedback', where('interviewId', 'in', interviewIds)))).toBe(
      'denied',
    );
  });

  it('hides its scores', async () => {
    expect(await getDecision(runQuery(connectAs(uid), 'criterionScores', where('feedbackId', '==', draftId)))).toBe(
      'denied',
    );
  });
});
