import { ApiError } from '@potluck/contract/errors';
import type { JoinWithAccountInput, JoinWithNameInput } from '@potluck/contract/links';
import { GROUP_LINK_VISITOR } from '@potluck/domain/group-link';
import { DEFAULT_GUEST_NAME, type RsvpChoice } from '@potluck/domain/participant';
import type { EventRow } from '../../database/tables/events';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { requirePermission } from '../../infrastructure/access/event-access';
import { generatePersonalLinkTokens } from '../../infrastructure/access/link-token';
import { copyProfileToParticipant } from '../../infrastructure/event-command/copy-profile';
import { lockEvents } from '../../infrastructure/lock-events';
import { consumeIpAddressLimits } from '../../infrastructure/rate-limit';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { requireParticipantCapacity } from '../invitations/insert-invitations';
import { notifyRsvpReceived } from '../notifications/queueing/notify-rsvp-received';
import { lockProfile } from '../profile/get-profile';
import { setRsvp } from '../rsvp/set-rsvp';
import { findAccountParticipant, isAccountParticipant } from './account-participant';
import { requireEventPreview } from './group-link';
import { findIssuedToken, storeIssuedToken } from './issued-tokens';
import { createLinkNotFoundError } from './link-errors';

interface NewParticipant {
  rsvp: RsvpChoice;
  ipAddress: string;
  displayName?: string;
  userId?: string;
}

async function lockEventByGroupLink(scope: TransactionScope, token: string): Promise<EventRow> {
  const { id } = await scope.transaction
    .selectFrom('event')
    .select('id')
    .where('groupLinkToken', '=', token)
    .executeTakeFirstOrThrow(createLinkNotFoundError);
  const [event] = await lockEvents(scope, [id], ['participants']);
  // A host may have replaced the link while this transaction waited for the lock.
  if (event?.groupLinkToken !== token) throw createLinkNotFoundError();
  return event;
}

/** Returns the token of the new participant's personal link. */
async function addParticipant(
  scope: TransactionScope,
  event: EventRow,
  { rsvp, ipAddress, displayName = DEFAULT_GUEST_NAME, userId }: NewParticipant,
): Promise<string> {
  const { transaction, now } = scope;
  const subject = GROUP_LINK_VISITOR;
  requirePermission('setOwnRsvp', { subject, event, now });
  await consumeIpAddressLimits(scope, 'groupLinkJoins', ipAddress);
  const { participantCount } = await transaction
    .selectFrom('participant')
    .select((builder) => builder.fn.countAll().as('participantCount'))
    .where('eventId', '=', event.id)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  requireParticipantCapacity(Number(participantCount) + 1);

  const tokens = generatePersonalLinkTokens();
  const actor = await transaction
    .insertInto('participant')
    .values({
      ...tokens,
      eventId: event.id,
      userId,
      displayName,
      rsvp,
      respondedAt: now,
      confirmedScheduleRevision: event.scheduleRevision,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (userId) await copyProfileToParticipant(transaction, actor.id);
  notifyRsvpReceived({ ...scope, event, actor, subject }, { participantId: actor.id, rsvp });
  return tokens.sharedLinkToken;
}

/** Always adds a participant: a typed name is never matched against the guest list. */
export function joinEventWithName(
  context: ServerContext,
  ipAddress: string,
  { token, idempotencyKey, displayName, rsvp }: JoinWithNameInput,
) {
  return runTransaction(context, async (scope) => {
    const event = await lockEventByGroupLink(scope, token);
    const issuedToken =
      idempotencyKey && (await findIssuedToken(scope.transaction, event.id, idempotencyKey));
    if (issuedToken) return { eventId: event.id, personalLinkToken: issuedToken };

    const personalLinkToken = await addParticipant(scope, event, { displayName, rsvp, ipAddress });
    if (idempotencyKey)
      await storeIssuedToken(scope.transaction, event.id, idempotencyKey, personalLinkToken);
    return { eventId: event.id, personalLinkToken };
  });
}

/** For an account that is a participant already, this only sets the RSVP. */
export async function joinEventWithAccount(
  context: ServerContext,
  session: AuthenticatedSession,
  ipAddress: string,
  { token, rsvp }: JoinWithAccountInput,
) {
  const { userId } = session;
  const { id: eventId } = await requireEventPreview(context, token);

  async function addAccount(scope: TransactionScope) {
    const event = await lockEventByGroupLink(scope, token);
    await lockProfile(scope.transaction, userId, 'share');
    const participant = await findAccountParticipant(scope.transaction, eventId, userId);
    if (participant?.removedAt)
      throw new ApiError('PARTICIPANT_REMOVED', `the caller was removed from event ${eventId}`);
    if (participant) return null;
    await addParticipant(scope, event, { userId, rsvp, ipAddress });
    return { eventVersion: event.version };
  }

  const isParticipant = await isAccountParticipant(context.database, eventId, userId);
  const result = isParticipant ? null : await runTransaction(context, addAccount);
  const caller = { principal: session, eventId };
  return { eventId, ...(result ?? (await setRsvp(context, caller, 'me', { rsvp }))) };
}
