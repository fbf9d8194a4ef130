// Employers also fill the skill lists with job titles, general requirements and single words cut from a phrase.
const JOB_TITLE_PATTERN = /\s(administrator|analyst|architect|consultant|developer|engineer|scientist|specialist)$/;
const REQUIREMENT_PATTERN = /\b(degree|years?)\b/;
const GENERIC_WORDS = new Set([
  'analysis',
  'analytical',
  'basic',
  'collection',
  'data',
  'development',
  'engineering',
  'intelligence',
  'languages',
  'learning',
  'machine',
  'microsoft',
  'process',
  'processing',
  'requirements',
  'science',
  'senior',
  'usage',
]);

/** Whether the app may recommend `skillKey` unprompted. Other entries still count in the score. */
export function isLearnableSkill(skillKey: string): boolean {
  return !GENERIC_WORDS.has(skillKey) && !JOB_TITLE_PATTERN.test(skillKey) && !REQUIREMENT_PATTERN.test(skillKey);
}
