import { randomUUID } from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import fastifyUnderPressure from '@fastify/under-pressure';
import { API_PREFIX } from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import { serviceEndpoints } from '@potluck/contract/service';
import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@potluck/domain/limits';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import type { Config } from '../config/config';
import { closeUnupgradedConnection } from './close-unupgraded-connection';
import { drainConnectionsOnClose } from './drain-connections';
import { sendErrorResponse } from './error-handler';
import { createLoggerOptions, logCompletedRequests } from './logging';
import { createSecurityHeaderMiddleware } from './security-headers';
import { registerWriteLimit } from './write-limit';

const REQUEST_TIMEOUT_MS = 300_000;
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
const MAX_EVENT_LOOP_DELAY_MS = 2000;

/** Liveness is exempt, because restarting an overloaded process adds to the load of the others. */
async function shedRequest({ routeOptions }: FastifyRequest): Promise<void> {
  if (routeOptions.url === `${API_PREFIX}${serviceEndpoints.getHealth.path}`) return;
  throw new ApiError(
    'SERVICE_UNAVAILABLE',
    `event-loop delay exceeds ${MAX_EVENT_LOOP_DELAY_MS} ms`,
    { retryAfterSeconds: 2 },
  );
}

/** Creates the Fastify instance with the plugins that every route shares. */
export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    // A request that is already on an open connection at shutdown is served.
    return503OnClosing: false,
    frameworkErrors(error, request, reply) {
      closeUnupgradedConnection(request, reply);
      sendErrorResponse(error, request, reply);
    },
  });
  drainConnectionsOnClose(app);
  logCompletedRequests(app);
  app.setErrorHandler<FastifyError>(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the path`);
  });

  // Clients often send `Content-Type: application/json` on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  const setSecurityHeaders = createSecurityHeaderMiddleware(config);
  app.addHook('onRequest', (request, reply, done) => {
    closeUnupgradedConnection(request, reply);
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart, {
    limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await registerWriteLimit(app, config);
  if (config.isLoadSheddingEnabled) {
    await app.register(fastifyUnderPressure, {
      maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
      pressureHandler: shedRequest,
    });
  }
  return app;
}
