// What the employer console does, with server credentials.
import { endInterview, syncIndexEntries } from '@rolelight/backend';
import { getAdminFirestore } from '@rolelight/backend/src/common/firebase';
import {
  applicationSchema,
  canCompanySetStatus,
  jobSchema,
  slotSchema,
  type ApplicationStatus,
  type Company,
  type CriterionScore,
  type Feedback,
  type Job,
  type Slot,
  type TimeSpan,
} from '@rolelight/domain';
import { randomUUID } from 'node:crypto';
import { readRecord, updateRecord, writeRecord, writeRecords } from '../database/records';

export interface Catalogue {
  companies: Company[];
  jobs: Job[];
}

export type ScoreContent = Pick<CriterionScore, 'criterion' | 'category' | 'score'> & { note?: string | null };
export type FeedbackContent = Pick<Feedback, 'overallRating' | 'comments'> & { scores: ScoreContent[] };

/** Also indexes the records, so that the caller does not have to wait for the triggers. */
export async function publishCatalogue({ companies, jobs }: Catalogue): Promise<void> {
  await writeRecords('companies', companies);
  await writeRecords('jobs', jobs);
  const getId = ({ id }: { id: string }): string => id;
  await syncIndexEntries(getAdminFirestore(), 'companies', companies.map(getId));
  await syncIndexEntries(getAdminFirestore(), 'jobs', jobs.map(getId));
}

export async function closeJob(jobId: string): Promise<void> {
  const job = await readRecord('jobs', jobId, jobSchema);
  await writeRecord<Job>('jobs', { ...job, status: 'closed' });
  await syncIndexEntries(getAdminFirestore(), 'jobs', [jobId]);
}

export async function setApplicationStatus(applicationId: string, status: ApplicationStatus): Promise<void> {
  const application = await readRecord('applications', applicationId, applicationSchema);
  if (!canCompanySetStatus(application, status)) {
    throw new Error(`a company cannot change an application from ${application.status} to ${status}`);
  }
  await updateRecord('applications', applicationId, { status, updatedAt: Date.now() });
}

export async function proposeSlots(applicationId: string, timeSpans: TimeSpan[]): Promise<Slot[]> {
  const { status } = await readRecord('applications', applicationId, applicationSchema);
  if (status !== 'shortlisted') {
    throw new Error(`application ${applicationId} has status ${status}, expected shortlisted`);
  }
  const slots = timeSpans.map((timeSpan): Slot => ({
    id: randomUUID(),
    applicationId,
    status: 'proposed',
    ...timeSpan,
  }));
  await writeRecords('slots', slots);
  return slots;
}

export async function cancelSlot(slotId: string): Promise<void> {
  const { status } = await readRecord('slots', slotId, slotSchema);
  if (status !== 'proposed' && status !== 'accepted') {
    throw new Error(`slot ${slotId} has status ${status}, expected proposed or accepted`);
  }
  await updateRecord('slots', slotId, { status: 'cancelled' });
}

/** Unlike the callable, this does not require that both sides have joined. */
export async function completeInterview(interviewId: string): Promise<void> {
  const status = await endInterview(getAdminFirestore(), interviewId, 'completed', Date.now());
  if (status !== 'completed') throw new Error(`interview ${interviewId} has already ended with status ${status}`);
}

/** Writes feedback with its scores and returns its id. A null `publishedAt` makes it a draft. */
export async function writeFeedback(
  interviewId: string,
  { overallRating, comments, scores }: FeedbackContent,
  publishedAt: number | null,
): Promise<string> {
  const feedbackId = randomUUID();
  // Scores come first so that published feedback is never without them.
  await writeRecords(
    'criterionScores',
    scores.map((score) => ({ id: randomUUID(), feedbackId, note: null, ...score })),
  );
  await writeRecord('feedback', { id: feedbackId, interviewId, overallRating, comments, publishedAt });
  return feedbackId;
}
