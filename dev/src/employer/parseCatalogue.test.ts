import { buildJob } from '../fixtures/builders';
import { parseCatalogue } from './parseCatalogue';

const COMPANY = { id: 'kestrel', name: 'Kestrel Pay' };
const JOB = { ...buildJob({ id: 'job-1', companyId: 'kestrel' }), postedAt: '2026-12-01T00:00:00Z' };

function parseJobs(...jobs: unknown[]) {
  return parseCatalogue(JSON.stringify({ companies: [COMPANY], jobs }), []);
}

it.each(['2026-12-01T00:00:00Z', '2026-12-01T01:00:00+01:00', '2026-12-01'])('parses postedAt %s', (postedAt) => {
  expect(parseJobs({ ...JOB, postedAt }).jobs[0]?.postedAt).toBe(1_796_083_200_000);
});

it('drops fields that a job does not have', () => {
  expect(parseJobs({ ...JOB, source: 'crawler' }).jobs[0]).not.toHaveProperty('source');
});

it('keeps the valid jobs beside an invalid one', () => {
  expect(parseJobs(null, JOB).jobs.map(({ id }) => id)).toEqual(['job-1']);
});

it.each([
  [{ workMode: 'office' }, 'jobs[0]: workMode: '],
  [{ id: 'a/b' }, 'jobs[0]: id: '],
  [{ postedAt: 'yesterday' }, 'jobs[0]: postedAt: expected an ISO 8601 date or time'],
  [{ companyId: 'missing' }, 'jobs[0]: companyId: no company has this id'],
])('reports a job with %j as skipped', (overrides, expectedMessage) => {
  expect(parseJobs({ ...JOB, ...overrides }).skipMessages).toEqual([expect.stringContaining(expectedMessage)]);
});

it('reports a repeated id as skipped', () => {
  expect(parseJobs(JOB, JOB).skipMessages).toEqual(['jobs[1]: duplicate id job-1']);
});

it('accepts a job of a stored company', () => {
  expect(parseCatalogue(JSON.stringify({ jobs: [JOB] }), ['kestrel']).jobs).toHaveLength(1);
});

it('accepts a byte-order mark', () => {
  expect(parseCatalogue('\uFEFF{"jobs": []}', [])).toEqual({ companies: [], jobs: [], skipMessages: [] });
});

it.each(['id,title', '[]', ''])('names the expected format for the file content "%s"', (text) => {
  expect(() => parseCatalogue(text, [])).toThrow('expected JSON of the form');
});
