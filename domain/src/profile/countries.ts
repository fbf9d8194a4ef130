import { getCountryDataList } from 'countries-list';
import { getCurrency } from 'countries-list/currencies';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';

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

function compareByName(first: { name: string }, second: { name: string }): number {
  return first.name.localeCompare(second.name);
}

/** Returns the countries that have a phone numbering plan, by name. */
export function listCountries(): Country[] {
  const countries = getCountryDataList().flatMap(({ iso2: code, name, native, alias = [] }) =>
    isSupportedCountry(code)
      ? { code, name, alternativeNames: [native, ...alias], callingCode: getCountryCallingCode(code) }
      : [],
  );
  return countries.sort(compareByName);
}

/** Returns each country's main currency, by name. ISO 4217 also lists funds and metals, in which nobody is paid. */
export function listCurrencies(): Currency[] {
  const codes = new Set(getCountryDataList().flatMap((country) => country.currency.slice(0, 1)));
  return [...codes].map(getCurrency).sort(compareByName);
}
