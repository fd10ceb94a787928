import { LINK_TOKEN_PATTERN } from '@potluck/contract/fields';
import { SESSION_IDLE_LIFETIME_DAYS } from '@potluck/domain/limits';
import type { LinkPrincipal, Principal, SessionPrincipal } from '@potluck/domain/principal';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import type { Database } from '../../database/database';
import { subtractDays } from '../durations';
import type { ServerContext } from '../server-context';

export interface AuthenticatedSession extends SessionPrincipal {
  sessionId: string;
}

export interface AuthenticatedLink extends LinkPrincipal {
  token: string;
  /** The token came from our own text, which proves access to the participant's number. */
  isSmsLink: boolean;
  /**
   * Set once a host has merged the participant into another, whose shared link this one then stands
   * for. The principal stays the same, so the guest's devices keep their outboxes and idempotency keys.
   */
  mergeTarget?: { participantId: string; token: string };
}

/** Returns the id and a token of the `participant` row that `link` acts as. */
export function getEffectiveLink(link: AuthenticatedLink) {
  return link.mergeTarget ?? link;
}

/** A `Principal` with its credential. It is never sent to a client. */
export type AuthenticatedPrincipal = AuthenticatedSession | AuthenticatedLink;

export function omitCredential(principal: AuthenticatedPrincipal): Principal {
  return principal.type === 'session'
    ? { type: 'session', userId: principal.userId }
    : { type: 'link', eventId: principal.eventId, participantId: principal.participantId };
}

/**
 * The account whose blocks filter what `principal` reads. A link has none: a host can open it, and
 * would learn whom the number's owner has blocked.
 */
export function getBlockerUserId(principal: Principal): string | null {
  return principal.type === 'session' ? principal.userId : null;
}

/** A session last used at or before the returned instant has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return subtractDays(now, SESSION_IDLE_LIFETIME_DAYS);
}

const LAST_USE_PRECISION_MS = 3_600_000;

const findSession = defineBatchedLookup<{ id: string }, { userId: string; lastUsedAt: Date }>(
  { id: 'uuid' },
  sql`select user_id, last_used_at from session where id = input.id`,
);

const findLinkParticipant = defineBatchedLookup<
  { token: string },
  { id: string; eventId: string; isSmsLink: boolean }
>(
  { token: 'text' },
  sql`
    select id, event_id, sms_link_token = token as is_sms_link from participant
    where token in (sms_link_token, shared_link_token) and removed_at is null`,
);

export async function authenticateSession(
  { database, clock, sessionTokenCodec }: ServerContext,
  token: string,
): Promise<AuthenticatedSession | null> {
  const claims = sessionTokenCodec.verifyToken(token);
  if (!claims) return null;
  const session = await findSession(database, { id: claims.sessionId });
  if (session?.userId !== claims.userId) return null;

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

async function authenticateMergedLink(
  database: Database,
  token: string,
): Promise<AuthenticatedLink | null> {
  const row = await database
    .selectFrom('mergedParticipant')
    .innerJoin('participant', 'participant.id', 'targetId')
    .select(['mergedParticipant.id', 'targetId', 'eventId', 'sharedLinkToken'])
    .where('linkToken', '=', token)
    .executeTakeFirst();
  // A removed participant has no tokens.
  if (!row?.sharedLinkToken) return null;
  const mergeTarget = { participantId: row.targetId, token: row.sharedLinkToken };
  return {
    type: 'link',
    eventId: row.eventId,
    participantId: row.id,
    token,
    isSmsLink: false,
    mergeTarget,
  };
}

/** Returns the current form of a link whose row a host has merged since it was authenticated. */
export async function findRetargetedLink(
  database: Database,
  principal: AuthenticatedPrincipal,
): Promise<AuthenticatedLink | null> {
  if (principal.type !== 'link') return null;
  const link = await authenticateMergedLink(database, principal.token);
  return link?.mergeTarget?.participantId === principal.mergeTarget?.participantId ? null : link;
}

export async function authenticateLink(
  { database }: ServerContext,
  token: string,
): Promise<AuthenticatedLink | null> {
  if (!LINK_TOKEN_PATTERN.test(token)) return null;
  const participant = await findLinkParticipant(database, { token });
  if (!participant) return authenticateMergedLink(database, token);
  return {
    type: 'link',
    eventId: participant.eventId,
    participantId: participant.id,
    token,
    isSmsLink: participant.isSmsLink,
  };
}
