import { UUID_PATTERN } from '@potluck/contract/fields';
import type { PushData } from '@potluck/contract/notifications';
import type { NotificationType } from '@potluck/domain/notification';

export const ACTIVITY_PATH = '/activity';

const TAB_NAMES: Record<NotificationType, string> = {
  'invitation-received': 'guests',
  'invite-reminder': 'guests',
  'rsvp-received': 'guests',
  'event-changed': 'guests',
  'event-cancelled': 'guests',
  'event-reminder': 'items',
  'chat-message': 'chat',
};

export function getNotificationPath({
  type,
  eventId,
  isEventDeleted,
  hasReleasedClaims,
}: PushData): string {
  const tabName = hasReleasedClaims ? 'items' : TAB_NAMES[type];
  return isEventDeleted ? ACTIVITY_PATH : `/events/${eventId}/${tabName}`;
}

/** A newer server may send a type that this release does not know. */
export function isPushData(data: unknown): data is PushData {
  const { type, eventId }: Partial<Record<keyof PushData, unknown>> = Object(data);
  return Object.keys(TAB_NAMES).includes(String(type)) && UUID_PATTERN.test(String(eventId));
}
