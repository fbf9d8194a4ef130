import { getCountryDataList } from 'countries-list';
import { getCurrency } from 'countries-list/currencies';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';
import { sortByText } from '../common';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  alternativeNames: string[];
  callingCode: string;
}

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  symbol: string;
}

/** Returns undefined for a region that has no phone numbering plan. */
export function getCallingCode(countryCode: string): string | undefined {
  return isSupportedCountry(countryCode) ? getCountryCallingCode(countryCode) : undefined;
}

/** Returns the countries that have a calling code, by name. */
export function listCountries(): Country[] {
  const countries = getCountryDataList().flatMap(({ iso2: code, name, native, alias = [] }) => {
    const callingCode = getCallingCode(code);
    return callingCode ? { code, name, alternativeNames: [native, ...alias], callingCode } : [];
  });
  return sortByText(countries, (country) => country.name);
}

/** Returns each country's main currency, by name. ISO 4217 also lists funds and metals, in which nobody is paid. */
export function listCurrencies(): Currency[] {
  const codes = new Set(getCountryDataList().flatMap((country) => country.currency.slice(0, 1)));
  return sortByText([...codes].map(getCurrency), (currency) => currency.name);
}

/** Falls back to USD when the device reports no known region. */
export function getCountryCurrency(countryCode: string | null): string {
  return getCountryDataList().find(({ iso2 }) => iso2 === countryCode)?.currency[0] ?? 'USD';
}
