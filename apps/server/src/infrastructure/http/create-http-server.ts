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
import helmet from 'helmet';
import pino from 'pino';
import type { Config } from '../config/config';
import { closeUnupgradedConnection } from './close-unupgraded-connection';
import { drainConnectionsOnClose } from './drain-connections';
import { sendErrorResponse } from './error-handler';
import { registerWriteLimit } from './write-limit';

const REQUEST_TIMEOUT_MS = 300_000;
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
const MAX_EVENT_LOOP_DELAY_MS = 2000;

// One write per line would cost a system call per request. pino flushes at exit.
const logDestination = pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });

/** PostgreSQL's `detail` and providers' responses can quote a phone number, so they are left out. */
function serializeError({ name, code, message, stack = '' }: FastifyError) {
  return { type: name, code, message, stack };
}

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
    logger: {
      level: config.logLevel,
      serializers: { err: serializeError },
      stream: logDestination,
    },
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
  app.setErrorHandler<FastifyError>(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the path`);
  });
  // The route pattern is logged instead of the URL, which can hold a link token.
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode,
        durationMs: Math.round(elapsedTime),
      },
      'request completed',
    );
    done();
  });

  // Clients often send `Content-Type: application/json` on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  const isHttps = config.publicUrl.startsWith('https:');
  const setSecurityHeaders = helmet({
    // A route that answers with HTML replaces this policy with its own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // With `no-referrer`, a form would send `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: isHttps,
    // Only retired browsers and plug-ins read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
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
