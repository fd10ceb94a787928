import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@potluck/domain/limits';
import type { ErrorCode, ErrorDetails, ErrorResponse } from './errors';

export const GENERIC_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string | ((details: ErrorDetails) => string)>> = {
  INVALID_INPUT: "Something you entered isn't valid. Check it and try again.",
  UNAUTHENTICATED: 'Please sign in again.',
  FORBIDDEN: 'Only a host can do that.',
  ORIGIN_NOT_ALLOWED: 'Open Potluck at its usual address and try again.',
  PARTICIPANT_DECLINED: "You said you're not going. Change your answer to take part.",
  SIGN_IN_REQUIRED: 'Sign in with your phone number to do that.',
  NOT_FOUND: 'That has been removed.',
  EVENT_NOT_FOUND: "This event was deleted, or you're not on its guest list.",
  EVENT_CANCELLED: 'This event was cancelled.',
  EVENT_STARTED: 'This event has already started.',
  EVENT_ENDED: 'This event has ended.',
  PAYLOAD_TOO_LARGE: "That's too much to send at once.",
  RATE_LIMITED: 'Try again later',
  SERVICE_UNAVAILABLE: 'Potluck is busy right now. Try again in a moment.',

  INVALID_PHONE_NUMBER: "That doesn't look like a phone number. Check it and try again.",
  REGION_NOT_ALLOWED: "We can't send texts to that country yet.",
  SMS_REFUSED: "We couldn't send a text to that number. Check it and try again.",
  SMS_UNAVAILABLE: "We can't send texts right now. Try again in a moment.",
  CODE_INCORRECT: "That code isn't right. Check the text and try again.",
  CODE_EXPIRED: 'That code has expired. Ask for a new one.',
  CODE_ATTEMPTS_EXHAUSTED: 'Too many wrong codes. Ask for a new one.',
  RESEND_TOO_SOON: 'We just sent you a code. Wait a moment before asking for another.',

  START_NOT_IN_FUTURE: 'Start must be in the future',
  END_NOT_AFTER_START: 'End must be after the start',

  PARTICIPANT_LIMIT_REACHED: ({ limit }) => `An event can have up to ${limit} guests.`,
  PHONE_ALREADY_INVITED: 'That number is already invited.',
  ROLE_REQUIRES_ACCOUNT: 'They need to sign in and answer first.',
  ROLE_RECIPIENT_DECLINED: "They're not going, so they can't host.",
  HOST_RSVP_FIXED: 'The host is always going.',
  ALREADY_REMINDED: 'Already reminded',
  REMINDER_LIMIT_REACHED: ({ limit }) => `A guest can be reminded up to ${limit} times.`,

  CLAIM_EXCEEDS_REMAINING: ({ remainingQuantity }) =>
    `Someone just took that — ${remainingQuantity} left`,
  CLAIMANT_DECLINED: "That guest is not going, so they can't bring anything.",
  ITEM_CLAIMED: "Someone is already bringing this, so it can't be changed.",
  QUANTITY_BELOW_CLAIMED: ({ claimedQuantity }) =>
    `Guests are already bringing ${claimedQuantity}.`,
  ITEM_LIMIT_REACHED: ({ limit }) => `The list is full: it holds ${limit} items.`,

  LINK_NOT_FOUND: 'This link no longer works. Ask the host for a new one.',
  ACCOUNT_LINK_REFUSED: 'This invitation belongs to someone else.',
  PARTICIPANT_REMOVED: 'The host removed you from this event.',
  MERGE_REFUSED: "Hosts can't be merged, and neither can two guests who have both signed in.",
  CANNOT_BLOCK_SELF: "You can't block yourself.",

  IMAGE_CORRUPT: 'This file is damaged or incomplete.',
  IMAGE_TOO_LARGE: ({ limitName }) =>
    limitName === 'pixels'
      ? `This photo is larger than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`
      : `This photo is larger than ${MAX_IMAGE_BYTES / 2 ** 20} MB.`,
  UNSUPPORTED_IMAGE: "This file isn't a JPEG, PNG, WebP or HEIC photo.",
  PHOTO_LIMIT_REACHED: ({ limit }) => `The album is full: it holds ${limit} photos.`,
  PHOTO_STORAGE_UNAVAILABLE: "Photos can't be saved right now. Try again in a moment.",
};

/** The wording that users see, in the app and on the server-rendered pages. */
export function getErrorResponseMessage({ code, details }: ErrorResponse): string {
  const message = MESSAGES_BY_CODE[code] ?? GENERIC_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}
