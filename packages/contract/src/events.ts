import { COVER_THEMES, type CoverTheme } from '@potluck/domain/cover-theme';
import type { EventStatus } from '@potluck/domain/event-phase';
import type { EventSchedule } from '@potluck/domain/event-schedule';
import { isValidTimeZone } from '@potluck/domain/event-time';
import { MAX_PARTICIPANTS_PER_EVENT, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import type { ParticipantRole, Rsvp } from '@potluck/domain/participant';
import { object, type InferType } from 'yup';
import { declareJsonResponse, FILE_RESPONSE, type EndpointTable, type Versioned } from './endpoint';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createNameSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from './fields';

export const EVENT_ERROR_STATUSES = {
  START_NOT_IN_FUTURE: 400,
  END_NOT_AFTER_START: 400,
} as const;

export interface PhotoPreview {
  url: string;
  thumbnailUrl: string;
  thumbhash: string;
}

/** One row of the Events or Memories list. */
export interface EventSummary extends EventSchedule, Versioned {
  id: string;
  name: string;
  coverTheme: CoverTheme;
  status: EventStatus;
  hostName: string;
  viewerParticipantId: string;
  viewerRole: ParticipantRole;
  viewerRsvp: Rsvp;
  viewerClaims: { itemId: string; itemName: string; quantity: number }[];
  /** People going, children included. */
  goingPersonCount: number;
  unreadMessageCount: number;
  photoCount: number;
  coverPhoto: PhotoPreview | null;
  /** The two newest photos other than `coverPhoto`. */
  recentPhotos: PhotoPreview[];
}

const timeZoneSchema = createNameSchema(64).test({
  name: 'timeZone',
  message: '${path} must be an IANA time zone name',
  test: (timeZone) => !timeZone || isValidTimeZone(timeZone),
});

export const updateEventSchema = object({
  name: createNameSchema(MAX_TEXT_LENGTH.eventName),
  description: createTextSchema(MAX_TEXT_LENGTH.eventDescription, { isMultiline: true }),
  locationText: createTextSchema(MAX_TEXT_LENGTH.locationText),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
  timeZone: timeZoneSchema,
  coverTheme: createEnumSchema(COVER_THEMES),
});
export type UpdateEventInput = InferType<typeof updateEventSchema>;

export const createEventSchema = updateEventSchema.shape({
  id: idSchema.required(),
  name: createNameSchema(MAX_TEXT_LENGTH.eventName).required(),
  startsAt: instantSchema.required(),
  timeZone: timeZoneSchema.required(),
});
export type CreateEventInput = InferType<typeof createEventSchema>;

export const copyEventSchema = createEventSchema.shape({
  /** Participants of the source event to invite to the copy. Unknown ids are skipped. */
  participantIds: createListSchema(idSchema.required(), MAX_PARTICIPANTS_PER_EVENT),
  /** The default is `true`. */
  shouldCopyItems: booleanSchema,
  /** The default is `true`. */
  shouldSendSms: booleanSchema,
});
export type CopyEventInput = InferType<typeof copyEventSchema>;

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/events',
    access: 'session',
    querySchema: object({ period: createEnumSchema(['upcoming', 'past']).default('upcoming') }),
    response: declareJsonResponse<{ events: EventSummary[] }>(),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    access: 'session',
    bodySchema: createEventSchema,
    response: declareJsonResponse<Versioned & { eventId: string }>(),
  },
  /** `eventId` and `eventVersion` in the response are those of the copy. */
  copyEvent: {
    method: 'POST',
    path: '/events/:eventId/copies',
    access: 'session',
    bodySchema: copyEventSchema,
    response: declareJsonResponse<Versioned & { eventId: string }>(),
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:eventId',
    access: 'participant',
    bodySchema: updateEventSchema,
    response: declareJsonResponse<Versioned>(),
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:eventId/cancel',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/events/:eventId',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  confirmScheduleChange: {
    method: 'PUT',
    path: '/events/:eventId/schedule-confirmation',
    access: 'participant',
    bodySchema: object({
      scheduleRevision: createIntegerSchema(0).required(),
      /** The guest for whom a host confirms. The default is the caller. */
      participantId: idSchema,
    }),
    response: declareJsonResponse<Versioned>(),
  },
  getCalendarFile: {
    method: 'GET',
    path: '/events/:eventId/calendar.ics',
    access: 'participant',
    response: FILE_RESPONSE,
  },
} as const satisfies EndpointTable;
