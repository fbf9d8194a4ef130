const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

// Text copied from a contact card or a right-to-left page carries invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Converts the full-width, Arabic and Persian digits that localised keypads produce to ASCII. */
export function normalizeDigits(text: string): string {
  // In both Arabic blocks the last hexadecimal digit of the code point is the digit's value.
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a small non-negative number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const digits = normalizeDigits(text).trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

export function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
