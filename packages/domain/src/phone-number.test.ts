import { getCountries, getExampleNumber } from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { formatPhoneNumber, normalizePhoneNumber } from './phone-number';

describe('normalizePhoneNumber', () => {
  test.each([
    ['bidi embedding', '\u202A+1 (201) 555-0123\u202C', 'US', '+12015550123'],
    ['bidi override', '\u202D(201) 555-0123\u202C', 'US', '+12015550123'],
    ['interior left-to-right mark', '+\u200E44 7400 123456', 'US', '+447400123456'],
    ['non-breaking space and hyphen', '(201)\u00A0555\u20110123', 'US', '+12015550123'],
    ['narrow non-breaking space', '06\u202F12\u202F34\u202F56\u202F78', 'FR', '+33612345678'],
    ['011 prefix in US', '011 44 7400 123456', 'US', '+447400123456'],
    ['00 prefix in US', '0044 7400 123456', 'US', '+447400123456'],
    ['parenthesized trunk prefix', '+44 (0)7400 123456', 'US', '+447400123456'],
    ['extension', '201-555-0123 x12', 'US', '+12015550123'],
    ['dial pause', '2015550123,,123#', 'US', '+12015550123'],
    ['MX legacy 521 prefix', '+52 1 222 123 4567', 'US', '+522221234567'],
    ['AR 15 prefix', '011 15-2345-6789', 'AR', '+5491123456789'],
    ['BR nine digits', '(11) 96123-4567', 'BR', '+5511961234567'],
    ['Arabic-Indic digits', '٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
    ['fullwidth digits', '０９０\uFF0D１２３４\uFF0D５６７８', 'JP', '+819012345678'],
    ['Devanagari digits', '८१२३४५६७८९', 'IN', '+918123456789'],
    ['parenthesized country code', '(+44) 7400 123456', 'US', '+447400123456'],
    ['tel URI', 'tel:+1-202-555-0143', 'GB', '+12025550143'],
    ['spreadsheet text formula', '="+12025550143"', 'GB', '+12025550143'],
    ['lower-case region', '202.555.0143', 'us', '+12025550143'],
  ])('accepts %s', (_description, input, defaultRegion, expectedPhone) => {
    expect(normalizePhoneNumber(input, defaultRegion).phone).toBe(expectedPhone);
  });

  test.each([
    [' \u200E', 'US', 'empty'],
    ['call me', 'US', 'notANumber'],
    ['555-0123', 'US', 'tooShort'],
    ['202 555 0143 9', 'US', 'tooLong'],
    ['07400 123456', 'US', 'tooLong'],
    ['15-2345-6789', 'AR', 'invalid'],
    ['+1 555 123 4567', 'US', 'invalid'],
    ['+999 123 4567', 'US', 'unknownCountryCode'],
    ['202 555 0143', undefined, 'unknownCountryCode'],
  ])('refuses %j in region %s as %s', (input, defaultRegion, reason) => {
    expect(normalizePhoneNumber(input, defaultRegion)).toEqual({ isValid: false, reason });
  });

  test('accepts the national format of every region', () => {
    for (const region of getCountries()) {
      const example = getExampleNumber(region, exampleNumbers);
      expect(normalizePhoneNumber(example.formatNational(), region).phone, region).toBe(
        example.number,
      );
    }
  });
});

test('formatPhoneNumber omits the country code only in the region of the viewer', () => {
  expect(formatPhoneNumber('+12025550143', 'US')).toBe('(202) 555-0143');
  expect(formatPhoneNumber('+12025550143', 'GB')).toBe('+1 202 555 0143');
});
