import { ApiError } from '@potluck/contract/errors';

export function createLinkNotFoundError(): ApiError {
  return new ApiError('LINK_NOT_FOUND', 'token is unknown, revoked or replaced');
}
