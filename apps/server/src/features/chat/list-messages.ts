import {
  DEFAULT_MESSAGE_PAGE_SIZE,
  type ListMessagesInput,
  type MessagePage,
} from '@potluck/contract/chat';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { getBlockerUserId } from '../../infrastructure/access/authentication';
import {
  createEventNotFoundError,
  requireEventAccess,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { selectMessages, serializeMessage } from './message-query';

const findChatState = defineBatchedLookup<
  { eventId: string; blockerUserId: string | null; deletedAfterEventVersion: number },
  Omit<MessagePage, 'messages'> & { blockedParticipantIds: string[] }
>(
  { eventId: 'uuid', blockerUserId: 'uuid', deletedAfterEventVersion: 'integer' },
  sql`
    select version as event_version, last_message_sequence_number as last_sequence_number,
      array(
        select sequence_number from chat_message
        where event_id = event.id and deleted_in_event_version > deleted_after_event_version
      ) as deleted_sequence_numbers,
      array(
        select participant_id from blocked_participant where blocker_user_id = input.blocker_user_id
      ) as blocked_participant_ids
    from event where id = input.event_id`,
);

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
  const chatState = await findChatState(context.database, {
    eventId: event.id,
    blockerUserId: getBlockerUserId(caller.principal),
    deletedAfterEventVersion: input.deletedAfterEventVersion ?? event.version,
  });
  if (!chatState) throw createEventNotFoundError(event.id);
  const { eventVersion, lastSequenceNumber, deletedSequenceNumbers, blockedParticipantIds } =
    chatState;

  const { exclusiveStart, inclusiveEnd } = getSequenceRange(input, lastSequenceNumber);
  const rows = await selectMessages(context.database)
    .where('chatMessage.eventId', '=', event.id)
    .where('sequenceNumber', '>', exclusiveStart)
    .where('sequenceNumber', '<=', inclusiveEnd)
    .orderBy('sequenceNumber')
    .execute();
  return {
    eventVersion,
    lastSequenceNumber,
    deletedSequenceNumbers,
    messages: rows.map((row) =>
      serializeMessage(row, blockedParticipantIds.includes(row.authorId)),
    ),
  };
}
