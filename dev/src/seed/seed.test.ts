import { buildSeedCatalogue } from './catalogue';
import { DEMO_APPLICATIONS } from './demoApplications';

const jobIds = buildSeedCatalogue(0).jobs.map(({ id }) => id);

it('has 60 jobs with distinct ids', () => {
  expect(new Set(jobIds).size).toBe(60);
});

it('applies only to jobs of the catalogue', () => {
  expect(DEMO_APPLICATIONS.filter(({ jobId }) => !jobIds.includes(jobId))).toEqual([]);
});

it('has an application in each of the seven statuses', () => {
  expect(new Set(DEMO_APPLICATIONS.map(({ status }) => status)).size).toBe(7);
});
