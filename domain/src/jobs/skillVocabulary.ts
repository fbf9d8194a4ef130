import { foldText, memoizeFunction, normalizeName } from '../common';
import type { Catalogue } from './catalogue';
import { countNames, type NameFrequency } from './nameFrequencies';

export interface VocabularySkill extends NameFrequency {
  key: string;
  variantKey: string;
}

/** Equal for spellings that differ only by spaces or punctuation. `+` and `#` stay, as in C++ and C#. */
export function getVariantKey(skillName: string): string {
  return foldText(skillName).replace(/[\s.,:;_/()'&-]/g, '');
}

function buildSkillVocabulary(catalogue: Catalogue): VocabularySkill[] {
  const skillNamesByJob = catalogue.jobs.map((job) => job.primarySkills.concat(job.secondarySkills));
  return countNames(skillNamesByJob).map(({ name, jobCount }) => ({
    name,
    jobCount,
    key: normalizeName(name),
    variantKey: getVariantKey(name),
  }));
}

/** Every skill of the open jobs, the most frequent first. Built on first use. */
export const getSkillVocabulary = memoizeFunction(buildSkillVocabulary, new WeakMap());
