import { object } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import { idSchema } from './fields';

export const REMINDER_ERROR_STATUSES = {
  /** Every addressed guest was reminded within the interval. */
  ALREADY_REMINDED: 409,
  /** `details.limit` */
  REMINDER_LIMIT_REACHED: 409,
} as const;

export const reminderEndpoints = {
  /** Without `participantId`, addresses every pending guest. */
  sendReminders: {
    method: 'POST',
    path: '/events/:eventId/reminders',
    access: 'participant',
    bodySchema: object({ participantId: idSchema }),
    response: declareJsonResponse<Versioned & { remindedCount: number }>(),
  },
} as const satisfies EndpointTable;
