import { createApplication, createCandidate, createJob } from '@rolelight/dev/src/fixtures';
import type { ApplicationStatus } from '@rolelight/domain';

/** A candidate with one application, for Frontend Engineer at Kestrel Pay. */
export async function createApplicant(status: ApplicationStatus) {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob(), { status });
  return { candidate, application };
}
