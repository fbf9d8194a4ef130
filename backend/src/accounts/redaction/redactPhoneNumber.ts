import { parsePhoneNumberFromString } from 'libphonenumber-js';

// A shorter run of digits is more likely an amount or a year than a number without its area code.
const LOCAL_NUMBER_MIN_LENGTH = 7;
const DIGIT_SEPARATOR = String.raw`[\s\p{Pd}\p{Cf}()./]{0,3}`;
/** The code point of zero in ASCII, Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the digits of the international, national and local forms of an E.164 number. */
function listDigitSequences(phone: string): string[] {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return [extractDigits(phone)].filter((digits) => digits.length >= LOCAL_NUMBER_MIN_LENGTH);

  const { countryCallingCode, nationalNumber } = phoneNumber;
  const nationalForms = [extractDigits(phoneNumber.formatNational()), `0${nationalNumber}`, nationalNumber];
  const prefixes = [`011${countryCallingCode}`, `00${countryCallingCode}`, countryCallingCode, ''];
  const localForms = [...nationalNumber]
    .map((_, index) => nationalNumber.slice(index))
    .filter((digits) => digits.length >= LOCAL_NUMBER_MIN_LENGTH);
  return [...prefixes.flatMap((prefix) => nationalForms.map((digits) => prefix + digits)), ...localForms];
}

function buildDigitPattern(digit: string): string {
  return `[${String.fromCodePoint(...ZERO_CODE_POINTS.map((zero) => zero + Number(digit)))}]`;
}

/** Replaces the E.164 number `phone` with any dialling prefix and grouping. Other numbers are kept. */
export function redactPhoneNumber(text: string, phone: string, placeholder: string): string {
  const patterns = listDigitSequences(phone).map((digits) => [...digits].map(buildDigitPattern).join(DIGIT_SEPARATOR));
  if (patterns.length === 0) return text;
  // The opening parenthesis belongs to the number only when it encloses a country or area code.
  const prefix = String.raw`(?:\+?\((?=\+?\p{Nd}{1,5}\)))?[+＋]?`;
  return text.replace(
    new RegExp(String.raw`${prefix}(?<!\p{Nd})(?:${patterns.join('|')})(?!\p{Nd})`, 'gu'),
    placeholder,
  );
}
