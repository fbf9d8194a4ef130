import { randomUUID } from 'node:crypto';
import { BLANK_PROFILE_FIELDS } from '../../records';
import type { ProfileFields } from '../../records';
import { buildImportChanges, getImportLimitError } from './changes';
import { parseJsonResume } from './jsonResume';
import { buildImportReview, isReviewEmpty } from './review';

const RESUME = {
  basics: { name: 'Zoë Lindqvist', label: 'Developer' },
  work: [{ name: 'Kestrel Pay', position: 'Developer', startDate: '2022-05' }],
  education: [{ institution: 'Leeds', studyType: 'BSc', startDate: '2016' }],
  skills: ['Go'],
};

function reviewResume(resume: object, fields: Partial<ProfileFields> = {}) {
  return buildImportReview(parseJsonResume(JSON.stringify(resume)), { ...BLANK_PROFILE_FIELDS, ...fields });
}

function importResume(resume: object, fields: Partial<ProfileFields> = {}) {
  return buildImportChanges(reviewResume(resume, fields), { level: 'beginner', years: 2 }, randomUUID);
}

function listSkillNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Skill ${index}`);
}

it('fills empty fields and leaves saved ones unless they are chosen', () => {
  expect(importResume({ basics: RESUME.basics }, { fullName: 'Maya Okafor' })).toEqual({ headline: 'Developer' });
});

it('finds nothing new in a file that was imported before', () => {
  expect(isReviewEmpty(reviewResume(RESUME, importResume(RESUME)))).toBe(true);
});

it("applies the candidate's answer only where the file states nothing", () => {
  const { skills = {} } = importResume({ skills: [{ name: 'Go', level: 'Expert' }] });

  expect(Object.values(skills)).toMatchObject([{ name: 'Go', level: 'expert', years: 2 }]);
});

it('suggests 5 primary and 20 secondary skills out of 48', () => {
  const kinds = reviewResume({ skills: listSkillNames(48) }).skills.map(({ kind }) => kind);

  expect(kinds).toEqual([...Array(5).fill('primary'), ...Array(20).fill('secondary'), ...Array(23).fill(null)]);
});

it('names the limit that a selection exceeds', () => {
  const review = reviewResume({ skills: listSkillNames(17) });
  const skills = review.skills.map((skill) => ({ ...skill, kind: 'primary' as const }));

  expect(getImportLimitError({ ...review, skills }, BLANK_PROFILE_FIELDS)).toBe(
    'You can have up to 15 primary skills. Choose 2 fewer.',
  );
});

it('preselects only as many roles as the profile can hold', () => {
  const work = Array.from({ length: 52 }, (_, index) => ({ ...RESUME.work[0], name: `Client ${index}` }));

  expect(Object.keys(importResume({ work }).experience ?? {})).toHaveLength(50);
});
