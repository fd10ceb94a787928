import { invitationEndpoints } from '@potluck/contract/invitations';
import { SECONDS_PER_HOUR } from '../../infrastructure/durations';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { correctParticipantPhone } from './correct-participant-phone';
import { createInvitations } from './create-invitations';
import { eraseInviteePhones } from './erase-invitee-phones';
import { removeParticipant, removeParticipants } from './remove-participants';
import { setParticipantRole } from './set-participant-role';

export const invitationsFeature: Feature = {
  routes: [
    defineRoute(invitationEndpoints.createInvitations, ({ context, caller, body }) =>
      createInvitations(context, caller, body),
    ),
    defineRoute(invitationEndpoints.correctParticipantPhone, ({ context, caller, params, body }) =>
      correctParticipantPhone(context, caller, params.participantId, body),
    ),
    defineRoute(invitationEndpoints.removeParticipant, ({ context, caller, params }) =>
      removeParticipant(context, caller, params.participantId),
    ),
    defineRoute(invitationEndpoints.removeParticipants, ({ context, caller, body }) =>
      removeParticipants(context, caller, body.participantIds),
    ),
    defineRoute(invitationEndpoints.setParticipantRole, ({ context, caller, params, body }) =>
      setParticipantRole(context, caller, params.participantId, body.role),
    ),
  ],
  scheduledTasks: [
    {
      name: 'erase-invitee-phones',
      intervalSeconds: SECONDS_PER_HOUR,
      runTask: eraseInviteePhones,
    },
  ],
};
