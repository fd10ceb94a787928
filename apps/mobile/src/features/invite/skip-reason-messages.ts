import type { SkipReason } from '@potluck/domain/guest-list/classify-guest-rows';
import { INVALID_PHONE_MESSAGES } from '../auth/invalid-phone-messages';

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  ...INVALID_PHONE_MESSAGES,
  empty: 'A name or a phone number is needed',
  scientificNotation: 'The spreadsheet rounded this number. Format the column as text.',
  ambiguousCountry: "The country isn't clear. Start the number with its code, like +1 or +44.",
  heading: 'This looks like a heading or a total, not a guest',
  ownNumber: "That's your own number",
  alreadyInvited: 'Already invited',
  duplicateNumber: 'This number is already on the list',
  duplicateName: 'Someone with this name is already on the list',
};
