import { BLANK_PROFILE_FIELDS } from '../records';
import type { ProfileFields } from '../records';
import { calculateCompleteness } from './completeness';

const basics = { fullName: '李明', email: 'li@example.com', phone: '+442079460958', city: 'London' };
const skill = { id: 'a', name: 'SQL', kind: 'primary', years: 2, level: 'expert' } as const;
const education = { a: { id: 'a', institution: 'UCL', qualification: 'BSc', startYear: 2015, endYear: 2018 } };

it.each<[string, Partial<ProfileFields>, number]>([
  ['a blank profile', {}, 0],
  ['basics without a headline', basics, 20],
  ['basics without a city', { ...basics, city: '' }, 0],
  ['a primary skill', { skills: { a: skill } }, 20],
  ['only a secondary skill', { skills: { a: { ...skill, kind: 'secondary' } } }, 0],
  ['no work experience yet', { hasNoExperience: true }, 20],
  ['all five sections', { ...basics, skills: { a: skill }, hasNoExperience: true, education, introVideoId: 'v' }, 100],
])('scores %s', (_description, fields, expectedPercentage) => {
  expect(calculateCompleteness({ ...BLANK_PROFILE_FIELDS, ...fields })).toBe(expectedPercentage);
});
