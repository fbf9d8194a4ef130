import { findCommonSpelling, suggestCities, suggestSkills } from '@rolelight/domain';
import type { SkillSuggestion } from '@rolelight/domain';
import { useMemo } from 'react';
import { useCatalogue } from './catalogue';

/** For blank `text` the suggestions relate to `heldNames`, which should keep its identity between renders. */
export function useSkillSuggestions(text: string, heldNames: readonly string[]): SkillSuggestion[] {
  const { data: catalogue } = useCatalogue();
  return useMemo(() => (catalogue ? suggestSkills(catalogue, text, heldNames) : []), [catalogue, text, heldNames]);
}

/** Null unless most jobs spell `skillName` with other spaces or punctuation. */
export function useCommonSkillSpelling(skillName: string): SkillSuggestion | null {
  const { data: catalogue } = useCatalogue();
  return useMemo(() => (catalogue ? findCommonSpelling(catalogue, skillName) : null), [catalogue, skillName]);
}

export function useCitySuggestions(text: string): string[] {
  const { data: catalogue } = useCatalogue();
  return useMemo(() => (catalogue ? suggestCities(catalogue, text) : []), [catalogue, text]);
}
