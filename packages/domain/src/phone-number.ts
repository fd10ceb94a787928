import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js';

export type InvalidPhoneReason =
  'empty' | 'notANumber' | 'unknownCountryCode' | 'tooShort' | 'tooLong' | 'invalid';

export type PhoneNumberResult =
  | { isValid: true; phone: string; region: string | undefined }
  | { isValid: false; reason: InvalidPhoneReason };

const LENGTH_FAILURE_REASONS = {
  NOT_A_NUMBER: 'notANumber',
  INVALID_COUNTRY: 'unknownCountryCode',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_LENGTH: 'invalid',
} as const;

/** Code points of the digit zero in the Arabic, Indic and Southeast Asian scripts. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
const FORMAT_CHARACTER_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint < zero + 10);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Removes what address books, spreadsheets and the clipboard put in and around a number. */
function sanitizePhoneInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/[\u0660-\u17E9]/g, convertDigitToAscii)
    .replace(/\s+/g, ' ')
    .replace(/^[ ='"]*(tel:)?|[ '"]+$/gi, '')
    .replace(/^\( ?\+/, '+(')
    .replace(/[,;][\d,;#*]*$/, '')
    .trim();
}

function parseValidNumber(text: string, region: CountryCode | undefined) {
  // `00` is the international prefix in most regions, and people also type it in the others.
  for (const candidateText of [text, text.replace(/^00/, '+')]) {
    const e164Number = parsePhoneNumberFromString(candidateText, {
      defaultCountry: region,
      extract: false,
    })?.number;
    if (!e164Number) continue;
    // Mexico dropped the mobile prefix 1 in 2019, but address books still hold it.
    const phoneNumber = parsePhoneNumberFromString(e164Number.replace(/^\+521(?=\d{10}$)/, '+52'));
    if (phoneNumber?.isValid()) return phoneNumber;
  }
  return undefined;
}

/** Converts a number as people type or store it to E.164. An extension or dial pause is dropped. */
export function normalizePhoneNumber(input: string, defaultRegion = ''): PhoneNumberResult {
  const text = sanitizePhoneInput(input);
  if (!text) return { isValid: false, reason: 'empty' };

  const regionCode = defaultRegion.toUpperCase();
  const region = isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parseValidNumber(text, region);
  if (phoneNumber) return { isValid: true, phone: phoneNumber.number, region: phoneNumber.country };

  const lengthFailure = validatePhoneNumberLength(text, region);
  return {
    isValid: false,
    reason: lengthFailure ? LENGTH_FAILURE_REASONS[lengthFailure] : 'invalid',
  };
}

export function getPhoneRegion(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

/** Uses the national format when `phone` belongs to `viewerRegion`, else the international one. */
export function formatPhoneNumber(phone: string, viewerRegion?: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return viewerRegion && phoneNumber.country === viewerRegion
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
