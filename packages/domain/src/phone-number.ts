import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export type PhoneNumberResult =
  | { isValid: true; phone: string; region: string | undefined }
  | { isValid: false; reason: 'invalid' };

export function normalizePhoneNumber(input: string, defaultRegion = ''): PhoneNumberResult {
  const phoneNumber = parsePhoneNumberFromString(
    input,
    isSupportedCountry(defaultRegion) ? defaultRegion : undefined,
  );
  if (!phoneNumber?.isValid()) return { isValid: false, reason: 'invalid' };
  return { isValid: true, phone: phoneNumber.number, region: phoneNumber.country };
}
