import type { SendMessageInput, SendMessageResponse } from '@potluck/contract/chat';
import { ApiError } from '@potluck/contract/errors';
import { MAX_MESSAGE_DELAY_DAYS } from '@potluck/domain/limits';
import { sql } from 'kysely';
import pg from 'pg';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { defineBatchedStatement } from '../../database/batching/batched-statement';
import type { Tables } from '../../database/database';
import { requirePermission, type EventCaller } from '../../infrastructure/access/event-access';
import { subtractDays } from '../../infrastructure/durations';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyChatMessage } from '../notifications/queueing/notify-chat-message';

const findMessage = defineBatchedLookup<
  { id: string },
  { authorId: string; sequenceNumber: number; body: string }
>(
  { id: 'uuid' },
  sql`select author_id, sequence_number, body from chat_message where id = input.id`,
);

const MESSAGE_INSERT = defineBatchedStatement<Omit<Tables['chatMessage'], 'deletedInEventVersion'>>(
  {
    id: 'uuid',
    eventId: 'uuid',
    sequenceNumber: 'integer',
    authorId: 'uuid',
    body: 'text',
    isViaLink: 'boolean',
    createdAt: 'timestamptz',
  },
  sql`insert into chat_message (id, event_id, sequence_number, author_id, body, is_via_link, created_at) table input`,
);

const COUNTER_UPDATE = defineBatchedStatement<{ eventId: string; sequenceNumber: number }>(
  { eventId: 'uuid', sequenceNumber: 'integer' },
  sql`update event set last_message_sequence_number = sequence_number from input where id = event_id`,
);

function createIdConflictError(id: string): ApiError {
  return new ApiError('ID_CONFLICT', `message id ${id} is in use`);
}

/** `writtenAt` comes from the sender's clock, so it counts only within the permitted delay. */
function clampWriteTime({ writtenAt }: SendMessageInput, now: Date): Date {
  if (!writtenAt) return now;
  const earliestTime = subtractDays(now, MAX_MESSAGE_DELAY_DAYS).getTime();
  return new Date(Math.min(Math.max(Date.parse(writtenAt), earliestTime), now.getTime()));
}

/** Returns the sequence number of the new message. */
function insertMessage(command: EventCommand, { id, body }: SendMessageInput): number {
  const { transaction, event, actor, subject, now } = command;
  const position = { eventId: event.id, sequenceNumber: event.lastMessageSequenceNumber + 1 };
  transaction.queueRow(MESSAGE_INSERT, {
    ...position,
    id,
    body,
    authorId: actor.id,
    isViaLink: subject.principalType === 'link',
    createdAt: now,
  });
  transaction.queueRow(COUNTER_UPDATE, position);
  notifyChatMessage(command, position.sequenceNumber);
  command.publishAfterCommit({ type: 'messageAdded', ...position });
  return position.sequenceNumber;
}

/** A repeated `id` returns the stored message, with or without an idempotency key. */
export async function sendMessage(
  context: ServerContext,
  caller: EventCaller,
  input: SendMessageInput,
): Promise<SendMessageResponse> {
  // The body stays out of the stored response, which would outlive the message's deletion.
  let body: string | undefined;
  const response = await runEventCommand(
    context,
    caller,
    { action: 'viewChat', changedResourceTypes: [], canShareTransaction: true },
    async (command) => {
      const { subject, event, now } = command;
      requirePermission('sendMessage', { subject, event, now: clampWriteTime(input, now) });
      const { id } = input;
      const stored = await findMessage(command.transaction, { id });
      if (stored && stored.authorId !== command.actor.id) throw createIdConflictError(id);
      body = (stored ?? input).body;
      return { id, sequenceNumber: stored?.sequenceNumber ?? insertMessage(command, input) };
    },
  ).catch((error: unknown) => {
    // The event's lock does not exclude a simultaneous insert of the id into another event.
    const isIdInUse = error instanceof pg.DatabaseError && error.constraint === 'chat_message_pkey';
    throw isIdInUse ? createIdConflictError(input.id) : error;
  });
  // An idempotency key that was first used on another endpoint returns that endpoint's response.
  if (!('sequenceNumber' in response)) return response;

  const { eventVersion, id, sequenceNumber } = response;
  body ??= (await findMessage(context.database, { id }))?.body ?? '';
  return { eventVersion, messages: [{ id, sequenceNumber, body }] };
}
