import { formatCallingCode, isCallingCode, isPhoneRegion } from '../phone-regions';
import type { GuestTable } from './find-guest-tables';

/** `countryCell` holds a calling code, a region code, or a number that may be neither. */
export type CountryCodeReader = (countryCell: string) => {
  callingCode?: string;
  isAmbiguous: boolean;
};

/** A spreadsheet drops the leading zero of a code such as 036. */
const ISO_NUMERIC_CODE_PATTERN = /^(?!00)\d{2,3}$/;

/**
 * Many ISO 3166 numeric codes are another country's calling code: 380 is Italy, and +380 Ukraine.
 * One that is no calling code, such as 840, therefore makes the column's other numbers ambiguous.
 */
export function createCountryCodeReader({ records, columnTypes }: GuestTable): CountryCodeReader {
  const hasIsoNumericCodes = records
    .flatMap((record) => record.filter((_cell, index) => columnTypes[index] === 'callingCode'))
    .some((cell) => ISO_NUMERIC_CODE_PATTERN.test(cell) && !isCallingCode(cell));

  return (countryCell) => {
    const region = countryCell.toUpperCase();
    const digits = /[1-9]\d*/.exec(isPhoneRegion(region) ? formatCallingCode(region) : region)?.[0];
    return hasIsoNumericCodes && ISO_NUMERIC_CODE_PATTERN.test(countryCell)
      ? { isAmbiguous: true }
      : { callingCode: digits, isAmbiguous: false };
  };
}

export function hasInternationalPrefix(phoneInput: string): boolean {
  return /\+|^00/.test(phoneInput);
}

/** `phoneInput` may repeat `callingCode`. */
export function listInternationalForms(phoneInput: string, callingCode?: string): string[] {
  if (!callingCode || hasInternationalPrefix(phoneInput)) return [phoneInput];
  const prefixedInput = `+${callingCode} ${phoneInput}`;
  return phoneInput.startsWith(callingCode) ? [prefixedInput, `+${phoneInput}`] : [prefixedInput];
}
