import { hasReleasedClaims, type NotificationContent } from '@potluck/domain/notification';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable } from './endpoint';
import { createEnumSchema, createStringSchema, createTextSchema } from './fields';

export const NOTIFICATION_PAGE_SIZE = 50;

export type Notification = NotificationContent & {
  /** A decimal integer that grows with recency. */
  id: string;
  eventId: string;
  isEventDeleted: boolean;
  isRead: boolean;
  createdAt: string;
};

/** The data of a push, from which the app chooses the screen to open. */
export type PushData = Pick<Notification, 'type' | 'eventId' | 'isEventDeleted'> & {
  hasReleasedClaims?: true;
};

export function buildPushData(
  notification: NotificationContent & Pick<Notification, 'eventId' | 'isEventDeleted'>,
): PushData {
  const { type, eventId, isEventDeleted } = notification;
  const data = { type, eventId, isEventDeleted };
  return hasReleasedClaims(notification) ? { ...data, hasReleasedClaims: true } : data;
}

/** Android notification channels. The app creates them and the server addresses them. */
export type PushChannelId = 'events' | 'rsvps' | 'chat' | 'reminders';

export const notificationIdSchema = createStringSchema().matches(
  /^\d{1,18}$/,
  '${path} must be a decimal integer of at most 18 digits',
);

const registerPushDeviceSchema = object({
  token: createTextSchema(200).required(),
  platform: createEnumSchema(['ios', 'android']).required(),
});
export type PushDevice = InferType<typeof registerPushDeviceSchema>;

export const notificationEndpoints = {
  /** Newest first. */
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'session',
    querySchema: object({ beforeId: notificationIdSchema }),
    response: declareJsonResponse<{ notifications: Notification[]; hasMore: boolean }>(),
  },
  /** Marks the caller's notifications up to and including `throughId`. */
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'session',
    bodySchema: object({ throughId: notificationIdSchema.required() }),
    response: declareJsonResponse(),
  },
  /** The token belongs to the calling session until that ends or another one registers it. */
  registerPushDevice: {
    method: 'PUT',
    path: '/push-devices',
    access: 'session',
    bodySchema: registerPushDeviceSchema,
    response: declareJsonResponse(),
  },
  /** Removes the calling session's tokens, so that SMS replaces pushes that would not be shown. */
  unregisterPushDevice: {
    method: 'DELETE',
    path: '/push-devices',
    access: 'session',
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
