import { buildTestCatalogue } from '../../tests/jobBuilders';
import { suggestCities } from './citySuggestions';

const CATALOGUE = buildTestCatalogue([{ city: 'München, Pune' }, { city: 'Pune' }, { city: '' }]);

describe('suggestCities', () => {
  it('lists single cities by their number of jobs', () => {
    expect(suggestCities(CATALOGUE, '')).toEqual(['Pune', 'München']);
  });

  it('completes text without diacritics', () => {
    expect(suggestCities(CATALOGUE, 'mun')).toEqual(['München']);
  });
});
