import { jobMarkSchema } from '@rolelight/domain';
import type { JobMark } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { defineCollectionResource } from '../core/resource';
import { useResource } from '../core/useResource';
import type { NewEdit } from '../queue/edit';

export type JobMarkKind = JobMark['kind'];
export type JobMarkTarget = Pick<JobMark, 'id' | 'jobTitle' | 'companyName'>;

const getJobMarksPath = (uid: string): string => `profiles/${uid}/jobMarks`;

const jobMarksResource = defineCollectionResource({
  key: 'jobMarks',
  schema: jobMarkSchema,
  getPath: getJobMarksPath,
});

/** Saved and hidden jobs. The id of a mark is the id of its job. */
export function useJobMarks(): UseQueryResult<JobMark[]> {
  return useResource(jobMarksResource);
}

export function useJobMarkKinds(): ReadonlyMap<string, JobMarkKind> {
  const { data: marks } = useJobMarks();
  return useMemo(() => new Map(marks?.map((mark) => [mark.id, mark.kind])), [marks]);
}

function buildMarkEdit(uid: string, { id, jobTitle, companyName }: JobMarkTarget, kind: JobMarkKind | null): NewEdit {
  const path = `${getJobMarksPath(uid)}/${id}`;
  return {
    subjectId: id,
    refusalNotice: { title: `Your change to ${jobTitle} wasn't saved`, reason: 'Open the job and try again.' },
    writes: [
      kind === null
        ? { type: 'delete', path }
        : { type: 'merge', path, fields: { kind, jobTitle, companyName }, timestampFields: ['updatedAt'] },
    ],
  };
}

/** The returned function queues its edit, with the job's id as `subjectId`. A null `kind` removes the mark. */
export function useSetJobMark(): (target: JobMarkTarget, kind: JobMarkKind | null) => Promise<void> {
  const { uid, queue } = useAccount();
  return useCallback((target, kind) => queue.enqueue(buildMarkEdit(uid, target, kind)), [queue, uid]);
}
