import type { Application, ApplicationStatus } from '../records';

/** The statuses that a company may set, by current status. `interviewed` to `shortlisted` starts a further round. */
const COMPANY_TRANSITIONS: Record<ApplicationStatus, readonly ApplicationStatus[]> = {
  interested: ['shortlisted', 'rejected'],
  shortlisted: ['rejected'],
  interview_scheduled: ['rejected'],
  interviewed: ['shortlisted', 'offered', 'rejected'],
  offered: ['rejected'],
  rejected: [],
  withdrawn: [],
};

export function canWithdrawApplication({ status }: Pick<Application, 'status'>): boolean {
  return status === 'interested' || status === 'shortlisted';
}

export function canCompanySetStatus({ status }: Pick<Application, 'status'>, nextStatus: ApplicationStatus): boolean {
  return COMPANY_TRANSITIONS[status].includes(nextStatus);
}
