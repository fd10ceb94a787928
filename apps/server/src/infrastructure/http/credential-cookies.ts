import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AuthenticatedLink } from '../access/authentication';
import type { Config } from '../config/config';
import { SECONDS_PER_DAY } from '../durations';

export const SESSION_COOKIE_NAME = 'potluck_session';

// The longest lifetime that browsers accept. The database decides when a credential expires.
const COOKIE_LIFETIME_SECONDS = 400 * SECONDS_PER_DAY;

export function getLinkCookieName(eventId: string): string {
  return `potluck_link_${eventId}`;
}

/** No sibling domain can set a cookie with this prefix. Browsers accept it only over HTTPS. */
function addHostPrefix(config: Config, cookieName: string): string {
  return config.isHttps ? `__Host-${cookieName}` : cookieName;
}

function getCookieOptions(config: Config): CookieSerializeOptions {
  return {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: config.isHttps,
    maxAge: COOKIE_LIFETIME_SECONDS,
  };
}

export function readSessionCookie(request: FastifyRequest, config: Config): string | undefined {
  return request.cookies[addHostPrefix(config, SESSION_COOKIE_NAME)];
}

export function setSessionCookie(reply: FastifyReply, config: Config, token: string): void {
  reply.setCookie(addHostPrefix(config, SESSION_COOKIE_NAME), token, getCookieOptions(config));
}

export function clearSessionCookie(reply: FastifyReply, config: Config): void {
  reply.clearCookie(addHostPrefix(config, SESSION_COOKIE_NAME), getCookieOptions(config));
}

export function readLinkCookie(
  request: FastifyRequest,
  config: Config,
  eventId: string,
): string | undefined {
  return request.cookies[addHostPrefix(config, getLinkCookieName(eventId))];
}

export function readAllLinkCookies(request: FastifyRequest, config: Config): string[] {
  const namePrefix = addHostPrefix(config, getLinkCookieName(''));
  return Object.entries(request.cookies).flatMap(
    ([name, token]) => (name.startsWith(namePrefix) && token) || [],
  );
}

export function clearLinkCookie(reply: FastifyReply, config: Config, eventId: string): void {
  reply.clearCookie(addHostPrefix(config, getLinkCookieName(eventId)), getCookieOptions(config));
}

export function setLinkCookie(
  reply: FastifyReply,
  config: Config,
  link: Pick<AuthenticatedLink, 'eventId' | 'token'>,
): void {
  const cookieName = addHostPrefix(config, getLinkCookieName(link.eventId));
  reply.setCookie(cookieName, link.token, getCookieOptions(config));
}
