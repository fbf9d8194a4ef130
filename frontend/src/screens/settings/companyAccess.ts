import { groupItems, isApplicationActive, sortByText, type Application } from '@rolelight/domain';
import type { Edit } from '../../data/queue/edit';

export interface CompanyAccess {
  companyId: string;
  companyName: string;
  /** The applications that give the company its access. */
  applications: Application[];
}

/** A withdrawal ends access only when it reaches the server, so an application with a pending edit is still listed. */
export function listCompaniesWithAccess(applications: Application[], pendingEdits: Edit[]): CompanyAccess[] {
  const pendingIds = new Set(pendingEdits.map((edit) => edit.subjectId));
  const grantingApplications = applications.filter(
    (application) => isApplicationActive(application) || pendingIds.has(application.id),
  );
  const companies = [...groupItems(grantingApplications, (application) => application.companyId)].map(
    ([companyId, group]) => ({ companyId, companyName: group[0]?.companyName ?? '', applications: group }),
  );
  return sortByText(companies, (company) => company.companyName);
}
