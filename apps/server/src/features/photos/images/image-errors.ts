import { ApiError } from '@potluck/contract/errors';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@potluck/domain/limits';
import type { FastifyBaseLogger } from 'fastify';

const IMAGE_LIMITS = { bytes: MAX_IMAGE_BYTES, pixels: MAX_IMAGE_PIXELS };

export function createImageTooLargeError(limitName: keyof typeof IMAGE_LIMITS): ApiError {
  const limit = IMAGE_LIMITS[limitName];
  return new ApiError('IMAGE_TOO_LARGE', `image exceeds ${limit} ${limitName}`, {
    limitName,
    limit,
  });
}

export function createUnsupportedImageError(): ApiError {
  return new ApiError('UNSUPPORTED_IMAGE', 'content is not a JPEG, PNG, WebP or HEIC image');
}

export function throwStorageUnavailable(logger: FastifyBaseLogger, error: unknown): never {
  logger.error({ err: error }, 'photo storage failed');
  throw new ApiError('PHOTO_STORAGE_UNAVAILABLE', 'photo storage is full or unreachable', {
    retryAfterSeconds: 10,
  });
}
