import { object } from 'yup';
import { declareJsonResponse, type EndpointTable } from './endpoint';
import { createEnumSchema, createTextSchema } from './fields';

export type NotificationType =
  | 'invitation-received'
  | 'invite-reminder'
  | 'rsvp-received'
  | 'event-changed'
  | 'event-cancelled'
  | 'event-reminder'
  | 'chat-message';

export interface Notification {
  id: string;
  type: NotificationType;
  eventId: string;
  eventName: string;
  createdAt: string;
}

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'session',
    response: declareJsonResponse<{ notifications: Notification[] }>(),
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/push-devices',
    access: 'session',
    bodySchema: object({
      token: createTextSchema(200).required(),
      platform: createEnumSchema(['ios', 'android']).required(),
    }),
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
