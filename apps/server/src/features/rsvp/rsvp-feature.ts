import { rsvpEndpoints } from '@potluck/contract/rsvp';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { renameParticipant } from './rename-participant';
import { setRsvp } from './set-rsvp';

export const rsvpFeature: Feature = {
  routes: [
    defineRoute(rsvpEndpoints.setRsvp, ({ context, caller, params, body }) =>
      setRsvp(context, caller, params.participantId, body),
    ),
    defineRoute(rsvpEndpoints.renameParticipant, ({ context, caller, params, body }) =>
      renameParticipant(context, caller, params.participantId, body.displayName),
    ),
  ],
};
