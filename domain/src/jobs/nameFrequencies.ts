import { memoizeFunction, normalizeName } from '../common';
import { getNameKeys } from './nameKeys';

export interface NameFrequency {
  /** The most common spelling. */
  name: string;
  jobCount: number;
}

export function incrementCount(countsByKey: Map<string, number>, key: string, amount = 1): void {
  countsByKey.set(key, (countsByKey.get(key) ?? 0) + amount);
}

function sortByCount(countsByKey: ReadonlyMap<string, number>): [string, number][] {
  return [...countsByKey].sort((first, second) => second[1] - first[1] || (first[0] < second[0] ? -1 : 1));
}

/** Counts the jobs that list each name, ignoring case and surrounding spaces. The most frequent name comes first. */
export function countNames(namesByJob: readonly string[][]): NameFrequency[] {
  const getKey = memoizeFunction(normalizeName);
  const countsBySpelling = new Map<string, number>();
  const jobCountsByKey = new Map<string, number>();
  for (const names of namesByJob) {
    names.forEach((spelling) => incrementCount(countsBySpelling, spelling));
    getNameKeys(names, getKey).forEach((key) => incrementCount(jobCountsByKey, key));
  }
  // In ascending order, so that the most common spelling of a key is set last.
  const spellingCounts = sortByCount(countsBySpelling).reverse();
  const spellingsByKey = new Map(spellingCounts.map(([spelling]) => [getKey(spelling), spelling.trim()]));
  return sortByCount(jobCountsByKey).map(([key, jobCount]) => ({ name: spellingsByKey.get(key) ?? key, jobCount }));
}
