import { GENERIC_ERROR_MESSAGE, getErrorResponseMessage } from '@potluck/contract/error-wording';
import { ApiError } from '@potluck/contract/errors';
import { ConnectionError } from '../../../sync/api-errors';

export const NO_CONNECTION_MESSAGE = 'No connection, try again';

/** Returns the wording that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return NO_CONNECTION_MESSAGE;
  return error instanceof ApiError ? getErrorResponseMessage(error) : GENERIC_ERROR_MESSAGE;
}
