import { buildCandidate, buildTestCatalogue } from '../../tests/jobBuilders';
import { findBestSkillGain, partitionSkills } from './jobSkills';

describe('partitionSkills', () => {
  it("lists each skill once, in the job's first spelling", () => {
    expect(partitionSkills([' SQL', 'Go', 'sql', '', 'AWS'], buildCandidate(['sql']))).toEqual({
      heldNames: ['SQL'],
      missingNames: ['Go', 'AWS'],
    });
  });
});

describe('findBestSkillGain', () => {
  const [job] = buildTestCatalogue([{ primarySkills: ['Go', 'SQL', 'AWS'], secondarySkills: ['Kafka'] }]).jobs;

  it('prefers a secondary skill that is worth more than a primary one', () => {
    expect(findBestSkillGain(job, buildCandidate(['Go']))).toEqual({ skillName: 'Kafka', totalScore: 60 });
  });

  it('prefers a real skill to a generic word', () => {
    const [untidyJob] = buildTestCatalogue([{ primarySkills: ['Data', 'SQL'] }]).jobs;

    expect(findBestSkillGain(untidyJob, buildCandidate())).toEqual({ skillName: 'SQL', totalScore: 70 });
  });

  it('returns null when no skill is missing', () => {
    expect(findBestSkillGain(job, buildCandidate(['Go', 'SQL', 'AWS', 'Kafka']))).toBeNull();
  });
});
