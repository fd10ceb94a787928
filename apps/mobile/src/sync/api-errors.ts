import { ApiError, type ErrorCode } from '@potluck/contract/errors';

/** No response came from the server. It may or may not have processed the request. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server is overloaded or failing, so the same request may succeed later. */
export function isTransientServerError(error: unknown): boolean {
  return error instanceof ApiError && (error.statusCode >= 500 || error.statusCode === 429);
}

/** The server refused the request itself, so neither a retry nor a new sign-in can help. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode !== 401 && !isTransientServerError(error);
}
