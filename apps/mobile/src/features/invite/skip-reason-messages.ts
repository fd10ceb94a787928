import type { SkipReason } from '@potluck/domain/guest-list/classify-guest-rows';

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  empty: 'A name or a phone number is needed',
  notANumber: "This doesn't look like a phone number",
  unknownCountryCode: 'Check the country code',
  tooShort: 'Too short. Include the area code.',
  tooLong: 'Too long. For another country, start with + and its code.',
  invalid: 'Not a valid number. For another country, start with + and its code.',
  scientificNotation: 'The spreadsheet rounded this number. Format the column as text.',
  heading: 'This looks like a heading or a total, not a guest',
  ownNumber: "That's your own number",
  alreadyInvited: 'Already invited',
  duplicateNumber: 'This number is already on the list',
  duplicateName: 'Someone with this name is already on the list',
};
