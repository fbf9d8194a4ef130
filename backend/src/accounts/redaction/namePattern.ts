const DIACRITIC = /[\u0300-\u036f]/u;
const DIAERESIS = '\u0308';

/** Characters that have a common substitute and no Unicode decomposition. */
const CHARACTER_PATTERNS: Record<string, string> = {
  "'": "['’ʼ]?",
  '’': "['’ʼ]?",
  ß: '(?:ß|ss)',
  æ: '(?:æ|ae)',
  ø: '(?:ø|oe?)',
  ł: '[łl]',
  đ: '[đd]',
  ı: '[ıi]',
  ё: '[ёе]',
  е: '[ёе]',
  أ: '[أإا]',
  إ: '[أإا]',
  ا: '[أإا]',
};

const CYRILLIC_NOMINATIVE_ENDING = /(?<=.{2})(?:ий|ый|ая|[аяйь])$/iu;
const CYRILLIC_CASE_ENDING = '(?:[аяуюеыиійь]|[ое][йюм]|и[йяюем]|ием|ы[йм]|ая|ую|ого|ому)?';

/** Scripts in which a name touches the neighbouring word or particle. */
export const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

// Digits and underscores are boundaries, so that a user name such as `maya_92` matches.
const WORD_CHARACTER = String.raw`(?!${UNSPACED_SCRIPT.source})[\p{L}\p{M}]`;
// Arabic and Hebrew attach the letters for "and" and "to" to the next word.
const ATTACHED_PREFIX = String.raw`[\u0648\u0644\u05d5\u05dc]`;
export const WORD_START = `(?:(?<!${WORD_CHARACTER})|(?<=(?<!${WORD_CHARACTER})${ATTACHED_PREFIX}))`;
export const WORD_END = `(?!${WORD_CHARACTER})`;

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Separates diacritics from Latin and Greek letters. A full NFD would also split Hangul syllables. */
export function decomposeDiacritics(text: string): string {
  return text.normalize('NFC').replace(/[\p{sc=Latin}\p{sc=Greek}]+/gu, (letters) => letters.normalize('NFD'));
}

function buildSpellingPattern(word: string): string {
  const characterPatterns = [...decomposeDiacritics(word)].map((character) => {
    if (character === DIAERESIS) return 'e?';
    if (DIACRITIC.test(character)) return '';
    return `${CHARACTER_PATTERNS[character.toLowerCase()] ?? escapeRegExp(character)}${DIACRITIC.source}*`;
  });
  return characterPatterns.join('');
}

/** Matches `namePart` in decomposed text: with or without diacritics and, in Cyrillic, in any grammatical case. */
export function buildNamePartPattern(namePart: string): string {
  if (!/^\p{sc=Cyrillic}{3,}$/u.test(namePart)) return buildSpellingPattern(namePart);
  return buildSpellingPattern(namePart.replace(CYRILLIC_NOMINATIVE_ENDING, '')) + CYRILLIC_CASE_ENDING;
}
