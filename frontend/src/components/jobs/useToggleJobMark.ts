import type { CatalogueJob } from '@rolelight/domain';
import { useCallback } from 'react';
import { useSetJobMark } from '../../data/jobs/jobMarks';
import type { JobMarkKind, JobMarkTarget } from '../../data/jobs/jobMarks';
import { useToast } from '../ui/ToastProvider';

const ADDED_MESSAGES: Record<JobMarkKind, string> = { saved: 'Job saved', hidden: 'Job hidden' };
const REMOVED_MESSAGES: Record<JobMarkKind, string> = {
  saved: 'Removed from saved jobs',
  hidden: 'Job is back in your lists',
};

export function getMarkTarget(job: CatalogueJob): JobMarkTarget {
  return { id: job.id, jobTitle: job.title, companyName: job.company.name };
}

type ToggleJobMark = (target: JobMarkTarget, kind: JobMarkKind, currentKind: JobMarkKind | undefined) => Promise<void>;

/** The returned function sets the mark `kind`, or removes it when it is `currentKind`, and offers Undo. */
export function useToggleJobMark(): ToggleJobMark {
  const setJobMark = useSetJobMark();
  const { showToast } = useToast();
  return useCallback(
    async (target, kind, currentKind) => {
      const isRemoval = kind === currentKind;
      await setJobMark(target, isRemoval ? null : kind);
      showToast({
        message: isRemoval ? REMOVED_MESSAGES[kind] : ADDED_MESSAGES[kind],
        action: { label: 'Undo', onPress: () => setJobMark(target, currentKind ?? null) },
      });
    },
    [setJobMark, showToast],
  );
}
