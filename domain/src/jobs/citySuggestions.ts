import { foldText, memoizeFunction } from '../common';
import type { Catalogue } from './catalogue';
import { countNames } from './nameFrequencies';

const MAX_SUGGESTION_COUNT = 6;

function listCityNames(catalogue: Catalogue): string[] {
  return countNames(catalogue.jobs.map((job) => job.city.split(','))).map(({ name }) => name);
}

const getCityNames = memoizeFunction(listCityNames, new WeakMap());

/** Returns the cities with the most open jobs among those that contain `text`. */
export function suggestCities(catalogue: Catalogue, text: string): string[] {
  const foldedText = foldText(text.trim());
  return getCityNames(catalogue)
    .filter((cityName) => foldText(cityName).includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
