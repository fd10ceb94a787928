import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AuthenticatedPrincipal } from '../access/authentication';
import type { Config } from '../config/config';
import { createRateLimitError } from '../rate-limit';

declare module 'fastify' {
  interface FastifyInstance {
    checkWriteLimit: ReturnType<FastifyInstance['createRateLimit']>;
  }
  interface FastifyRequest {
    writeLimitKey: string;
  }
}

/** The limit only contains a runaway client, so each process counts in its own memory. */
export async function registerWriteLimit(app: FastifyInstance, config: Config): Promise<void> {
  await app.register(fastifyRateLimit, {
    global: false,
    max: config.limits.writesPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.writeLimitKey,
  });
  app.decorateRequest('writeLimitKey', '');
  app.decorate('checkWriteLimit', app.createRateLimit());
}

export async function consumeWriteLimit(
  request: FastifyRequest,
  principal: AuthenticatedPrincipal,
): Promise<void> {
  request.writeLimitKey =
    principal.type === 'session' ? principal.sessionId : principal.participantId;
  const result = await request.server.checkWriteLimit(request);
  if (!result.isAllowed && result.isExceeded) {
    throw createRateLimitError('writesPerMinute', result.max, result.ttlInSeconds);
  }
}
