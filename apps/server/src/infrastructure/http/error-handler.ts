import { ApiError, type ErrorResponse } from '@potluck/contract/errors';
import { MAX_JSON_BODY_BYTES } from '@potluck/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../../database/database-errors';

export function convertToApiError(error: Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message = 'invalid request' } = error;
  if (statusCode === 413) {
    return new ApiError('PAYLOAD_TOO_LARGE', `request body exceeds ${MAX_JSON_BODY_BYTES} bytes`, {
      limit: MAX_JSON_BODY_BYTES,
    });
  }
  if (statusCode < 500) return new ApiError('INVALID_INPUT', message);
  if (statusCode === 503 || isTransientDatabaseError(error)) {
    return new ApiError(
      'SERVICE_UNAVAILABLE',
      'the server is overloaded or cannot reach its database',
      { retryAfterSeconds: 2 },
    );
  }
  return new ApiError('INTERNAL_ERROR', 'unexpected server error');
}

export function setErrorStatus(
  reply: FastifyReply,
  { statusCode, details }: ApiError,
): FastifyReply {
  if (details.retryAfterSeconds !== undefined)
    reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(statusCode);
}

export function sendErrorResponse(
  error: Partial<FastifyError>,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  const { statusCode, code, message, details } = apiError;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  setErrorStatus(reply, apiError)
    .header('cache-control', 'no-store')
    .header('x-request-id', request.id)
    .removeHeader('content-disposition')
    .type('application/json')
    .send({ code, message, details } satisfies ErrorResponse);
}
