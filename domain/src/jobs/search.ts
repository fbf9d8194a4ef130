import type { CatalogueJob } from './catalogue';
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

const getFieldText = memoizeFunction(buildFieldText);

function buildJobText(job: CatalogueJob): string {
  const fields = [job.title, job.company.name, job.city].concat(job.primarySkillKeys, job.secondarySkillKeys);
  return fields.map(getFieldText).join('');
}

const getJobText = memoizeFunction(buildJobText, new WeakMap());

/**
 * Returns the searchable text of each job, in the order of `scoredJobs`: an array is faster to scan
 * than a map. Built on first use, so call it before the first keystroke.
 */
export const getSearchTexts = memoizeFunction(
  (scoredJobs: readonly ScoredJob[]): readonly string[] => scoredJobs.map(({ job }) => getJobText(job)),
  new WeakMap(),
);

function buildSubstring(term: string): string {
  return term.length <= SHORT_TERM_MAX_LENGTH && /^[a-z]/.test(term) ? ` ${term}` : term;
}

/** Keeps the jobs whose title, company, city or skills contain every term of `searchText` literally. */
export function searchJobs(scoredJobs: ScoredJob[], searchText: string): ScoredJob[] {
  const terms = foldText(searchText).match(/[^\s,]+/g);
  if (!terms) return scoredJobs;

  const substrings = terms.map(buildSubstring);
  const jobTexts = getSearchTexts(scoredJobs);
  return scoredJobs.filter((_, index) => substrings.every((substring) => jobTexts[index]?.includes(substring)));
}
