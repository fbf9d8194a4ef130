import { applicationSchema, slotSchema } from '@rolelight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { runApplicationCommand } from '../src/employer/applicationCommands';
import { findApplication } from '../src/employer/applicationState';
import {
  createApplicant,
  createApplication,
  createCandidate,
  createInterview,
  createJob,
  getAdminFirestore,
  queryRecords,
  readRecord,
} from '../src/fixtures';

afterAll(() => getAdminFirestore().terminate());

async function findDocument(collectionName: string, fieldName: string, value: string) {
  const [document] = (await getAdminFirestore().collection(collectionName).where(fieldName, '==', value).get()).docs;
  return { ...document?.data(), id: document?.id };
}

it('shortlists the application that a job id identifies', async () => {
  const { id, jobId } = (await createApplicant('interested')).application;

  await runApplicationCommand('shortlist', jobId);

  expect(await readRecord('applications', id, applicationSchema)).toMatchObject({ status: 'shortlisted' });
});

it('names the available commands when a command does not apply', async () => {
  const { id } = (await createApplicant('interested')).application;

  await expect(runApplicationCommand('offer', id)).rejects.toThrow('available commands: shortlist, reject');
});

it('rejects an id fragment that matches two applications', async () => {
  const job = await createJob();
  await createApplication(await createCandidate(), job);
  await createApplication(await createCandidate(), job);

  await expect(findApplication(job.id)).rejects.toThrow('matches 2 applications');
});

it("writes a slot with exactly the data contract's fields", async () => {
  const { id } = (await createApplicant('shortlisted')).application;

  await runApplicationCommand('propose-slots', id, { timeSpans: [{ startAt: 1_805_205_600_000, durationMin: 60 }] });

  expect(await findDocument('slots', 'applicationId', id)).toEqual({
    id: expect.any(String),
    applicationId: id,
    startAt: Timestamp.fromMillis(1_805_205_600_000),
    durationMin: 60,
    status: 'proposed',
  });
});

it("writes feedback with exactly the data contract's fields", async () => {
  const { application } = await createApplicant('interviewed');
  const interview = await createInterview(application, { status: 'completed' });

  await runApplicationCommand('publish-feedback', application.id);

  expect(await findDocument('feedback', 'interviewId', interview.id)).toEqual({
    id: expect.any(String),
    interviewId: interview.id,
    overallRating: 4,
    comments: expect.any(String),
    publishedAt: expect.any(Timestamp),
  });
});

it("cancels the pending interview's slot and not that of an earlier round", async () => {
  const { application } = await createApplicant('interview_scheduled');
  await createInterview(application, { status: 'completed' });
  const { slotId } = await createInterview(application);

  await runApplicationCommand('cancel-slots', application.id);

  const cancelledSlots = await queryRecords(
    'slots',
    { applicationId: application.id, status: 'cancelled' },
    slotSchema,
  );
  expect(cancelledSlots.map(({ id }) => id)).toEqual([slotId]);
});
