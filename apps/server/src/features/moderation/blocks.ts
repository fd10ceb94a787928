import { ApiError } from '@potluck/contract/errors';
import type { Block } from '@potluck/contract/moderation';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { formatInstantSql } from '../../database/expressions/format-instant';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { isOwnParticipantId } from '../../infrastructure/access/event-access';
import { lockEvents } from '../../infrastructure/lock-events';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { runModerationCommand } from './run-moderation-command';

interface BlockTarget {
  blockedUserId: string | null;
  blockedParticipantId: string | null;
}

/** A removed participant can be blocked too, because their messages and photos remain. */
export function blockParticipant(
  context: ServerContext,
  session: AuthenticatedSession,
  { eventId, participantId }: { eventId: string; participantId: string },
): Promise<void> {
  const caller = { principal: session, eventId };
  return runModerationCommand(context, caller, 'viewHeader', async (scope, actor) => {
    const participant = await scope.transaction
      .selectFrom('participant')
      .select(['id', 'userId', 'hasAccountActed', 'displayName'])
      .where('id', '=', isOwnParticipantId(actor, participantId) ? actor.id : participantId)
      .where('eventId', '=', eventId)
      .executeTakeFirstOrThrow(
        () => new ApiError('NOT_FOUND', `participant ${participantId} is not in event ${eventId}`),
      );
    if (participant.userId === session.userId) {
      throw new ApiError('CANNOT_BLOCK_SELF', `participant ${participant.id} is the caller`);
    }

    // Blocking an account that has not acted here would reveal, in other events, who owns the number.
    const target: BlockTarget =
      participant.hasAccountActed && participant.userId
        ? { blockedUserId: participant.userId, blockedParticipantId: null }
        : { blockedUserId: null, blockedParticipantId: participant.id };
    await scope.transaction
      .insertInto('block')
      .values({
        ...target,
        blockerUserId: session.userId,
        displayName: participant.displayName ?? FORMER_MEMBER_NAME,
        createdAt: scope.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A device that misses the frame refreshes its offline copy of the chat only for a new version.
    if (actor.hasAccountActed) await lockEvents(scope, [eventId], []);
    await publishBlockChange(scope, session.userId, target);
  });
}

export function listBlocks({ database }: ServerContext, userId: string): Promise<Block[]> {
  return database
    .selectFrom('block')
    .select(['id', 'displayName', formatInstantSql('createdAt').as('createdAt')])
    .where('blockerUserId', '=', userId)
    .orderBy('block.createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export function deleteBlock(
  context: ServerContext,
  userId: string,
  blockId: string,
): Promise<void> {
  return runTransaction(context, async (scope) => {
    const target = await scope.transaction
      .deleteFrom('block')
      .where('id', '=', blockId)
      .where('blockerUserId', '=', userId)
      .returning(['blockedUserId', 'blockedParticipantId'])
      .executeTakeFirstOrThrow(
        () => new ApiError('NOT_FOUND', `the caller has no block with id ${blockId}`),
      );
    await publishBlockChange(scope, userId, target);
  });
}

/** Makes the blocker's devices reload each event that they share with the blocked person. */
async function publishBlockChange(
  scope: TransactionScope,
  userId: string,
  { blockedUserId, blockedParticipantId }: BlockTarget,
): Promise<void> {
  const viewers = await scope.transaction
    .selectFrom('participant as viewer')
    .innerJoin('event', 'event.id', 'viewer.eventId')
    .innerJoin('participant as blocked', 'blocked.eventId', 'event.id')
    .select(['viewer.id as participantId', 'viewer.eventId', 'event.version as eventVersion'])
    .where('viewer.userId', '=', userId)
    .where('viewer.removedAt', 'is', null)
    .where((builder) =>
      builder('blocked.userId', '=', blockedUserId).or('blocked.id', '=', blockedParticipantId),
    )
    .execute();
  for (const viewer of viewers)
    scope.publishAfterCommit({ type: 'viewerChanged', userId, ...viewer });
}
