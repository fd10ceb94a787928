import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { AuthenticatedLink } from '../authentication';
import type { Config } from '../config';
import { SECONDS_PER_DAY } from '../rate-limit';

export const SESSION_COOKIE_NAME = 'potluck_session';

// The longest lifetime that browsers accept. The database decides when a credential expires.
const COOKIE_LIFETIME_SECONDS = 400 * SECONDS_PER_DAY;

export function getLinkCookieName(eventId: string): string {
  return `potluck_link_${eventId}`;
}

function getCookieOptions({ publicUrl }: Config): CookieSerializeOptions {
  return {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: COOKIE_LIFETIME_SECONDS,
  };
}

export function setSessionCookie(reply: FastifyReply, config: Config, token: string): void {
  reply.setCookie(SESSION_COOKIE_NAME, token, getCookieOptions(config));
}

export function clearSessionCookie(reply: FastifyReply, config: Config): void {
  reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(config));
}

export function setLinkCookie(
  reply: FastifyReply,
  config: Config,
  link: Pick<AuthenticatedLink, 'eventId' | 'token'>,
): void {
  reply.setCookie(getLinkCookieName(link.eventId), link.token, getCookieOptions(config));
}
