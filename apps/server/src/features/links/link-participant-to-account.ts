import { ApiError } from '@potluck/contract/errors';
import type { LinkableParticipant } from '@potluck/contract/links';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { copyProfileToParticipant } from '../../infrastructure/event-command/copy-profile';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { markParticipantsRemoved } from '../invitations/remove-participants';
import { lockProfile } from '../profile/get-profile';
import { findAccountParticipant } from './account-participant';
import { createLinkNotFoundError } from './link-errors';
import { mergeParticipants } from './merge-participants';
import { requirePersonalLink } from './personal-links';

function selectParticipantsByToken(database: Database, tokens: string[]) {
  return database.selectFrom('participant').where(sql<boolean>`removed_at is null and (
    shared_link_token = any(${tokens}) or sms_link_token = any(${tokens})
    or participant.id = any(array(select target_id from merged_participant where link_token = any(${tokens})))
  )`);
}

/** Lists the participants of `tokens` that `linkParticipantToAccount` would accept. */
export async function listLinkableParticipants(
  { database }: ServerContext,
  { userId }: AuthenticatedSession,
  tokens: string[],
): Promise<LinkableParticipant[]> {
  if (tokens.length === 0) return [];
  const hostedEventIds = database
    .selectFrom('participant')
    .select('eventId')
    .where('userId', '=', userId)
    .where('role', '<>', 'guest');
  return selectParticipantsByToken(database, tokens)
    .innerJoin('event', 'event.id', 'participant.eventId')
    .select(['participant.id as participantId', 'displayName', 'eventId', 'name as eventName'])
    .where('phone', 'is', null)
    .where('userId', 'is', null)
    .where('status', '=', 'active')
    .where('eventId', 'not in', hostedEventIds)
    .orderBy('startsAt', 'desc')
    .$narrowType<{ displayName: string }>()
    .execute();
}

async function assignActorToAccount(
  command: EventCommand,
  userId: string,
  accountParticipant: ParticipantRow | undefined,
): Promise<void> {
  const { transaction, actor } = command;
  if (accountParticipant?.removedAt === null) {
    await mergeParticipants(command, { source: actor, target: accountParticipant });
    await copyProfileToParticipant(transaction, accountParticipant.id);
    return;
  }
  await transaction.updateTable('participant').set({ userId }).where('id', '=', actor.id).execute();
  if (accountParticipant) await markParticipantsRemoved(command, [actor]);
  else await copyProfileToParticipant(transaction, actor.id);
}

/** Gives the caller's account a participant without a number, whose link is among `tokens`. */
export async function linkParticipantToAccount(
  context: ServerContext,
  { userId }: AuthenticatedSession,
  { participantId, tokens }: { participantId: string; tokens: string[] },
) {
  const { sharedLinkToken } = await selectParticipantsByToken(context.database, tokens)
    .select('sharedLinkToken')
    .where('id', '=', participantId)
    .$narrowType<{ sharedLinkToken: string }>()
    .executeTakeFirstOrThrow(createLinkNotFoundError);
  const link = await requirePersonalLink(context, sharedLinkToken);
  const { eventId } = link;

  return runEventCommand(
    context,
    { principal: link, eventId },
    { action: 'viewHeader', changedResourceTypes: ['participants', 'items', 'messages', 'photos'] },
    async (command) => {
      const { transaction, actor } = command;
      if (!actor.phone && actor.userId === userId) return { eventId };
      await lockProfile(transaction, userId, 'share');
      const accountParticipant = await findAccountParticipant(transaction, eventId, userId);
      if (actor.phone || actor.userId) {
        throw new ApiError(
          'ACCOUNT_LINK_REFUSED',
          `participant ${actor.id} has a phone number or an account`,
        );
      }
      if (accountParticipant && accountParticipant.role !== 'guest') {
        throw new ApiError(
          'ACCOUNT_LINK_REFUSED',
          `the caller has role ${accountParticipant.role} in event ${eventId}`,
        );
      }

      await assignActorToAccount(command, userId, accountParticipant);
      return { eventId };
    },
  );
}
