import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@potluck/contract/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AuthenticatedSession } from '../access/authentication';
import type { EventCaller } from '../access/event-access';
import type { ServerContext } from '../server-context';

export interface CallerFields {
  public: object;
  session: { session: AuthenticatedSession };
  /** The caller is authenticated; the operation still has to check membership. */
  participant: { caller: EventCaller };
}

/** `params`, `query` and `body` have passed the endpoint's schemas. */
export type RouteInput<Declaration extends Endpoint> = CallerFields[Declaration['access']] & {
  context: ServerContext;
  params: ParamsOf<Declaration>;
  query: QueryOf<Declaration>;
  body: BodyOf<Declaration>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Route {
  endpoint: Endpoint;
  handleRequest(input: object): Promise<unknown>;
}

/** Binds a handler to an endpoint of the contract, which types its input and its response. */
export function defineRoute<Declaration extends Endpoint>(
  endpoint: Declaration,
  handleRequest: (input: RouteInput<Declaration>) => Promise<ResponseOf<Declaration>>,
): Route {
  return { endpoint, handleRequest };
}
