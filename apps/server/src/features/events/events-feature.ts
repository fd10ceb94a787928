import { eventEndpoints } from '@potluck/contract/events';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { createEvent } from './create-event';

export const eventsFeature: Feature = {
  routes: [
    defineRoute(eventEndpoints.createEvent, ({ context, session, body }) =>
      createEvent(context, session, body),
    ),
  ],
};
