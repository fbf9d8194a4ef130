const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Unicode decomposition leaves these characters unchanged.
const ASCII_EQUIVALENTS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', '’': "'" };
const ASCII_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes case and diacritics: `München` becomes `munchen`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(ASCII_EQUIVALENT_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character);
}
