import type { AccountRecords } from '@rolelight/domain';
import { useApplications } from './applications';
import { useFeedback } from './feedback';
import { useInterviews, useSlots } from './interviews';
import { useJobMarks } from './jobs/jobMarks';
import { useNotes } from './notes';
import { useSalary } from './salary';

/** Returns undefined until every kind of record has loaded, so that an export is never incomplete. */
export function useAccountRecords(): AccountRecords | undefined {
  const { data: salary } = useSalary();
  const { data: applications } = useApplications();
  const { data: notes } = useNotes();
  const { data: slots } = useSlots();
  const { data: interviews } = useInterviews();
  const { data: feedback } = useFeedback();
  const { data: jobMarks } = useJobMarks();
  if (salary === undefined || !applications || !notes || !slots || !interviews || !feedback || !jobMarks) {
    return undefined;
  }
  return { salary, applications, notes, slots, interviews, feedback, jobMarks };
}
