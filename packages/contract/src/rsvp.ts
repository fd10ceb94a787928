import { DIETARY_NEEDS } from '@potluck/domain/dietary-needs';
import { countPeople } from '@potluck/domain/headcount';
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

const personCountSchema = createIntegerSchema(0, MAX_PEOPLE_PER_RSVP);
const dietaryNeedCountsSchema = createRecordSchema(DIETARY_NEEDS, personCountSchema.required());
const dietaryNoteSchema = createTextSchema(MAX_TEXT_LENGTH.dietaryNote);

/** A complete party: the form's values, or a request merged with the stored values. */
export const partySchema = object({
  adultCount: personCountSchema.required(),
  childCount: personCountSchema.required(),
  dietaryNeedCounts: dietaryNeedCountsSchema.required(),
  dietaryNote: dietaryNoteSchema.defined(),
})
  .test({
    name: 'partySize',
    message: `adultCount + childCount must be between 1 and ${MAX_PEOPLE_PER_RSVP}`,
    test: (party) => countPeople(party) >= 1 && countPeople(party) <= MAX_PEOPLE_PER_RSVP,
  })
  .test({
    name: 'dietaryNeedCount',
    message: 'no value of dietaryNeedCounts may exceed adultCount + childCount',
    test: (party) =>
      DIETARY_NEEDS.every((need) => (party.dietaryNeedCounts[need] ?? 0) <= countPeople(party)),
  });

/** An absent party field keeps its stored value. */
export const setRsvpSchema = object({
  rsvp: createEnumSchema(RSVP_CHOICES).required(),
  adultCount: personCountSchema,
  childCount: personCountSchema,
  dietaryNeedCounts: dietaryNeedCountsSchema,
  dietaryNote: dietaryNoteSchema,
});
export type SetRsvpInput = InferType<typeof setRsvpSchema>;

export const renameParticipantSchema = object({ displayName: displayNameSchema.required() });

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
    bodySchema: renameParticipantSchema,
    response: declareJsonResponse<Versioned>(),
  },
} as const satisfies EndpointTable;
