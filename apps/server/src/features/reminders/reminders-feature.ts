import { reminderEndpoints } from '@potluck/contract/reminders';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { queueEventReminders } from './queue-event-reminders';
import { sendReminders } from './send-reminders';

export const remindersFeature: Feature = {
  routes: [
    defineRoute(reminderEndpoints.sendReminders, ({ context, caller, body }) =>
      sendReminders(context, caller, body.participantId),
    ),
  ],
  scheduledTasks: [
    { name: 'queue-event-reminders', intervalSeconds: 60, runTask: queueEventReminders },
  ],
};
