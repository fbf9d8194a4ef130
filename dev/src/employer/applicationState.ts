import {
  applicationSchema,
  feedbackSchema,
  interviewSchema,
  isInterviewPending,
  slotSchema,
  type Application,
  type Interview,
  type Slot,
} from '@rolelight/domain';
import { queryRecords } from '../database/records';

/** An application with the records that its company can act on. */
export interface ApplicationState {
  application: Application;
  /** The proposed slots and the slot of the pending interview. */
  openSlots: Slot[];
  pendingInterview: Interview | undefined;
  interviewAwaitingFeedback: Interview | undefined;
}

async function findInterviewAwaitingFeedback(interviews: Interview[]): Promise<Interview | undefined> {
  for (const interview of interviews.filter(({ status }) => status === 'completed')) {
    const feedbackList = await queryRecords('feedback', { interviewId: interview.id }, feedbackSchema);
    if (feedbackList.length === 0) return interview;
  }
  return undefined;
}

export async function readApplicationState(application: Application): Promise<ApplicationState> {
  const [slots, interviews] = await Promise.all([
    queryRecords('slots', { applicationId: application.id }, slotSchema),
    queryRecords('interviews', { applicationId: application.id }, interviewSchema),
  ]);
  const pendingInterview = interviews.find(isInterviewPending);
  return {
    application,
    openSlots: slots
      .filter(({ id, status }) => status === 'proposed' || (status === 'accepted' && id === pendingInterview?.slotId))
      .sort((first, second) => first.startAt - second.startAt),
    pendingInterview,
    interviewAwaitingFeedback: await findInterviewAwaitingFeedback(interviews),
  };
}

/** Returns the applications of `profileId`, or of every candidate, newest first. */
export async function listApplicationStates(profileId?: string): Promise<ApplicationState[]> {
  const applications = await queryRecords('applications', profileId ? { profileId } : {}, applicationSchema);
  return Promise.all(
    applications.sort((first, second) => second.createdAt - first.createdAt).map(readApplicationState),
  );
}

/** `idFragment` is an application id, or any part of one that identifies it, such as the job id. */
export async function findApplication(idFragment: string): Promise<Application> {
  const applications = await queryRecords('applications', {}, applicationSchema);
  const exactMatch = applications.find(({ id }) => id === idFragment);
  if (exactMatch) return exactMatch;

  const [match, ...otherMatches] = applications.filter(({ id }) => id.includes(idFragment));
  if (!match) throw new Error(`no application id contains "${idFragment}"; the list command prints the ids`);
  if (otherMatches.length > 0) {
    const ids = [match, ...otherMatches].map(({ id }) => id);
    throw new Error(`"${idFragment}" matches ${ids.length} applications:\n${ids.join('\n')}`);
  }
  return match;
}
