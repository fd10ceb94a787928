import { ApiError } from '@potluck/contract/errors';
import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';

/** The limit applies to the original, which the server does not see once the device compresses it. */
export function requireAllowedSize(byteCount: number): void {
  if (byteCount <= MAX_IMAGE_BYTES) return;
  throw new ApiError('IMAGE_TOO_LARGE', `byteCount ${byteCount} exceeds ${MAX_IMAGE_BYTES}`, {
    limitName: 'bytes',
    limit: MAX_IMAGE_BYTES,
  });
}
