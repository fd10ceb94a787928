import { isSameInstant } from './event-schedule';
import { formatEventTimeRange, type EventTime } from './event-time-format';
import { formatNameWithQuantity } from './menu/item-text';
import { formatConjunction } from './menu/labels';
import type { NotificationContent, NotifiedClaim, ScheduleChange } from './notification';
import { FORMER_MEMBER_NAME, type RsvpChoice } from './participant';

const MAX_LISTED_CLAIM_COUNT = 5;

const RSVP_PHRASES: Record<RsvpChoice, string> = {
  going: 'is going',
  maybe: 'might come',
  declined: 'is not going',
};

/** `Stuffing, Pies (2) and Cider` */
export function formatClaimList(claims: NotifiedClaim[]): string {
  const labels = claims
    .slice(0, MAX_LISTED_CLAIM_COUNT)
    .map(({ itemName, quantity }) => formatNameWithQuantity(itemName, quantity));
  const omittedCount = claims.length - labels.length;
  return formatConjunction(omittedCount > 0 ? [...labels, `${omittedCount} more`] : labels);
}

/** Returns one sentence, with the new and the old value, for a changed time and one for a location. */
export function describeScheduleChange(
  { previousSchedule, schedule }: ScheduleChange,
  formatEventTime: (eventTime: EventTime) => string,
  formatLocation = (locationText: string) => locationText,
): string[] {
  // The end is named only when the start, which matters more, has stayed.
  const endOverride = isSameInstant(previousSchedule.startsAt, schedule.startsAt)
    ? {}
    : { endsAt: null };
  const oldTime = formatEventTime({ ...previousSchedule, ...endOverride });
  const newTime = formatEventTime({ ...schedule, ...endOverride });
  const sentences = oldTime === newTime ? [] : [`New time: ${newTime} (was ${oldTime}).`];
  if (previousSchedule.locationText !== schedule.locationText) {
    const oldLocation = formatLocation(previousSchedule.locationText) || 'not set';
    const newLocation = formatLocation(schedule.locationText) || 'to be decided';
    sentences.push(`New place: ${newLocation} (was ${oldLocation}).`);
  }
  return sentences;
}

export interface NotificationText {
  summary: string;
  /** Complete sentences, or the text of a chat message. */
  detailLines: string[];
}

/** Words a push or an Activity row. Both show the event's name beside this text. */
export function buildNotificationText(
  content: NotificationContent,
  locale?: string,
): NotificationText {
  const actorName = content.actorName ?? FORMER_MEMBER_NAME;
  const formatEventTime = (eventTime: EventTime) => formatEventTimeRange(eventTime, { locale });
  const describeClaims = (prefix: string, claims: NotifiedClaim[]) =>
    claims.length > 0 ? [`${prefix} ${formatClaimList(claims)}.`] : [];

  switch (content.type) {
    case 'invitation-received':
      return {
        summary: `${actorName} invited you`,
        detailLines: [`${formatEventTime(content)}. Can you come?`],
      };
    case 'invite-reminder':
      return {
        summary: `${actorName} is waiting for your answer`,
        detailLines: [`${formatEventTime(content)}. Can you come?`],
      };
    case 'rsvp-received':
      return {
        summary: `${actorName} ${RSVP_PHRASES[content.rsvp]}`,
        detailLines: describeClaims('No longer bringing', content.releasedClaims),
      };
    case 'event-changed':
      return {
        summary: `${actorName} changed the plan`,
        detailLines: describeScheduleChange(content, formatEventTime),
      };
    case 'event-cancelled':
      return {
        summary: `${content.actorName ?? 'The host'} cancelled this event`,
        detailLines: [`It was planned for ${formatEventTime(content)}.`],
      };
    case 'event-reminder':
      return {
        summary: `Coming up: ${formatEventTime(content)}`,
        detailLines: describeClaims("You're bringing", content.claims),
      };
    case 'chat-message':
      return {
        summary: `${actorName} wrote in the chat`,
        detailLines: content.messageBody ? [content.messageBody] : [],
      };
  }
}

export function buildPushBody(content: NotificationContent): string {
  if (content.type === 'chat-message') {
    return `${content.actorName ?? FORMER_MEMBER_NAME}: ${content.messageBody}`;
  }
  const { summary, detailLines } = buildNotificationText(content, 'en-US');
  return [`${summary}.`, ...detailLines].join(' ');
}
