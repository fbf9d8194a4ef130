import { formatCount, getInitials } from './text';

it.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [999, '999 jobs'],
  [2000, '2,000 jobs'],
  [1234567, '1,234,567 jobs'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'job')).toBe(expectedText);
});

it('rounds a fractional count to two decimals', () => {
  expect(formatCount(4 / 3, 'year')).toBe('1.33 years');
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'company', 'companies')).toBe('2 companies');
});

it.each([
  ['Maya Example', 'ME'],
  ['  maya  van der berg ', 'MB'],
  ['José Muñoz', 'JM'],
  ['E\u0301lodie Roux', 'ÉR'],
  ['李明', '李'],
  ['अनु शर्मा', 'अश'],
  ["O'Neil", 'O'],
  ['🚀 (Acme) & Co', 'AC'],
  ['---', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('returns one initial for a monogram', () => {
  expect(getInitials('Kestrel Pay', 1)).toBe('K');
});
