import type { FastifyError, FastifyInstance } from 'fastify';
import pino from 'pino';
import type { Config } from '../config/config';

// One write per line would cost a system call per request. pino flushes at exit.
const logDestination = pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });

/** PostgreSQL's `detail` and providers' responses can quote a phone number, so they are left out. */
function serializeError({ name, code, message, stack = '' }: FastifyError) {
  return { type: name, code, message, stack };
}

export function createLoggerOptions({ logLevel }: Config) {
  return { level: logLevel, serializers: { err: serializeError }, stream: logDestination };
}

/** The route pattern is logged instead of the URL, which can hold a link token. */
export function logCompletedRequests(app: FastifyInstance): void {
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
}
