import type { EventSchedule } from './event-schedule';
import type { RsvpChoice } from './participant';

export const NOTIFICATION_RETENTION_DAYS = 90;

export interface NotifiedClaim {
  itemName: string;
  quantity: number;
}

export interface ScheduleChange {
  previousSchedule: EventSchedule;
  schedule: EventSchedule;
}

export type NotificationDetails =
  | { type: 'invitation-received' }
  | { type: 'invite-reminder' }
  | { type: 'rsvp-received'; rsvp: RsvpChoice; releasedClaims: NotifiedClaim[] }
  | ({ type: 'event-changed' } & ScheduleChange)
  | { type: 'event-cancelled' }
  | { type: 'event-reminder'; claims: NotifiedClaim[] }
  /** `messageBody` is that of the first message of the burst, and empty once it is deleted. */
  | { type: 'chat-message'; messageBody: string };

export type NotificationType = NotificationDetails['type'];

/** What the SMS, the push and the Activity row of a notification are worded from. */
export type NotificationContent = NotificationDetails & {
  eventName: string;
  startsAt: string;
  timeZone: string;
  /** The host who acted, the guest who responded or the author. `null` for a deleted account. */
  actorName: string | null;
};

/** A guest has declined, and what they were bringing is needed again. */
export function hasReleasedClaims(details: NotificationDetails): boolean {
  return details.type === 'rsvp-received' && details.releasedClaims.length > 0;
}

/** The types that go by SMS to a recipient without a working push device. */
const SMS_NOTIFICATION_TYPES = [
  'invitation-received',
  'invite-reminder',
  'event-changed',
  'event-cancelled',
  'event-reminder',
] as const satisfies NotificationType[];

export type SmsNotificationType = (typeof SMS_NOTIFICATION_TYPES)[number];
export type SmsNotificationContent = NotificationContent & { type: SmsNotificationType };

export function isSmsNotification(content: NotificationContent): content is SmsNotificationContent {
  return SMS_NOTIFICATION_TYPES.some((type) => type === content.type);
}
