import { eventDetailEndpoints } from '@potluck/contract/event-detail';
import { omitCredential } from '../../infrastructure/access/authentication';
import { requireEventAccess } from '../../infrastructure/access/event-access';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { getEventDetail } from './get-event-detail';

export const eventDetailFeature: Feature = {
  routes: [
    defineRoute(eventDetailEndpoints.getEvent, ({ context, caller }) =>
      getEventDetail(context, caller),
    ),
    defineRoute(eventDetailEndpoints.getEventPrincipal, async ({ context, caller }) => {
      await requireEventAccess(context, caller, 'viewHeader');
      return { principal: omitCredential(caller.principal) };
    }),
  ],
};
