import { foldText, memoizeFunction } from '../common';
import type { CatalogueJob } from './catalogue';
import type { ScoredJob } from './ranking';

const WORD_SEPARATOR_PATTERN = /[-/.,(&]/g;

/** A term up to this length must start a word, so that `ai` finds `AI/ML` and not `Chennai`. */
const SHORT_TERM_MAX_LENGTH = 2;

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
