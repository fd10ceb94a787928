import {
  DEFAULT_MESSAGE_PAGE_SIZE,
  type ListMessagesInput,
  type MessagePage,
} from '@potluck/contract/chat';
import { sql } from 'kysely';
import { getBlockerUserId } from '../../infrastructure/authentication';
import {
  createEventNotFoundError,
  requireEventAccess,
  type EventCaller,
} from '../../infrastructure/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { selectMessages, serializeMessage } from './message-query';

/** Sequence numbers have no gaps, so a page is a range of them. */
function getSequenceRange(
  {
    afterSequenceNumber,
    beforeSequenceNumber = Infinity,
    pageSize = DEFAULT_MESSAGE_PAGE_SIZE,
  }: ListMessagesInput,
  lastSequenceNumber: number,
) {
  const upperBound = Math.min(lastSequenceNumber, beforeSequenceNumber - 1);
  return afterSequenceNumber === undefined
    ? { exclusiveStart: upperBound - pageSize, inclusiveEnd: upperBound }
    : {
        exclusiveStart: afterSequenceNumber,
        inclusiveEnd: Math.min(upperBound, afterSequenceNumber + pageSize),
      };
}

export async function listMessages(
  context: ServerContext,
  caller: EventCaller,
  input: ListMessagesInput,
): Promise<MessagePage> {
  const { event } = await requireEventAccess(context, caller, 'viewChat');
  const { blockedParticipantIds, ...chatState } = await context.database
    .selectFrom('event')
    .select([
      'version as eventVersion',
      'lastMessageSequenceNumber as lastSequenceNumber',
      sql<number[]>`array(
        select sequence_number from chat_message
        where event_id = event.id and deleted_in_event_version > ${input.deletedAfterEventVersion ?? event.version}
      )`.as('deletedSequenceNumbers'),
      sql<string[]>`array(
        select participant_id from blocked_participant where blocker_user_id = ${getBlockerUserId(caller.principal)}
      )`.as('blockedParticipantIds'),
    ])
    .where('id', '=', event.id)
    .executeTakeFirstOrThrow(() => createEventNotFoundError(event.id));

  const { exclusiveStart, inclusiveEnd } = getSequenceRange(input, chatState.lastSequenceNumber);
  const rows = await selectMessages(context.database)
    .where('chatMessage.eventId', '=', event.id)
    .where('sequenceNumber', '>', exclusiveStart)
    .where('sequenceNumber', '<=', inclusiveEnd)
    .orderBy('sequenceNumber')
    .execute();
  return {
    ...chatState,
    messages: rows.map((row) =>
      serializeMessage(row, blockedParticipantIds.includes(row.authorId)),
    ),
  };
}
