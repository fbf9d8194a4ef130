import { getJobIds, rankTestJobs } from '../../tests/jobBuilders';
import { DAY_MS } from '../common';
import { countActiveFilters, EMPTY_JOB_FILTERS, filterJobs } from './filters';

const CONTEXT = { now: 10 * DAY_MS, salary: { expectedSalary: 80_000, salaryCurrency: 'USD' } };

function getFilteredIds(jobs, filters) {
  return getJobIds(filterJobs(rankTestJobs(jobs, ['Go']), { ...EMPTY_JOB_FILTERS, ...filters }, CONTEXT));
}

describe('filterJobs', () => {
  it('keeps any of the selected work modes', () => {
    const jobs = ['hybrid', 'onsite', 'remote'].map((workMode) => ({ id: workMode, workMode }));

    expect(getFilteredIds(jobs, { workModes: ['remote', 'hybrid'] })).toEqual(['hybrid', 'remote']);
  });

  it('finds the city in a posting that names several', () => {
    const jobs = [
      { id: 'a', city: 'Köln, München' },
      { id: 'b', city: 'Köln' },
    ];

    expect(getFilteredIds(jobs, { city: ' munchen ' })).toEqual(['a']);
  });

  it('keeps a job with exactly the minimum score', () => {
    const jobs = [
      { id: 'a', primarySkills: ['Go', 'SQL'] },
      { id: 'b', primarySkills: ['Go', 'SQL', 'AWS'] },
    ];

    expect(getFilteredIds(jobs, { minScore: 70 })).toEqual(['a']);
  });

  it('keeps a job with exactly the maximum age', () => {
    const jobs = [
      { id: 'a', postedAt: 3 * DAY_MS },
      { id: 'b', postedAt: 3 * DAY_MS - 1 },
    ];

    expect(getFilteredIds(jobs, { maxAgeDays: 7 })).toEqual(['a']);
  });

  it('counts a secondary skill as using a held skill', () => {
    const jobs = [
      { id: 'a', secondarySkills: ['Go'] },
      { id: 'b', primarySkills: ['SQL'] },
    ];

    expect(getFilteredIds(jobs, { usesHeldSkills: true })).toEqual(['a']);
  });

  it.each([
    ['a range that reaches the expectation', { salaryMin: 60_000, salaryMax: 80_000 }, ['a']],
    ['only a minimum above the expectation', { salaryMin: 90_000 }, ['a']],
    ['a range below the expectation', { salaryMin: 60_000, salaryMax: 79_999 }, []],
    ['no salary', {}, []],
    ['another currency', { salaryMax: 9_000_000, currency: 'PKR' }, []],
  ])('applies the salary filter to a job with %s', (_, fields, expectedIds) => {
    expect(getFilteredIds([{ id: 'a', currency: 'USD', ...fields }], { meetsSalary: true })).toEqual(expectedIds);
  });
});

describe('countActiveFilters', () => {
  it('counts several work modes as one filter', () => {
    expect(countActiveFilters({ ...EMPTY_JOB_FILTERS, workModes: ['remote', 'hybrid'], minScore: 50 })).toBe(2);
  });

  it('does not count a blank city', () => {
    expect(countActiveFilters({ ...EMPTY_JOB_FILTERS, city: ' ' })).toBe(0);
  });
});
