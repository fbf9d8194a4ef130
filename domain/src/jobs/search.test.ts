import { getJobIds, rankTestJobs } from '../../tests/jobBuilders';
import { searchJobs } from './search';

const SCORED_JOBS = rankTestJobs([
  { id: 'a', title: 'Firmware Developer (m/f/d)', city: 'München', primarySkills: ['C++'] },
  { id: 'b', title: 'Backend Developer', city: 'Wrocław', primarySkills: ['C#'], secondarySkills: ['ASP.NET'] },
  { id: 'c', title: 'Platform Engineer', city: 'Chennai', primarySkills: ['Kubernetes'], companyId: 'other' },
  { id: 'd', title: 'ML/AI Engineer', primarySkills: ['PostgreSQL', 'Node.js'], companyId: 'other' },
]);

describe('searchJobs', () => {
  it.each([
    ['DEVELOPER', ['a', 'b']],
    ['kestrel', ['a', 'b']],
    ['sql', ['d']],
    ['C++', ['a']],
    ['c#', ['b']],
    ['.NET', ['b']],
    ['(', ['a']],
    ['.*', []],
    ['munchen', ['a']],
    ['MÜNCHEN', ['a']],
    ['wroclaw', ['b']],
  ])('finds for %s the jobs %j', (searchText, expectedIds) => {
    expect(getJobIds(searchJobs(SCORED_JOBS, searchText))).toEqual(expectedIds);
  });

  it('requires every term, in any field and order', () => {
    expect(getJobIds(searchJobs(SCORED_JOBS, 'kubernetes, engineer'))).toEqual(['c']);
  });

  it.each(['ai', 'js'])('matches the short term %s only at the start of a word', (searchText) => {
    expect(getJobIds(searchJobs(SCORED_JOBS, searchText))).toEqual(['d']);
  });

  it('returns the same list for blank text', () => {
    expect(searchJobs(SCORED_JOBS, '  ')).toBe(SCORED_JOBS);
  });
});
