import { currencies } from 'countries-list/currencies';
import { normalizeDigits } from './numbers';

const MULTIPLIERS = new Map([
  ['k', 1e3],
  ['l', 1e5],
  ['lac', 1e5],
  ['lacs', 1e5],
  ['lakh', 1e5],
  ['lakhs', 1e5],
  ['lpa', 1e5],
  ['m', 1e6],
  ['million', 1e6],
  ['cr', 1e7],
  ['crore', 1e7],
  ['crores', 1e7],
]);

const AMOUNT_PATTERN = /^(\D*)(\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
const CURRENCY_SIGN_PATTERN = /[$£¥֏฿\u20a0-\u20cf]/g;
const PREFIXED_DOLLAR_PATTERN = /^[a-z]{1,2}\$/;
// Marks a whole amount, as in `85.000,-` and `12,00,000/-`.
const NO_FRACTION_MARK_PATTERN = /^[.,/][-–]+/;
const PER_YEAR_PATTERN = /(\/ ?(year|yr)| (per|a) (year|annum)| p\.? ?a\.?)$/;
// One or two digits after the last separator are a fraction; three are a group of thousands.
const FRACTION_PATTERN = /^(.+)([.,])(\d{1,2})$/;
// Groups of three digits, or the Indian system's groups of two before a last group of three.
const GROUPED_INTEGER_PATTERNS = [/^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/, /^[1-9]\d?([, ])(\d{2}\1)+\d{3}$/];

function isInteger(text: string): boolean {
  return /^\d+$/.test(text) || GROUPED_INTEGER_PATTERNS.some((pattern) => pattern.test(text));
}

function parseGroupedNumber(text: string): number | null {
  const [, integerText = text, decimalSeparator, fractionText = '0'] = FRACTION_PATTERN.exec(text) ?? [];
  if (!isInteger(integerText) || (decimalSeparator && integerText.includes(decimalSeparator))) return null;
  return Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
}

function isCurrencyWord(word: string): boolean {
  const name = word.replace(/\.$/, '');
  return Object.entries(currencies).some(([code, { symbol }]) =>
    [code, symbol].some((spelling) => spelling.toLowerCase() === name),
  );
}

function splitWords(text: string): string[] {
  return text.replace(CURRENCY_SIGN_PATTERN, ' ').split(/\s+/).filter(Boolean);
}

/** Parses one non-negative amount, such as `85k` or `€45.000,00`. Returns null where it would have to guess. */
export function parseSalaryAmount(text: string): number | null {
  const normalizedText = normalizeDigits(text).trim().toLowerCase().replace(PREFIXED_DOLLAR_PATTERN, '');
  const [, prefix = '', numberText = '', suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const suffixWords = splitWords(suffix.replace(NO_FRACTION_MARK_PATTERN, '').replace(PER_YEAR_PATTERN, ''));
  const multiplier = MULTIPLIERS.get(suffixWords[0] ?? '');
  const otherWords = [...splitWords(prefix), ...suffixWords.slice(multiplier ? 1 : 0)];
  const amount = parseGroupedNumber(numberText);
  if (amount === null || !otherWords.every(isCurrencyWord)) return null;
  if (!multiplier) return amount;

  // "1.250m" is 1.25 million to some readers and 1,250 million to others.
  const isAmbiguous = /[.,]\d{3}$/.test(numberText);
  return isAmbiguous ? null : Math.round(amount * multiplier);
}
