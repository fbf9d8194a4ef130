import { z } from 'zod';
import { buildCalendarDate, EARLIEST_YEAR, normalizeDigits } from '../../profile';
import { ImportError } from './importedProfile';

const LATEST_YEAR = 2099;

// English names, then the abbreviations of German, French, Spanish, Portuguese, Italian and Dutch spreadsheets.
const MONTH_SPELLINGS = [
  'january jan janv ene gen',
  'february feb févr fev',
  'march mar mär märz mrz mars mrt',
  'april apr avr abr',
  'may mai mag mei',
  'june jun juni juin giu',
  'july jul juli juil lug',
  'august aug août ago',
  'september sep sept set',
  'october oct okt out ott',
  'november nov',
  'december dec dez déc dic',
];

const TIME_PATTERN = /(t|,? )\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(st|nd|rd|th)\b/;
// A year in a column that is formatted as numbers: 2,017 or 2017.0.
const FORMATTED_YEAR_PATTERN = /^([12])[,. ]?(\d{3})(?:[.,]0+)?$/;
const ONGOING_PATTERN = /^(|present|current|currently|now|today|ongoing|till date|to date)$/i;

/** Keyed by layout, in which `Y` is four digits, `n` is one or two digits and `M` is a month's name. */
const PART_ORDERS: Record<string, string> = {
  Y: 'y',
  Yn: 'ym',
  YM: 'ym',
  nY: 'my',
  MY: 'my',
  Mn: 'my',
  Ynn: 'ymd',
  YMn: 'ymd',
  nMY: 'dmy',
  nMn: 'dmy',
  MnY: 'mdy',
};

export interface ImportedDate {
  /** `YYYY-MM-DD`. A missing month or day is 1. */
  date: string;
  hasMonth: boolean;
}

function getLayoutSymbol(token: string): string {
  if (/^[12]\d{3}$/.test(token)) return 'Y';
  if (/^\d{1,2}$/.test(token)) return 'n';
  return /^\d+$/.test(token) ? '?' : 'M';
}

/** Returns 0 for a word that names no month. */
function parseToken(token: string): number {
  return Number(token) || MONTH_SPELLINGS.findIndex((spellings) => spellings.split(' ').includes(token)) + 1;
}

function getNumericPartOrder(text: string, [first = 0, second = 0]: number[]): string {
  if (second > 12) return 'mdy';
  // Dots are used only in countries that write the day first.
  if (first > 12 || first === second || text.includes('.')) return 'dmy';
  throw new ImportError(`The day and month of "${text}" could be either way round. Write it like "Apr 2017".`);
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (1900 + year >= EARLIEST_YEAR ? 1900 : 2000);
}

/** Throws an ImportError when `text` is not a date or is ambiguous. */
export function parseImportedDate(text: string): ImportedDate {
  const dateText = normalizeDigits(text)
    .toLowerCase()
    .replace(FORMATTED_YEAR_PATTERN, '$1$2')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1');
  const tokens = dateText.match(/\d+|[^\d\s.,/'’-]+/g) ?? [];
  const values = tokens.map(parseToken);
  const layout = tokens.map(getLayoutSymbol).join('');
  const partOrder = layout === 'nnY' ? getNumericPartOrder(dateText, values) : (PART_ORDERS[layout] ?? '');
  const [yearValue = NaN, month, day] = ['y', 'm', 'd'].map((part) => values[partOrder.indexOf(part)]);
  const year = expandYear(yearValue);
  const date = buildCalendarDate(year, month ?? 1, day);
  if (year < EARLIEST_YEAR || year > LATEST_YEAR || !z.regexes.date.test(date)) {
    throw new ImportError(`"${text}" isn't a date that Rolelight can read. Write it like "Apr 2017".`);
  }
  return { date, hasMonth: month !== undefined };
}

/** Returns null for an entry that has not ended. */
export function parseImportedEndDate(text: string): ImportedDate | null {
  return ONGOING_PATTERN.test(text) ? null : parseImportedDate(text);
}
