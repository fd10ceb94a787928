import {
  API_PREFIX,
  EXPECTED_PRINCIPAL_HEADER,
  IDEMPOTENCY_KEY_HEADER,
  type Endpoint,
} from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import { UUID_PATTERN } from '@potluck/contract/fields';
import { parseInput } from '@potluck/contract/parse-input';
import { getPrincipalKey } from '@potluck/domain/principal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../server-context';
import type { CallerFields, Route } from './define-route';
import { isWriteRequest, requireRequestPrincipal } from './request-principal';
import { consumeWriteLimit } from './write-limit';

type PathParameters = Record<string, string>;

const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

function parsePathParameters(rawParameters: PathParameters): PathParameters {
  const parameters: PathParameters = {};
  for (const [name, value] of Object.entries(rawParameters)) {
    if (!UUID_PATTERN.test(value) && !(name === 'participantId' && value === 'me')) {
      throw new ApiError(
        name === 'eventId' ? 'EVENT_NOT_FOUND' : 'NOT_FOUND',
        `path parameter ${name} must be a UUID`,
      );
    }
    parameters[name] = value.toLowerCase();
  }
  return parameters;
}

function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER]?.toString();
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'INVALID_INPUT',
      `Idempotency-Key must be at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
    );
  }
  return key;
}

async function authenticateCaller(
  context: ServerContext,
  request: FastifyRequest,
  { access }: Endpoint,
  { eventId }: PathParameters,
): Promise<CallerFields[keyof CallerFields]> {
  if (access === 'public') return {};
  const principal = await requireRequestPrincipal(
    context,
    request,
    access === 'participant' ? eventId : undefined,
  );
  const expectedPrincipalKey = request.headers[EXPECTED_PRINCIPAL_HEADER];
  if (expectedPrincipalKey && expectedPrincipalKey !== getPrincipalKey(principal)) {
    throw new ApiError('UNAUTHENTICATED', 'credentials do not match X-Expected-Principal');
  }
  if (isWriteRequest(request)) await consumeWriteLimit(request, principal);

  if (access === 'participant' && eventId) {
    return { caller: { principal, eventId, idempotencyKey: readIdempotencyKey(request) } };
  }
  if (principal.type === 'session') return { session: principal };
  throw new ApiError('UNAUTHENTICATED', 'the endpoint requires a session, not a personal link');
}

/** Serves the contract's endpoints: authentication first, then validation, then the handler. */
export function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  routes: Route[],
): void {
  for (const { endpoint, handleRequest } of routes) {
    app.route<{ Params: PathParameters }>({
      method: endpoint.method,
      url: `${API_PREFIX}${endpoint.path}`,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const params = parsePathParameters(request.params);
        return handleRequest({
          ...(await authenticateCaller(context, request, endpoint, params)),
          context,
          params,
          query:
            endpoint.querySchema &&
            parseInput(endpoint.querySchema, { ...(request.query as object) }),
          body:
            endpoint.bodySchema &&
            parseInput(endpoint.bodySchema, request.body === undefined ? {} : request.body),
          request,
          reply,
        });
      },
    });
  }
}
