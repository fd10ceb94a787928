import { RSVP_CHOICES } from '@potluck/domain/participant';
import type { Principal } from '@potluck/domain/principal';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import type { EventHeader } from './event-detail';
import {
  createEnumSchema,
  createListSchema,
  displayNameSchema,
  idSchema,
  linkTokenSchema,
} from './fields';

export const LINK_ERROR_STATUSES = {
  /** The token is unknown, revoked or replaced. */
  LINK_NOT_FOUND: 404,
  /** The participant has another number or account, or the caller is a host of the event. */
  ACCOUNT_LINK_REFUSED: 403,
  /** A host removed the caller's account from the event. */
  PARTICIPANT_REMOVED: 403,
  /** The participants are not two guests, or both have acted with an account. */
  MERGE_REFUSED: 409,
} as const;

export const MAX_LINK_TOKENS_PER_REQUEST = 100;
const MAX_TRANSFERRED_KEY_COUNT = 10;

export function buildPersonalLinkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/i/${token}`;
}

export function buildGroupLinkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/j/${token}`;
}

/** The poster is outside `/j/`, which a phone would open in the app instead of the browser. */
export function buildPosterUrl(groupLinkUrl: string): string {
  return groupLinkUrl.replace('/j/', '/posters/');
}

/** What a group link shows before joining: neither the address nor the guests. */
export type EventPreview = Omit<
  EventHeader,
  'locationText' | 'hostParticipantId' | 'scheduleRevision' | 'previousSchedule'
>;

/** A participant without a number or an account, whose personal link the caller holds. */
export interface LinkableParticipant {
  participantId: string;
  displayName: string;
  eventId: string;
  eventName: string;
}

const tokenBodySchema = object({ token: linkTokenSchema.required() });

export const joinWithAccountSchema = tokenBodySchema.shape({
  rsvp: createEnumSchema(RSVP_CHOICES).required(),
});
export type JoinWithAccountInput = InferType<typeof joinWithAccountSchema>;

export const joinWithNameSchema = joinWithAccountSchema.shape({
  displayName: displayNameSchema.required(),
  /** Random and secret: a repeated value returns the first personal link without joining again. */
  idempotencyKey: idSchema,
});
export type JoinWithNameInput = InferType<typeof joinWithNameSchema>;

/** A phone sends the personal links that it holds. A browser's are in its cookies. */
const linkTokensSchema = object({
  tokens: createListSchema(linkTokenSchema.required(), MAX_LINK_TOKENS_PER_REQUEST),
});

const transferLinkWritesSchema = object({
  participantId: idSchema.required(),
  /** Those of the link's requests that got no response. */
  idempotencyKeys: createListSchema(idSchema.required(), MAX_TRANSFERRED_KEY_COUNT),
});
export type TransferLinkWritesInput = InferType<typeof transferLinkWritesSchema>;

export const linkEndpoints = {
  /** Returns as whom the caller acts in the link's event. */
  resolvePersonalLink: {
    method: 'POST',
    path: '/personal-links/resolve',
    access: 'public',
    bodySchema: tokenBodySchema,
    response: declareJsonResponse<{ eventId: string; principal: Principal }>(),
  },
  getSharedLink: {
    method: 'GET',
    path: '/events/:eventId/participants/:participantId/link',
    access: 'participant',
    response: declareJsonResponse<{ url: string }>(),
  },
  /** Replaces both tokens of the participant. */
  revokePersonalLinks: {
    method: 'DELETE',
    path: '/events/:eventId/participants/:participantId/link',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  listLinkableParticipants: {
    method: 'POST',
    path: '/personal-links/linkable-participants',
    access: 'session',
    bodySchema: linkTokensSchema,
    response: declareJsonResponse<{ participants: LinkableParticipant[] }>(),
  },
  linkParticipantToAccount: {
    method: 'POST',
    path: '/personal-links/account-links',
    access: 'session',
    bodySchema: linkTokensSchema.shape({ participantId: idSchema.required() }),
    response: declareJsonResponse<Versioned & { eventId: string }>(),
  },
  /** Succeeds only if the participant is the caller, who may then send the link's unsent writes. */
  transferLinkWrites: {
    method: 'POST',
    path: '/personal-links/write-transfers',
    access: 'session',
    bodySchema: transferLinkWritesSchema,
    response: declareJsonResponse<{ eventId: string }>(),
  },
  /** Makes one guest of two. `planMerge` decides which row stays, and the response has its id. */
  mergeGuests: {
    method: 'POST',
    path: '/events/:eventId/participants/:participantId/merges',
    access: 'participant',
    bodySchema: object({ duplicateParticipantId: idSchema.required() }),
    response: declareJsonResponse<Versioned & { participantId: string }>(),
  },
  /** `url` is `null` while the group link is off. */
  getGroupLink: {
    method: 'GET',
    path: '/events/:eventId/group-link',
    access: 'participant',
    response: declareJsonResponse<Versioned & { url: string | null }>(),
  },
  /** Keeps the current link if there is one. */
  enableGroupLink: {
    method: 'PUT',
    path: '/events/:eventId/group-link',
    access: 'participant',
    response: declareJsonResponse<Versioned & { url: string }>(),
  },
  replaceGroupLink: {
    method: 'POST',
    path: '/events/:eventId/group-link',
    access: 'participant',
    response: declareJsonResponse<Versioned & { url: string }>(),
  },
  disableGroupLink: {
    method: 'DELETE',
    path: '/events/:eventId/group-link',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  /** `isParticipant` refers to the caller's session, if any. */
  resolveGroupLink: {
    method: 'POST',
    path: '/group-links/resolve',
    access: 'public',
    bodySchema: tokenBodySchema,
    response: declareJsonResponse<{ event: EventPreview; isParticipant: boolean }>(),
  },
  joinEventWithName: {
    method: 'POST',
    path: '/group-links/join',
    access: 'public',
    bodySchema: joinWithNameSchema,
    response: declareJsonResponse<{ eventId: string; personalLinkToken: string }>(),
  },
  joinEventWithAccount: {
    method: 'POST',
    path: '/group-links/join-with-account',
    access: 'session',
    bodySchema: joinWithAccountSchema,
    response: declareJsonResponse<Versioned & { eventId: string }>(),
  },
} as const satisfies EndpointTable;
