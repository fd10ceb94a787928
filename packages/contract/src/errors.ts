import { AUTH_ERROR_STATUSES } from './auth';
import { EVENT_ERROR_STATUSES } from './events';
import { INVITATION_ERROR_STATUSES } from './invitations';
import { ITEM_ERROR_STATUSES } from './items';
import { LINK_ERROR_STATUSES } from './links';
import { MODERATION_ERROR_STATUSES } from './moderation';
import { PHOTO_ERROR_STATUSES } from './photos';
import { REMINDER_ERROR_STATUSES } from './reminders';
import { RSVP_ERROR_STATUSES } from './rsvp';

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  /** `details.issues` */
  INVALID_INPUT: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  ORIGIN_NOT_ALLOWED: 403,
  PARTICIPANT_DECLINED: 403,
  /** The action needs the participant's account; a personal link is not sufficient. */
  SIGN_IN_REQUIRED: 403,
  /** A route, or an item, message, photo or participant of an event that the caller can see. */
  NOT_FOUND: 404,
  /** The event does not exist, or the caller is not one of its participants. */
  EVENT_NOT_FOUND: 404,
  EVENT_CANCELLED: 409,
  EVENT_STARTED: 409,
  EVENT_ENDED: 409,
  /** A client-generated id belongs to another row. */
  ID_CONFLICT: 409,
  /** `details.limit`, in bytes */
  PAYLOAD_TOO_LARGE: 413,
  /** `details.limitName`, `details.limit`, `details.retryAfterSeconds` */
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  ...AUTH_ERROR_STATUSES,
  ...EVENT_ERROR_STATUSES,
  ...INVITATION_ERROR_STATUSES,
  ...ITEM_ERROR_STATUSES,
  ...LINK_ERROR_STATUSES,
  ...MODERATION_ERROR_STATUSES,
  ...PHOTO_ERROR_STATUSES,
  ...REMINDER_ERROR_STATUSES,
  ...RSVP_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ValidationIssue {
  path: string;
  /** The name of the yup test that failed, such as `required` or `max`. */
  rule: string;
  message: string;
}

export interface ErrorDetails {
  issues?: ValidationIssue[];
  limit?: number;
  limitName?: string;
  retryAfterSeconds?: number;
  remainingAttemptCount?: number;
  remainingQuantity?: number;
  claimedQuantity?: number;
  reason?: string;
}

/** `message` is technical English; the client owns the wording that users see. */
export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

/** Thrown by the server's operations, and by the app's client for an error response. */
export class ApiError extends Error implements ErrorResponse {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get statusCode(): number {
    return ERROR_STATUSES[this.code];
  }
}
