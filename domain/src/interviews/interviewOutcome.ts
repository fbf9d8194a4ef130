import type { Application, ApplicationStatus, Interview } from '../records';

export type InterviewOutcome = Exclude<Interview['status'], 'scheduled' | 'live'>;

/** An outcome changes only an `interview_scheduled` application, so it never undoes a rejection. */
export function getStatusAfterInterview(
  { status }: Pick<Application, 'status'>,
  outcome: InterviewOutcome,
): ApplicationStatus {
  if (status !== 'interview_scheduled') return status;
  return outcome === 'completed' ? 'interviewed' : 'shortlisted';
}
