import { sql } from 'kysely';
import { defineBatchedStatement } from '../../../database/batching/batched-statement';
import type { EventCommand } from '../../../infrastructure/event-command/run-event-command';

const CHAT_BURST_INSERT = defineBatchedStatement<{ eventId: string; sequenceNumber: number }>(
  { eventId: 'uuid', sequenceNumber: 'integer' },
  sql`insert into chat_burst (event_id, first_sequence_number) table input on conflict do nothing`,
);

/** Queues the event for `chatBurstWorker`, unless it already has a `chat_burst` row. */
export function notifyChatMessage(
  { transaction, event }: EventCommand,
  sequenceNumber: number,
): void {
  transaction.queueRow(CHAT_BURST_INSERT, { eventId: event.id, sequenceNumber });
}
