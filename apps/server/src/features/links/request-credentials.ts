import { LINK_TOKEN_PATTERN } from '@potluck/contract/fields';
import type { FastifyRequest } from 'fastify';
import type { AuthenticatedSession } from '../../infrastructure/authentication';
import { getLinkCookieName } from '../../infrastructure/http/credential-cookies';
import { findRequestPrincipal } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';

const LINK_COOKIE_PREFIX = getLinkCookieName('');

export async function findRequestSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<AuthenticatedSession | null> {
  const principal = await findRequestPrincipal(context, request);
  return principal?.type === 'session' ? principal : null;
}

/** Returns the personal link tokens of the request's cookies, and `bodyTokens`. */
export function listRequestLinkTokens(
  request: FastifyRequest,
  bodyTokens: string[] = [],
): string[] {
  const cookieTokens = Object.entries(request.cookies).flatMap(([name, token = '']) =>
    name.startsWith(LINK_COOKIE_PREFIX) && LINK_TOKEN_PATTERN.test(token) ? token : [],
  );
  return [...cookieTokens, ...bodyTokens];
}
