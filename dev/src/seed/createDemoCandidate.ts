import { DAY_MS, jobSchema, MINUTE_MS } from '@rolelight/domain';
import { buildUpcomingTimeSpans } from '../employer/slotTimes';
import {
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  proposeSlots,
  publishCatalogue,
  queryRecords,
  readRecord,
  type TestUser,
} from '../fixtures';
import { buildSeedCatalogue } from './catalogue';
import { DEMO_APPLICATIONS, type DemoApplication } from './demoApplications';
import { buildDemoProfile, DEMO_SALARY } from './demoProfile';

/** Does nothing if the database already has the seed's jobs. */
export async function publishSeedCatalogue(): Promise<void> {
  const seededJobs = await queryRecords('jobs', { companyId: 'northbeam' }, jobSchema);
  if (seededJobs.length === 0) await publishCatalogue(buildSeedCatalogue(Date.now()));
}

async function createDemoApplication(candidate: TestUser, demoApplication: DemoApplication): Promise<void> {
  const { jobId, status, appliedDaysAgo, updatedDaysAgo, pastInterview } = demoApplication;
  const now = Date.now();
  const application = await createApplication(candidate, await readRecord('jobs', jobId, jobSchema), {
    status,
    createdAt: now - appliedDaysAgo * DAY_MS,
    updatedAt: now - updatedDaysAgo * DAY_MS,
  });

  if (pastInterview) {
    const startAt = new Date(now - pastInterview.daysAgo * DAY_MS).setHours(11, 0, 0, 0);
    const interview = await createInterview(application, { status: 'completed', startAt });
    await createFeedback(interview, { ...pastInterview.feedback, publishedAt: startAt + DAY_MS });
  }
  if (status === 'shortlisted') await proposeSlots(application.id, buildUpcomingTimeSpans(now, 3));
  if (status === 'interview_scheduled') {
    await createInterview(application, { startAt: now + 5 * MINUTE_MS, durationMin: 90 });
  }
}

/**
 * Publishes the seed's jobs and creates a candidate with an application in every status, three proposed slots, an
 * interview that can be joined for the next two hours, and four published feedbacks.
 */
export async function createDemoCandidate(email?: string): Promise<TestUser> {
  await publishSeedCatalogue();
  const profile = buildDemoProfile(new Date().getFullYear());
  const candidate = await createCandidate({ email, profile, salary: DEMO_SALARY });
  await Promise.all(DEMO_APPLICATIONS.map((demoApplication) => createDemoApplication(candidate, demoApplication)));
  return candidate;
}
