import { applicationStatusSchema } from '../records';
import { canCompanySetStatus, canWithdrawApplication } from './transitions';

const STATUSES = applicationStatusSchema.options;

it('allows withdrawal only before an interview is scheduled', () => {
  expect(STATUSES.filter((status) => canWithdrawApplication({ status }))).toEqual(['interested', 'shortlisted']);
});

it.each([
  ['interested', ['shortlisted', 'rejected']],
  ['interview_scheduled', ['rejected']],
  ['interviewed', ['shortlisted', 'offered', 'rejected']],
  ['withdrawn', []],
])('lets a company change %s to %j', (status, expected) => {
  expect(STATUSES.filter((nextStatus) => canCompanySetStatus({ status }, nextStatus))).toEqual(expected);
});
