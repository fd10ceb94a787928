import { isPhoneRegion, type PhoneRegion } from '@potluck/domain/phone-regions';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import nativeCountryNames from 'countries-list/minimal/countries.native.min.json';
import { getLocales } from 'expo-localization';

const FALLBACK_REGION = 'US';

const COUNTRY_ALIASES: Partial<Record<PhoneRegion, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  US: 'USA America',
};

export function getDeviceRegion(): PhoneRegion {
  return (
    getLocales()
      .map(({ regionCode }) => regionCode)
      .find(isPhoneRegion) ?? FALLBACK_REGION
  );
}

export function getCountryName(region: PhoneRegion): string {
  return countryNames[region];
}

export function getCountryKeywords(region: PhoneRegion): string {
  return [region, nativeCountryNames[region], COUNTRY_ALIASES[region]].join(' ');
}
