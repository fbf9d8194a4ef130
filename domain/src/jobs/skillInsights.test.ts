import fc from 'fast-check';
import { buildCandidate, buildTestCatalogue, getJobIds } from '../../tests/jobBuilders';
import { calculateMatchScore } from './matchScore';
import { rankJobs } from './ranking';
import { findSkillInsights } from './skillInsights';

function findInsights(catalogue, skillNames) {
  const candidate = buildCandidate(skillNames);
  return findSkillInsights(catalogue, rankJobs(catalogue, candidate), candidate);
}

function findInsightNames(skillLists, skillNames) {
  const catalogue = buildTestCatalogue(skillLists.map((primarySkills) => ({ primarySkills })));
  return findInsights(catalogue, skillNames).map(({ skillName }) => skillName);
}

describe('findSkillInsights', () => {
  it('ignores jobs that already score 70', () => {
    expect(findInsightNames([['Go', 'SQL']], ['Go'])).toEqual([]);
  });

  it('does not recommend a job title', () => {
    expect(findInsightNames([['Data Scientist'], ['Data Scientist'], ['Python']], ['SQL'])).toEqual(['Python']);
  });

  it('breaks a tie towards the jobs that use held skills', () => {
    expect(findInsightNames([['Excel'], ['Go', 'Kafka', 'Redis']], ['Go'])).toEqual(['Kafka', 'Redis', 'Excel']);
  });
});

describe('findSkillInsights on generated catalogues', () => {
  const SKILL_NAMES = ['Go', 'SQL', 'AWS', 'C', 'C++', 'Node.js', 'NodeJS', 'Excel'];
  const PARAMETERS = { seed: 20_270_108, numRuns: 200 };
  const skillList = fc.array(fc.constantFrom(...SKILL_NAMES, 'go', ' sql ', ''), { maxLength: 5 });
  const job = fc.record({ primarySkills: skillList, secondarySkills: skillList, minExpMonths: fc.constantFrom(0, 30) });
  const catalogues = fc.array(job, { minLength: 5, maxLength: 30 }).map(buildTestCatalogue);

  function findLiftedJobIds(catalogue, heldNames, addedName) {
    const isGoodMatch = (skillNames, job) => calculateMatchScore(buildCandidate(skillNames), job).totalScore >= 70;
    return catalogue.jobs
      .filter((job) => !isGoodMatch(heldNames, job) && isGoodMatch([...heldNames, addedName], job))
      .map(({ id }) => id);
  }

  it('states exactly the jobs that adding the suggested skill lifts', () => {
    fc.assert(
      fc.property(catalogues, skillList, (catalogue, heldNames) => {
        const insights = findInsights(catalogue, heldNames);

        expect(insights.map(({ liftedJobs }) => getJobIds(liftedJobs).sort())).toEqual(
          insights.map(({ skillName }) => findLiftedJobIds(catalogue, heldNames, skillName).sort()),
        );
      }),
      PARAMETERS,
    );
  });

  it('returns the five highest counts in descending order', () => {
    fc.assert(
      fc.property(catalogues, skillList, (catalogue, heldNames) => {
        const expectedCounts = SKILL_NAMES.map((name) => findLiftedJobIds(catalogue, heldNames, name).length)
          .filter((count) => count > 0)
          .sort((first, second) => second - first)
          .slice(0, 5);

        expect(findInsights(catalogue, heldNames).map(({ liftedJobs }) => liftedJobs.length)).toEqual(expectedCounts);
      }),
      PARAMETERS,
    );
  });
});
