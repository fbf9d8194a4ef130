import type { Catalogue, CatalogueJob } from './catalogue';
import { memoizeFunction } from './memoize';
import type { ScoredJob } from './ranking';

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_SEPARATOR_PATTERN = /[-/.,(&]/g;

// Unicode decomposition leaves these characters unchanged.
const ASCII_EQUIVALENTS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', '’': "'" };
const ASCII_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** A term up to this length must start a word, so that `ai` finds `AI/ML` and not `Chennai`. */
const SHORT_TERM_MAX_LENGTH = 2;

/** Removes case and diacritics: `München` becomes `munchen`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(ASCII_EQUIVALENT_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Every word of the result follows a space: `AI/ML` becomes ` ai/ml ai ml`. */
function buildFieldText(field: string): string {
  const text = foldText(field);
  const words = text.replace(WORD_SEPARATOR_PATTERN, ' ');
  return words === text ? ` ${text}` : ` ${text} ${words}`;
}

function buildSearchIndex(catalogue: Catalogue): ReadonlyMap<CatalogueJob, string> {
  const getFieldText = memoizeFunction(buildFieldText);
  return new Map(
    catalogue.jobs.map((job) => {
      const fields = [job.title, job.company.name, job.city].concat(job.primarySkillKeys, job.secondarySkillKeys);
      return [job, fields.map(getFieldText).join('')];
    }),
  );
}

/** Built on first use. Call it before the first keystroke to keep that keystroke fast. */
export const getSearchIndex = memoizeFunction(buildSearchIndex, new WeakMap());

/** Keeps the jobs whose title, company, city or skills contain every term of `searchText` literally. */
export function searchJobs(catalogue: Catalogue, scoredJobs: ScoredJob[], searchText: string): ScoredJob[] {
  let results = scoredJobs;
  for (const term of foldText(searchText).match(/[^\s,]+/g) ?? []) {
    const searchIndex = getSearchIndex(catalogue);
    const mustStartWord = term.length <= SHORT_TERM_MAX_LENGTH && /^[a-z]/.test(term);
    const substring = mustStartWord ? ` ${term}` : term;
    results = results.filter(({ job }) => searchIndex.get(job)?.includes(substring));
  }
  return results;
}
