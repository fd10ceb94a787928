/** Text limits count Unicode code points, as PostgreSQL's `char_length` does. */
export const MAX_TEXT_LENGTH = {
  displayName: 40,
  contactName: 100,
  eventName: 80,
  eventDescription: 2000,
  locationText: 200,
  itemName: 60,
  itemUnit: 20,
  dishName: 60,
  dietaryNote: 200,
  messageBody: 2000,
  reportReason: 500,
} as const;

export const MAX_PARTICIPANTS_PER_EVENT = 1000;
export const MAX_ITEMS_PER_EVENT = 500;
export const MAX_ITEM_QUANTITY = 99;
export const MAX_SERVING_COUNT_PER_UNIT = 500;
export const MAX_PEOPLE_PER_RSVP = 20;

export const MAX_MESSAGE_DELAY_DAYS = 7;

export const MAX_REMINDERS_PER_PARTICIPANT = 3;
export const REMINDER_INTERVAL_HOURS = 12;

export const MAX_PHOTOS_PER_EVENT = 500;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 110_000_000;
export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_SECONDS = 600;
export const SIGN_IN_RESEND_INTERVAL_SECONDS = 60;
export const MAX_CODE_SENDS_PER_HOUR = 5;
export const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
export const MAX_WRONG_CODES_PER_NUMBER_AND_IP_PER_DAY = 10;
export const MAX_WRONG_CODES_PER_NUMBER_PER_DAY = 50;

export const SESSION_IDLE_LIFETIME_DAYS = 90;
export const INVITEE_PHONE_RETENTION_DAYS = 180;
