import type { SendMessageInput } from '@potluck/contract/chat';
import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batched-lookup';
import { defineBatchedStatement } from '../../database/batched-statement';
import type { Tables } from '../../database/database';
import type { EventCaller } from '../../infrastructure/event-access';
import { runEventCommand, type EventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyChatMessage } from '../notifications/notify-chat-message';

const findMessage = defineBatchedLookup<
  { id: string },
  { authorId: string; sequenceNumber: number }
>({ id: 'uuid' }, sql`select author_id, sequence_number from chat_message where id = input.id`);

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

async function storeMessage(
  command: EventCommand,
  { id, body }: SendMessageInput,
): Promise<number> {
  const { transaction, event, actor, subject, now } = command;
  const storedMessage = await findMessage(transaction, { id });
  if (storedMessage?.authorId === actor.id) return storedMessage.sequenceNumber;
  if (storedMessage) throw new ApiError('ID_CONFLICT', `message id ${id} is in use`);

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
) {
  const { eventVersion, id, sequenceNumber } = await runEventCommand(
    context,
    caller,
    { action: 'sendMessage', changedResourceTypes: [], canShareTransaction: true },
    async (command) => ({ id: input.id, sequenceNumber: await storeMessage(command, input) }),
  );
  // The body stays out of the stored response, which would outlive the message's deletion.
  return { eventVersion, message: { id, sequenceNumber, body: input.body } };
}
