import { joinApplicationRecords, type ApplicationProgress } from '@rolelight/domain';
import { useMemo } from 'react';
import { useApplications } from './applications';
import { useFeedback } from './feedback';
import { useInterviews, useSlots } from './interviews';

export interface ApplicationProgressQuery {
  /** Undefined until applications, slots, interviews and feedback have all loaded. */
  data: ApplicationProgress[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

export function useApplicationProgress(): ApplicationProgressQuery {
  const queries = [useApplications(), useSlots(), useInterviews(), useFeedback()] as const;
  const [{ data: applications }, { data: slots }, { data: interviews }, { data: feedbackList }] = queries;

  const data = useMemo(() => {
    if (!applications || !slots || !interviews || !feedbackList) return undefined;
    return joinApplicationRecords({ applications, slots, interviews, feedbackList });
  }, [applications, slots, interviews, feedbackList]);

  return {
    data,
    isError: queries.some((query) => query.data === undefined && query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
