import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeDigits } from './numbers';

/** Returns the E.164 form of `text`, or null if it is not valid. `countryCode` applies to national numbers only. */
export function parsePhoneNumber(text: string, countryCode: string): string | null {
  const upperCaseCode = countryCode.toUpperCase();
  const defaultCountry = isSupportedCountry(upperCaseCode) ? upperCaseCode : undefined;
  const numberText = normalizeDigits(text).trim();
  // People write 00 for + also where the country's own international prefix differs, such as 011 in the US.
  const phoneNumber = [numberText, numberText.replace(/^\(?00/, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, defaultCountry))
    .find((parsedNumber) => parsedNumber?.isValid());
  return phoneNumber?.number ?? null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

/** Leaves out the calling code, unless no country can be derived from it. */
export function formatNationalPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  return phoneNumber?.country ? phoneNumber.formatNational() : e164Number;
}

export function getPhoneCountryCode(e164Number: string): string | undefined {
  return parsePhoneNumberFromString(e164Number)?.country;
}
