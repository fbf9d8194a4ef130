import {
  createApplicant,
  createApplication,
  createCandidate,
  createJob,
  createSlot,
  setApplicationStatus,
  updateRecord,
} from '@rolelight/dev/src/fixtures';
import { waitForDocument } from '../support/documents';

const getGrantPath = ({ profileId, companyId }) => `profiles/${profileId}/accessGrants/${companyId}`;

describe('scoreApplication', () => {
  it.each([
    [{ skills: ['TypeScript'], experienceMonthsOverride: 24 }, 70],
    [null, 0],
  ])("replaces the client's score for the profile %j with %i", async (profile, expected) => {
    const job = await createJob({ primarySkills: ['TypeScript', 'React'], minExpMonths: 12, maxExpMonths: 36 });

    const { id } = await createApplication(await createCandidate({ profile }), job, { matchScore: 100 });

    const application = await waitForDocument(`applications/${id}`, ({ matchScore }) => matchScore !== 100);
    expect(application.matchScore).toBe(expected);
  });
});

describe('reconcileApplication', () => {
  it("moves the grant to the company's other active application after a rejection", async () => {
    const { candidate, application } = await createApplicant('interested');
    const secondApplication = await createApplication(candidate, await createJob({ companyId: application.companyId }));

    await setApplicationStatus(secondApplication.id, 'rejected');

    const grant = await waitForDocument(
      getGrantPath(application),
      (data) => data?.applicationId !== secondApplication.id,
    );
    expect(grant).toEqual({ applicationId: application.id });
  });

  it('deletes the grant after the rejection of the only application', async () => {
    const { application } = await createApplicant('interested');

    await setApplicationStatus(application.id, 'rejected');

    const grant = await waitForDocument(getGrantPath(application), (data) => data?.applicationId !== application.id);
    expect(grant).toBeUndefined();
  });

  it('declines the proposed slots of a withdrawn application', async () => {
    const { application } = await createApplicant('shortlisted');
    const { id } = await createSlot(application);

    await updateRecord('applications', application.id, { status: 'withdrawn' });

    const slot = await waitForDocument(`slots/${id}`, ({ status }) => status !== 'proposed');
    expect(slot.status).toBe('declined');
  });
});
