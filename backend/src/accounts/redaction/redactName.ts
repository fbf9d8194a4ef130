import { COMMON_WORDS } from './commonWords';
import { buildNamePartPattern, decomposeDiacritics, UNSPACED_SCRIPT, WORD_END, WORD_START } from './namePattern';
import { redactUnspacedName } from './redactUnspacedName';

const NAME_PART = /[\p{L}\p{M}]+(?:['’][\p{L}\p{M}]+)*/gu;
// Between two parts: spaces with an optional middle initial, the punctuation of a user name, or nothing.
const PART_SEPARATOR = String.raw`(?:\p{Zs}+(?:\p{L}\.\p{Zs}*)?|[._-])?`;

/** Keeps the lower-case common words at either end of `match`, such as the verb in "Will will". */
function replaceBetweenCommonWords(match: string, placeholder: string): string {
  const words = match.split(' ');
  const isNameByIndex = words.map((word) => !COMMON_WORDS.has(word));
  if (!isNameByIndex.includes(true)) return match;
  const leadingWords = words.slice(0, isNameByIndex.indexOf(true));
  const trailingWords = words.slice(isNameByIndex.lastIndexOf(true) + 1);
  return [...leadingWords, placeholder, ...trailingWords].join(' ');
}

function redactSpacedName(text: string, nameParts: string[], placeholder: string): string {
  if (nameParts.length === 0) return text;
  const anyPart = `(?:${nameParts.map(buildNamePartPattern).join('|')})`;
  const partSequence = new RegExp(`${WORD_START}${anyPart}(?:${PART_SEPARATOR}${anyPart}){0,5}${WORD_END}`, 'giu');
  const lowerCaseFullName = nameParts.join(' ').toLowerCase();

  return decomposeDiacritics(text)
    .replace(partSequence, (match) => {
      const isFullName = nameParts.length > 1 && match.toLowerCase() === lowerCaseFullName;
      return isFullName ? placeholder : replaceBetweenCommonWords(match, placeholder);
    })
    .normalize('NFC');
}

/** Replaces `fullName` and each of its parts, in any order and letter case. An initial alone is kept. */
export function redactName(text: string, fullName: string, placeholder: string): string {
  const nameParts = [...new Set(fullName.normalize('NFC').match(NAME_PART))];
  const unspacedParts = nameParts.filter((part) => UNSPACED_SCRIPT.test(part));
  const spacedParts = nameParts.filter((part) => !UNSPACED_SCRIPT.test(part) && part.length > 1);
  return redactUnspacedName(redactSpacedName(text, spacedParts, placeholder), unspacedParts, placeholder);
}
