import { salarySchema } from '@rolelight/domain';
import type { Salary } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { defineDocumentResource } from './core/resource';
import { useResource } from './core/useResource';
import { attachDraft } from './drafts';
import type { FormDraft, NewEdit } from './queue/edit';

export type SalaryFields = Omit<Salary, 'id'>;

const getSalaryPath = (uid: string): string => `salaries/${uid}`;

const salaryResource = defineDocumentResource({ key: 'salary', schema: salarySchema, getPath: getSalaryPath });

/** `data` is null until the candidate first saves a salary. */
export function useSalary(): UseQueryResult<Salary | null> {
  return useResource(salaryResource);
}

/** Pass only the changed fields. The first save must include `salaryCurrency`. `subjectId` is `salary`. */
export function useSaveSalary(): (fields: Partial<SalaryFields>, draft?: FormDraft) => Promise<void> {
  const { uid, queue } = useAccount();
  return (fields, draft) => {
    const edit: NewEdit = {
      subjectId: 'salary',
      refusalNotice: { title: "Your salary wasn't saved", reason: "Rolelight couldn't accept these amounts." },
      writes: [{ type: 'merge', path: getSalaryPath(uid), fields, timestampFields: ['updatedAt'] }],
    };
    return queue.enqueue(attachDraft(uid, edit, draft));
  };
}
