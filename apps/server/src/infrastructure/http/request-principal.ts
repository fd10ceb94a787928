import { ApiError } from '@potluck/contract/errors';
import type { FastifyRequest } from 'fastify';
import {
  authenticateLink,
  authenticateSession,
  type AuthenticatedPrincipal,
} from '../access/authentication';
import { findActor } from '../access/event-access';
import type { Config } from '../config/config';
import type { ServerContext } from '../server-context';
import { readLinkCookie, readSessionCookie } from './credential-cookies';

export function isWriteRequest(request: FastifyRequest): boolean {
  return request.method !== 'GET' && request.method !== 'HEAD';
}

export function hasAllowedOrigin(config: Config, request: FastifyRequest): boolean {
  return config.allowedOrigins.includes(request.headers.origin ?? '');
}

/** A browser attaches cookies to requests that another site starts; `Origin` tells them apart. */
export function requireAllowedOrigin(config: Config, request: FastifyRequest): void {
  if (!hasAllowedOrigin(config, request)) {
    throw new ApiError(
      'ORIGIN_NOT_ALLOWED',
      `cookie credentials require the Origin ${config.publicUrl}`,
    );
  }
}

/**
 * Reads `Authorization: Bearer <session token>` or `Authorization: Link <link token>`, else the
 * cookies. A link cookie counts only for `eventId`, and yields to a session that participates.
 */
export async function findRequestPrincipal(
  context: ServerContext,
  request: FastifyRequest,
  eventId?: string,
): Promise<AuthenticatedPrincipal | null> {
  const { authorization, upgrade } = request.headers;
  if (authorization) {
    const [, scheme, token] = /^(bearer|link) +(\S+)$/i.exec(authorization) ?? [];
    if (!token) return null;
    return scheme?.toLowerCase() === 'link'
      ? authenticateLink(context, token)
      : authenticateSession(context, token);
  }

  const sessionToken = readSessionCookie(request, context.config);
  const linkToken = eventId && readLinkCookie(request, context.config, eventId);
  if (!sessionToken && !linkToken) return null;
  if (isWriteRequest(request) || upgrade) requireAllowedOrigin(context.config, request);

  const session = sessionToken ? await authenticateSession(context, sessionToken) : null;
  if (!linkToken) return session;
  if (session && (await findActor(context.database, { principal: session, eventId }))) {
    return session;
  }
  return (await authenticateLink(context, linkToken)) ?? session;
}

export async function requireRequestPrincipal(
  context: ServerContext,
  request: FastifyRequest,
  eventId?: string,
): Promise<AuthenticatedPrincipal> {
  const principal = await findRequestPrincipal(context, request, eventId);
  if (!principal)
    throw new ApiError('UNAUTHENTICATED', 'credentials are missing, expired or revoked');
  return principal;
}
