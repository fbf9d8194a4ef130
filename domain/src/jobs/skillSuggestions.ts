import { normalizeName } from '../common';
import type { Catalogue } from './catalogue';
import { isLearnableSkill } from './learnableSkills';
import { incrementCount, type NameFrequency } from './nameFrequencies';
import { getNameKeys } from './nameKeys';
import { getAliasKeys } from './skillAliases';
import { getSkillVocabulary, getVariantKey, type VocabularySkill } from './skillVocabulary';

export type SkillSuggestion = NameFrequency;

const MAX_SUGGESTION_COUNT = 8;

/** Returns the spelling that most jobs use, if it differs from `skillName` by spaces or punctuation. */
export function findCommonSpelling(catalogue: Catalogue, skillName: string): VocabularySkill | null {
  const variantKey = getVariantKey(skillName);
  const commonSkill = getSkillVocabulary(catalogue).find((skill) => skill.variantKey === variantKey);
  return commonSkill && commonSkill.key !== normalizeName(skillName) ? commonSkill : null;
}

function findCommonSpellings(catalogue: Catalogue, skillNames: readonly string[]): VocabularySkill[] {
  return skillNames.flatMap((skillName) => findCommonSpelling(catalogue, skillName) ?? []);
}

/** Orders by kind of match (alias or whole name, prefix, substring), then by frequency. */
function findSkillsByText(catalogue: Catalogue, text: string): VocabularySkill[] {
  const vocabulary = getSkillVocabulary(catalogue);
  const variantKey = getVariantKey(text);
  const aliasKeys = getAliasKeys(variantKey);
  const prefix = normalizeName(text);
  return [
    ...vocabulary.filter((skill) => aliasKeys.includes(skill.variantKey)),
    ...vocabulary.filter((skill) => skill.key.startsWith(prefix)),
    ...vocabulary.filter((skill) => variantKey !== '' && skill.variantKey.includes(variantKey)),
  ];
}

/** Orders by how often jobs list a skill together with the held ones, then by frequency. */
function findRelatedSkills(catalogue: Catalogue, heldKeys: ReadonlySet<string>): VocabularySkill[] {
  const weightsByKey = new Map<string, number>();
  for (const job of catalogue.jobs) {
    const skillKeys = job.primarySkillKeys.concat(job.secondarySkillKeys);
    const heldCount = skillKeys.filter((key) => heldKeys.has(key)).length;
    if (heldCount === 0) continue;
    // Cubed, so that jobs close to the whole profile outweigh those that share one common skill with it.
    skillKeys.forEach((key) => incrementCount(weightsByKey, key, heldCount ** 3));
  }
  return getSkillVocabulary(catalogue)
    .filter((skill) => isLearnableSkill(skill.key))
    .map((skill) => ({ skill, weight: weightsByKey.get(skill.key) ?? 0 }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ skill }) => skill);
}

/** Completes `text`. For blank text it offers the common spellings of `heldNames`, then related skills. */
export function suggestSkills(catalogue: Catalogue, text: string, heldNames: readonly string[]): SkillSuggestion[] {
  const heldKeys = new Set(getNameKeys(heldNames));
  const skills =
    text.trim() === ''
      ? [...findCommonSpellings(catalogue, heldNames), ...findRelatedSkills(catalogue, heldKeys)]
      : findSkillsByText(catalogue, text);

  const suggestions: SkillSuggestion[] = [];
  const seenVariantKeys = new Set<string>();
  for (const { key, variantKey, name, jobCount } of skills) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    if (!seenVariantKeys.has(variantKey) && !heldKeys.has(key)) suggestions.push({ name, jobCount });
    seenVariantKeys.add(variantKey);
  }
  return suggestions;
}
