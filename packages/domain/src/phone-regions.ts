import {
  AsYouType,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';

export type PhoneRegion = CountryCode;

export const PHONE_REGIONS: readonly PhoneRegion[] = getCountries();

export function isPhoneRegion(region: string | null): region is PhoneRegion {
  return region !== null && isSupportedCountry(region);
}

export function isCallingCode(digits: string): boolean {
  return PHONE_REGIONS.some((region) => getCountryCallingCode(region) === digits);
}

export function formatCallingCode(region: PhoneRegion): string {
  return `+${getCountryCallingCode(region)}`;
}

/** Formats a number that is still being typed. `region` differs when the text has a country code. */
export function parsePartialPhoneNumber(
  text: string,
  defaultRegion: PhoneRegion,
): { formattedText: string; region: PhoneRegion } {
  const formatter = new AsYouType(defaultRegion);
  const formattedText = formatter.input(text);
  const typedRegion = formatter.isInternational() ? formatter.getCountry() : undefined;
  return { formattedText, region: typedRegion ?? defaultRegion };
}
