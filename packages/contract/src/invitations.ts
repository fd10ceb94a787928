import { MAX_PARTICIPANTS_PER_EVENT, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { PARTICIPANT_ROLES } from '@potluck/domain/participant';
import type { InvalidPhoneReason } from '@potluck/domain/phone-number';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  phoneInputSchema,
  regionSchema,
} from './fields';

export const INVITATION_ERROR_STATUSES = {
  /** `details.limit` */
  PARTICIPANT_LIMIT_REACHED: 409,
  /** The participant has not acted in the event with an account. */
  ROLE_REQUIRES_ACCOUNT: 409,
  /** A participant who declined cannot become a host or co-host. */
  ROLE_RECIPIENT_DECLINED: 409,
  /** The corrected number belongs to a participant of the event. */
  PHONE_ALREADY_INVITED: 409,
} as const;

export type InvitationStatus = 'invited' | 'alreadyInvited' | 'ownNumber' | 'invalidNumber';

export interface InvitationResult {
  invitationStatus: InvitationStatus;
  participantId: string | null;
  phone: string | null;
  /** Present when `invitationStatus` is `invalidNumber`. */
  reason?: InvalidPhoneReason;
}

/** An invitee without `phone` is added by name alone. */
const inviteeSchema = object({
  phone: phoneInputSchema.nullable(),
  contactName: createTextSchema(MAX_TEXT_LENGTH.contactName),
  displayName: createTextSchema(MAX_TEXT_LENGTH.displayName),
}).test({
  name: 'phoneOrName',
  message: '${path} must have phone, contactName or displayName',
  skipAbsent: true,
  test: ({ phone, contactName, displayName }) =>
    typeof phone === 'string' || Boolean(contactName || displayName),
});

export const createInvitationsSchema = object({
  invitees: createListSchema(inviteeSchema.required(), MAX_PARTICIPANTS_PER_EVENT)
    .min(1)
    .required(),
  defaultRegion: regionSchema,
  /** `false` when the host sends the links from their own phone. The default is `true`. */
  shouldSendSms: booleanSchema,
});
export type CreateInvitationsInput = InferType<typeof createInvitationsSchema>;

export const correctPhoneSchema = object({
  phone: phoneInputSchema.required(),
  displayName: createTextSchema(MAX_TEXT_LENGTH.displayName),
  defaultRegion: regionSchema,
});
export type CorrectPhoneInput = InferType<typeof correctPhoneSchema>;

export const invitationEndpoints = {
  createInvitations: {
    method: 'POST',
    path: '/events/:eventId/invitations',
    access: 'participant',
    bodySchema: createInvitationsSchema,
    response: declareJsonResponse<Versioned & { invitationResults: InvitationResult[] }>(),
  },
  /** Removes the participant and invites `phone` as a new one. A guest added by name is kept. */
  correctParticipantPhone: {
    method: 'PUT',
    path: '/events/:eventId/participants/:participantId/phone',
    access: 'participant',
    bodySchema: correctPhoneSchema,
    response: declareJsonResponse<Versioned & { participantId: string }>(),
  },
  removeParticipant: {
    method: 'DELETE',
    path: '/events/:eventId/participants/:participantId',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  removeParticipants: {
    method: 'POST',
    path: '/events/:eventId/participant-removals',
    access: 'participant',
    bodySchema: object({
      participantIds: createListSchema(idSchema.required(), MAX_PARTICIPANTS_PER_EVENT)
        .min(1)
        .required(),
    }),
    response: declareJsonResponse<Versioned>(),
  },
  /** The role `host` hands the event over; the previous host becomes a co-host. */
  setParticipantRole: {
    method: 'PUT',
    path: '/events/:eventId/participants/:participantId/role',
    access: 'participant',
    bodySchema: object({ role: createEnumSchema(PARTICIPANT_ROLES).required() }),
    response: declareJsonResponse<Versioned>(),
  },
} as const satisfies EndpointTable;
