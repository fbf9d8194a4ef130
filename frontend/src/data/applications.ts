import { applicationSchema, buildApplicationId, isApplicationActive } from '@rolelight/domain';
import type { Application } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { defineCollectionResource } from './core/resource';
import { useResource } from './core/useResource';
import type { DocumentWrite, NewEdit } from './queue/edit';

export type ApplicationTarget = Pick<Application, 'jobId' | 'companyId' | 'jobTitle' | 'companyName'>;

export const applicationsResource = defineCollectionResource({
  key: 'applications',
  schema: applicationSchema,
  getPath: () => 'applications',
  ownerField: 'profileId',
});

export function useApplications(): UseQueryResult<Application[]> {
  return useResource(applicationsResource);
}

/** The rules follow a company's grant to one of its applications. Without `applicationId` the grant is deleted. */
function buildGrantWrite(uid: string, companyId: string, applicationId: string | undefined): DocumentWrite {
  const path = `profiles/${uid}/accessGrants/${companyId}`;
  return applicationId ? { type: 'merge', path, fields: { applicationId } } : { type: 'delete', path };
}

function buildApplyEdit(uid: string, { jobId, companyId, jobTitle, companyName }: ApplicationTarget): NewEdit {
  const applicationId = buildApplicationId(uid, jobId);
  return {
    subjectId: applicationId,
    refusalNotice: { title: `Your interest in ${jobTitle} wasn't sent`, reason: 'The job is no longer open.' },
    writes: [
      {
        type: 'create',
        path: `applications/${applicationId}`,
        fields: { jobId, companyId, jobTitle, companyName, profileId: uid, status: 'interested', matchScore: 0 },
        timestampFields: ['createdAt', 'updatedAt'],
      },
      buildGrantWrite(uid, companyId, applicationId),
    ],
  };
}

function buildWithdrawEdit(application: Application, applications: Application[]): NewEdit {
  const { id, profileId, companyId, jobTitle, companyName } = application;
  const remainingApplication = applications.find(
    (other) => other.id !== id && other.companyId === companyId && isApplicationActive(other),
  );
  return {
    subjectId: id,
    refusalNotice: {
      title: `Your application for ${jobTitle} wasn't withdrawn`,
      reason: `It had already moved to another stage with ${companyName}.`,
    },
    writes: [
      { type: 'merge', path: `applications/${id}`, fields: { status: 'withdrawn' }, timestampFields: ['updatedAt'] },
      buildGrantWrite(profileId, companyId, remainingApplication?.id),
    ],
  };
}

/** Both actions are queued, with the application's id as `subjectId`. */
export function useApplicationActions(): {
  applyToJob: (target: ApplicationTarget) => Promise<void>;
  withdrawApplication: (application: Application) => Promise<void>;
} {
  const { uid, queue } = useAccount();
  const { data: applications = [] } = useApplications();
  return {
    applyToJob: (target) => queue.enqueue(buildApplyEdit(uid, target)),
    withdrawApplication: (application) => queue.enqueue(buildWithdrawEdit(application, applications)),
  };
}
