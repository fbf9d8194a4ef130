import { getJobIds, rankTestJobs } from '../../tests/jobBuilders';
import { isMatch } from './ranking';

describe('rankJobs', () => {
  it('puts the higher score first', () => {
    const jobs = [
      { id: 'half', primarySkills: ['Go', 'SQL'], postedAt: 2 },
      { id: 'whole', primarySkills: ['Go'], postedAt: 1 },
    ];

    expect(getJobIds(rankTestJobs(jobs, ['Go']))).toEqual(['whole', 'half']);
  });

  it('orders equal scores by primary skills held', () => {
    const jobs = [
      { id: 'one', primarySkills: ['Go'], postedAt: 2 },
      { id: 'two', primarySkills: ['Go', 'SQL'], postedAt: 1 },
    ];

    expect(getJobIds(rankTestJobs(jobs, ['Go', 'SQL']))).toEqual(['two', 'one']);
  });

  it('orders equal scores and skills by recency', () => {
    const jobs = [
      { id: 'a', postedAt: 1 },
      { id: 'b', postedAt: 2 },
    ];

    expect(getJobIds(rankTestJobs(jobs))).toEqual(['b', 'a']);
  });

  it('orders otherwise equal jobs by id', () => {
    expect(getJobIds(rankTestJobs([{ id: 'b' }, { id: 'c' }, { id: 'a' }]))).toEqual(['a', 'b', 'c']);
  });

  it('keeps a job whose company is not in the index', () => {
    expect(rankTestJobs([{ companyId: 'absent' }])[0].job.company.name).toBe('Unnamed company');
  });
});

describe('isMatch', () => {
  it.each([
    [29, false],
    [30, true],
  ])('returns for score %i: %s', (totalScore, expected) => {
    expect(isMatch({ score: { totalScore } })).toBe(expected);
  });
});
