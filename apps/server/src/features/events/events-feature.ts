import { eventEndpoints } from '@potluck/contract/events';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { sendCalendarFile } from './calendar-file';
import { cancelEvent } from './cancel-event';
import { confirmScheduleChange } from './confirm-schedule-change';
import { copyEvent } from './copy-event';
import { createEvent } from './create-event';
import { deleteEvent } from './delete-event';
import { listEvents } from './list-events';
import { updateEvent } from './update-event';

export const eventsFeature: Feature = {
  routes: [
    defineRoute(eventEndpoints.listEvents, async ({ context, session, query }) => ({
      events: await listEvents(context, session, query.period),
    })),
    defineRoute(eventEndpoints.createEvent, ({ context, session, body }) =>
      createEvent(context, session, body),
    ),
    defineRoute(eventEndpoints.copyEvent, ({ context, session, params, body }) =>
      copyEvent(context, session, params.eventId, body),
    ),
    defineRoute(eventEndpoints.updateEvent, ({ context, caller, body }) =>
      updateEvent(context, caller, body),
    ),
    defineRoute(eventEndpoints.cancelEvent, ({ context, caller }) => cancelEvent(context, caller)),
    defineRoute(eventEndpoints.deleteEvent, ({ context, caller }) => deleteEvent(context, caller)),
    defineRoute(eventEndpoints.confirmScheduleChange, ({ context, caller, body }) =>
      confirmScheduleChange(context, caller, body),
    ),
    defineRoute(eventEndpoints.getCalendarFile, ({ context, caller, reply }) =>
      sendCalendarFile(context, caller, reply),
    ),
  ],
};
