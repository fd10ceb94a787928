import { DIETARY_NEEDS, type DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import { MAX_PEOPLE_PER_RSVP, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { RSVP_CHOICES } from '@potluck/domain/participant';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import {
  createEnumSchema,
  createIntegerSchema,
  createRecordSchema,
  createTextSchema,
  displayNameSchema,
} from './fields';

export const RSVP_ERROR_STATUSES = {
  /** The host counts as going. */
  HOST_RSVP_FIXED: 403,
} as const;

/** The people that one RSVP stands for. */
export interface Party {
  adultCount: number;
  childCount: number;
  dietaryNeedCounts: DietaryNeedCounts;
  dietaryNote: string;
}

/** An absent party field keeps its stored value. */
export const setRsvpSchema = object({
  rsvp: createEnumSchema(RSVP_CHOICES).required(),
  adultCount: createIntegerSchema(0, MAX_PEOPLE_PER_RSVP),
  childCount: createIntegerSchema(0, MAX_PEOPLE_PER_RSVP),
  dietaryNeedCounts: createRecordSchema(
    DIETARY_NEEDS,
    createIntegerSchema(0, MAX_PEOPLE_PER_RSVP).required(),
  ),
  dietaryNote: createTextSchema(MAX_TEXT_LENGTH.dietaryNote),
});
export type SetRsvpInput = InferType<typeof setRsvpSchema>;

export const rsvpEndpoints = {
  setRsvp: {
    method: 'PUT',
    path: '/events/:eventId/participants/:participantId/rsvp',
    access: 'participant',
    bodySchema: setRsvpSchema,
    response: declareJsonResponse<Versioned>(),
  },
  renameParticipant: {
    method: 'PATCH',
    path: '/events/:eventId/participants/:participantId',
    access: 'participant',
    bodySchema: object({ displayName: displayNameSchema.required() }),
    response: declareJsonResponse<Versioned>(),
  },
} as const satisfies EndpointTable;
