import { joinApplicationRecords, listFeedbackEntries, summarizeFeedback } from '@rolelight/domain';
import type { ApplicationProgress, FeedbackSummary } from '@rolelight/domain';
import { useMemo } from 'react';
import { useApplications } from './applications';
import { useFeedback } from './feedback';
import { useInterviews, useSlots } from './interviews';

interface JoinedQuery<Data> {
  /** Undefined until applications, slots, interviews and feedback have all loaded. */
  data: Data | undefined;
  isError: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useApplicationProgress(): JoinedQuery<ApplicationProgress[]> {
  const queries = [useApplications(), useSlots(), useInterviews(), useFeedback()] as const;
  const [{ data: applications }, { data: slots }, { data: interviews }, { data: feedbackList }] = queries;

  const data = useMemo(() => {
    if (!applications || !slots || !interviews || !feedbackList) return undefined;
    return joinApplicationRecords({ applications, slots, interviews, feedbackList });
  }, [applications, slots, interviews, feedbackList]);
  const error = queries.find((query) => query.data === undefined && query.isError)?.error ?? null;

  return {
    data,
    isError: error !== null,
    error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** `data` is null when no feedback has been published. */
export function useFeedbackSummary(): JoinedQuery<FeedbackSummary | null> {
  const { data: progressList, ...queryState } = useApplicationProgress();
  const data = useMemo(() => progressList && summarizeFeedback(listFeedbackEntries(progressList)), [progressList]);
  return { data, ...queryState };
}
