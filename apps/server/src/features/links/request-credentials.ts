import { LINK_TOKEN_PATTERN } from '@potluck/contract/fields';
import type { FastifyRequest } from 'fastify';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { readAllLinkCookies } from '../../infrastructure/http/credential-cookies';
import { findRequestPrincipal } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';

export async function findRequestSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<AuthenticatedSession | null> {
  const principal = await findRequestPrincipal(context, request);
  return principal?.type === 'session' ? principal : null;
}

/** Returns the personal link tokens of the request's cookies, and `bodyTokens`. */
export function listRequestLinkTokens(
  { config }: ServerContext,
  request: FastifyRequest,
  bodyTokens: string[] = [],
): string[] {
  return [...readAllLinkCookies(request, config), ...bodyTokens].filter((token) =>
    LINK_TOKEN_PATTERN.test(token),
  );
}
