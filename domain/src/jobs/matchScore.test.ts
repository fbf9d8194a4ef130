import { buildCandidate, buildJob } from '../../tests/jobBuilders';
import { calculateMatchScore } from './matchScore';

const listSkills = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);

describe('calculateMatchScore', () => {
  it('scores 70 for one of two primary skills, no secondary skills and experience in range', () => {
    const job = buildJob({ primarySkills: ['Go', 'SQL'] });

    expect(calculateMatchScore(buildCandidate(['Go']), job).totalScore).toBe(70);
  });

  it('awards the secondary points in proportion to the skills held', () => {
    const job = buildJob({ secondarySkills: ['Figma', 'Storybook'] });

    expect(calculateMatchScore(buildCandidate(['Figma']), job).secondaryPoints).toBe(12.5);
  });

  it('awards no primary points when the job lists no primary skills', () => {
    expect(calculateMatchScore(buildCandidate(['Go']), buildJob()).primaryPoints).toBe(0);
  });

  it('compares skill names without case and surrounding spaces', () => {
    const job = buildJob({ primarySkills: ['TypeScript '] });

    expect(calculateMatchScore(buildCandidate([' typescript']), job).primaryPoints).toBe(60);
  });

  it.each([
    ['Java', 'JavaScript'],
    ['JS', 'JavaScript'],
    ['C', 'C++'],
    ['C++', 'C#'],
  ])('does not count %s as %s', (heldName, requiredName) => {
    const job = buildJob({ primarySkills: [requiredName] });

    expect(calculateMatchScore(buildCandidate([heldName]), job).primaryPoints).toBe(0);
  });

  it.each([
    ['a repeated skill', ['Go', 'go', 'SQL']],
    ['a blank name', ['Go', ' ', 'SQL']],
  ])('ignores %s in a list', (_, primarySkills) => {
    expect(calculateMatchScore(buildCandidate(['Go']), buildJob({ primarySkills })).primaryPoints).toBe(30);
  });

  it('counts a skill in both lists', () => {
    const job = buildJob({ primarySkills: ['Go'], secondarySkills: ['Go', 'SQL'] });

    expect(calculateMatchScore(buildCandidate(['Go']), job)).toMatchObject({
      primaryPoints: 60,
      secondaryPoints: 12.5,
    });
  });

  it.each([
    [11, 0],
    [12, 15],
    [36, 15],
    [37, 0],
  ])('gives %i months %i points in a range of 12 to 36', (months, expectedPoints) => {
    expect(calculateMatchScore(buildCandidate([], months), buildJob()).experiencePoints).toBe(expectedPoints);
  });

  it('rounds an exact half up when the floating-point sum is just below it', () => {
    const job = buildJob({ primarySkills: listSkills('p', 9), secondarySkills: listSkills('s', 6) });
    const candidate = buildCandidate([...listSkills('p', 8), ...listSkills('s', 1)], 0);

    expect(calculateMatchScore(candidate, job).totalScore).toBe(58);
  });
});
