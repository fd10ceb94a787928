import { formatEventStartForSms, type EventTime } from './event-time-format';
import type { SmsNotificationContent, SmsNotificationType } from './notification';
import { describeScheduleChange, formatClaimList } from './notification-text';

const LINK_LABELS: Record<SmsNotificationType, string> = {
  'invitation-received': 'Answer or opt out',
  'invite-reminder': 'Answer or opt out',
  'event-changed': 'Details',
  'event-cancelled': 'Details',
  'event-reminder': 'Details',
};

// Control, zero-width and direction characters. U+200C and U+200D belong to scripts and emoji.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/gu;
// A scheme, `www.`, an IPv4 address, a host with a path, or a host with a common top-level domain.
const URL_PATTERN =
  /:\/\/|\bwww\.|(\d{1,3}\.){3}\d|[\p{L}\d]\.(\p{L}{2,}[/?]\S|(com|net|org|info|biz|io|co|ly|me|app|xyz|link)\b)/iu;
// A space after such a dot keeps `St.John` readable, and stops a phone from linking any other host.
const HOST_DOT_PATTERN = /\.(?=[\u200C\u200D]*\p{L}[\p{L}\p{M}\u200C\u200D])/gu;

/**
 * Drops the words of `text` that hold a URL, and replaces the punctuation that phone keyboards
 * insert: one character outside GSM-7 cuts a segment from 160 to 70 characters.
 */
function sanitizeUserText(text: string, fallbackText: string): string {
  const words = text
    .normalize('NFKC')
    .replace(/[‘’`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015·•]/g, '-')
    .split(/\s+/)
    .map((word) => word.replace(INVISIBLE_CHARACTER_PATTERN, ''));
  const remainingText = words.filter((word) => word && !URL_PATTERN.test(word)).join(' ');
  return remainingText.replace(HOST_DOT_PATTERN, '. ') || fallbackText;
}

function formatSmsEventTime({ startsAt, endsAt, timeZone }: EventTime): string {
  const startText = formatEventStartForSms({ startsAt, timeZone });
  return endsAt
    ? `${startText} until ${formatEventStartForSms({ startsAt: endsAt, timeZone })}`
    : startText;
}

function buildSentences(content: SmsNotificationContent): string[] {
  const hostName = sanitizeUserText(content.actorName ?? '', 'Your host');
  const eventName = sanitizeUserText(content.eventName, 'an event');
  const startText = formatEventStartForSms(content);

  switch (content.type) {
    case 'invitation-received':
      return [`You're invited to ${eventName} on ${startText} by ${hostName}.`];
    case 'invite-reminder':
      return [`Reminder: ${hostName} invited you to ${eventName} on ${startText}.`];
    case 'event-changed': {
      const changeText = describeScheduleChange(
        content,
        formatSmsEventTime,
        (locationText) => locationText && sanitizeUserText(locationText, 'a web address'),
      ).join(' ');
      const eventText = changeText.includes(startText) ? eventName : `${eventName} on ${startText}`;
      return [`${hostName} changed ${eventText}.`, changeText];
    }
    case 'event-cancelled':
      return [`${hostName} cancelled ${eventName} on ${startText}.`];
    case 'event-reminder': {
      const claims = content.claims.map(({ itemName, quantity }) => ({
        itemName: sanitizeUserText(itemName, 'an item'),
        quantity,
      }));
      return [
        `${eventName} with ${hostName} is tomorrow, ${startText}.`,
        claims.length > 0 ? `You're bringing ${formatClaimList(claims)}.` : '',
      ];
    }
  }
}

/** `linkUrl` is the recipient's personal link, or `null` when the event has been deleted. */
export function buildSmsText(content: SmsNotificationContent, linkUrl: string | null): string {
  const linkText = linkUrl && `${LINK_LABELS[content.type]}: ${linkUrl}`;
  return [...buildSentences(content), linkText].filter(Boolean).join(' ');
}
