import type { InvalidPhoneReason } from '@potluck/domain/phone-number';

export const INVALID_PHONE_MESSAGES: Record<InvalidPhoneReason, string> = {
  empty: 'Enter your phone number',
  notANumber: "This doesn't look like a phone number",
  unknownCountryCode: 'Check the country code',
  tooShort: 'Too short. Include the area code.',
  tooLong: 'Too long. For another country, start with + and its code.',
  invalid: 'Not a valid number. For another country, start with + and its code.',
};
