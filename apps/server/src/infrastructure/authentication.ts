import { LINK_TOKEN_PATTERN } from '@potluck/contract/fields';
import { SESSION_IDLE_LIFETIME_DAYS } from '@potluck/domain/limits';
import type { LinkPrincipal, Principal, SessionPrincipal } from '@potluck/domain/principal';
import dayjs from 'dayjs';
import type { ServerContext } from './server-context';

export interface AuthenticatedSession extends SessionPrincipal {
  sessionId: string;
}

export interface AuthenticatedLink extends LinkPrincipal {
  token: string;
  /** The token came from our own text, which proves access to the participant's number. */
  isSmsLink: boolean;
}

/** A `Principal` with its credential. It is never sent to a client. */
export type AuthenticatedPrincipal = AuthenticatedSession | AuthenticatedLink;

export function omitCredential(principal: AuthenticatedPrincipal): Principal {
  return principal.type === 'session'
    ? { type: 'session', userId: principal.userId }
    : { type: 'link', eventId: principal.eventId, participantId: principal.participantId };
}

/** A session last used at or before the returned instant has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return dayjs(now)
    .subtract(SESSION_IDLE_LIFETIME_DAYS * 24, 'hour')
    .toDate();
}

const LAST_USE_PRECISION_MS = 3_600_000;

export async function authenticateSession(
  { database, clock, sessionTokenCodec }: ServerContext,
  token: string,
): Promise<AuthenticatedSession | null> {
  const claims = sessionTokenCodec.verifyToken(token);
  if (!claims) return null;
  const session = await database
    .selectFrom('session')
    .select('lastUsedAt')
    .where('id', '=', claims.sessionId)
    .where('userId', '=', claims.userId)
    .executeTakeFirst();
  if (!session) return null;

  const now = clock.getNow();
  if (now.getTime() - session.lastUsedAt.getTime() >= LAST_USE_PRECISION_MS) {
    if (session.lastUsedAt <= getSessionExpiryCutoff(now)) return null;
    await database
      .updateTable('session')
      .set({ lastUsedAt: now })
      .where('id', '=', claims.sessionId)
      .execute();
  }
  return { type: 'session', ...claims };
}

export async function authenticateLink(
  { database }: ServerContext,
  token: string,
): Promise<AuthenticatedLink | null> {
  if (!LINK_TOKEN_PATTERN.test(token)) return null;
  const participant = await database
    .selectFrom('participant')
    .select(['id', 'eventId', 'smsLinkToken'])
    .where((builder) => builder.or({ smsLinkToken: token, sharedLinkToken: token }))
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!participant) return null;
  return {
    type: 'link',
    eventId: participant.eventId,
    participantId: participant.id,
    token,
    isSmsLink: participant.smsLinkToken === token,
  };
}
