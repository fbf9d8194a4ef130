import {
  createApplication,
  createCandidate,
  createCompany,
  createFeedback,
  createInterview,
  createJob,
  createSlot,
} from '../../dev/src/fixtures';
import type { ScoreContent, TestUser } from '../../dev/src/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Application, type ApplicationStatus } from '@rolelight/domain';

const LONG_JOB_TITLE = 'Senior Principal Software Development Engineer in Test, Payments Platform (m/f/d)';
const LONG_COMPANY_NAME = 'Internationale Handelsgesellschaft für Zahlungsverkehrssysteme mbH & Co. KG';
const LONG_TEXT = 'You kept latency < 50 ms in mind and explained each trade-off before choosing one. '.repeat(4);

const getTimeInDays = (dayCount: number) => Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + dayCount * DAY_MS;

async function applyToNewJob(candidate: TestUser, title: string, companyName: string, status: ApplicationStatus) {
  const { id: companyId } = await createCompany({ name: companyName });
  const job = await createJob({ title, companyId, primarySkills: ['TypeScript', 'React', 'GraphQL'] });
  return createApplication(candidate, job, { status, createdAt: getTimeInDays(-40), updatedAt: getTimeInDays(-2) });
}

async function createScoredInterview(
  application: Application,
  daysAgo: number,
  scores: ScoreContent[],
  comments?: string,
) {
  const interview = await createInterview(application, { status: 'completed', startAt: getTimeInDays(-daysAgo) });
  const publishedAt = interview.startAt + DAY_MS;
  return {
    interview,
    feedback: await createFeedback(interview, { scores, publishedAt, ...(comments && { comments }) }),
  };
}

function buildScores(baseScore: number): ScoreContent[] {
  return [
    { criterion: 'Coding', category: 'technical', score: 5, note: 'Readable and quick.' },
    { criterion: 'System design', category: 'technical', score: baseScore, note: 'Failure cases came up late.' },
    { criterion: 'Testing', category: 'technical', score: 3 },
    { criterion: 'Collaboration', category: 'soft', score: 5 },
    { criterion: 'Concise answers', category: 'soft', score: baseScore + 1, note: 'Lead with the result.' },
  ];
}

/** A candidate with an application in every status. */
export async function createTypicalHistory() {
  const candidate = await createCandidate({ profile: { skills: ['TypeScript', 'React'] } });
  const shortlisted = await applyToNewJob(candidate, 'Frontend Engineer', 'Kestrel Pay', 'shortlisted');
  const scheduled = await applyToNewJob(candidate, 'Senior Mobile Engineer', 'Northbeam Health', 'interview_scheduled');
  const interviewed = await applyToNewJob(candidate, 'Full-stack Developer', 'Tidewater Labs', 'interviewed');
  const offered = await applyToNewJob(candidate, 'Product Engineer', 'Harbor Foods', 'offered');
  const rejected = await applyToNewJob(candidate, 'Staff Engineer', 'Alder Bank', 'rejected');
  const interested = await applyToNewJob(candidate, 'Platform Engineer', 'Orchard Row', 'interested');
  await applyToNewJob(candidate, 'Web Developer', 'Fernhill Software', 'withdrawn');

  const upcomingInterview = await createInterview(scheduled, { startAt: Date.now() + 30 * MINUTE_MS });
  await createSlot(shortlisted, { startAt: upcomingInterview.startAt + 30 * MINUTE_MS });
  await createSlot(shortlisted, { startAt: getTimeInDays(4) });
  await createScoredInterview(rejected, 30, buildScores(2));
  await createScoredInterview(offered, 12, buildScores(2));
  const { interview: pastInterview, feedback } = await createScoredInterview(interviewed, 3, buildScores(4));
  return { candidate, shortlisted, offered, interested, upcomingInterview, pastInterview, feedback };
}

/** A candidate whose one application has the longest texts and every kind of slot and past interview. */
export async function createLongestHistory() {
  const candidate = await createCandidate();
  const application = await applyToNewJob(candidate, LONG_JOB_TITLE, LONG_COMPANY_NAME, 'shortlisted');
  await createSlot(application, { startAt: getTimeInDays(-1) });
  await createSlot(application, { startAt: getTimeInDays(400), durationMin: 180 });
  await createInterview(application, { status: 'no_show', startAt: getTimeInDays(-20) });
  const cancelledInterview = await createInterview(application, { status: 'cancelled', endedAt: getTimeInDays(-2) });
  const criterion = 'Communicating architectural decisions to non-technical stakeholders';
  const scores: ScoreContent[] = [{ criterion, category: 'soft', score: 1, note: LONG_TEXT }];
  const { feedback } = await createScoredInterview(application, 10, scores, `${LONG_TEXT}\n\n${LONG_TEXT}`);
  return { candidate, application, cancelledInterview, feedback };
}
