import { sql } from 'kysely';
import { setBackgroundLockTimeout } from '../../../database/lock-timeout';
import type { QueueWorker } from '../../../infrastructure/job-runner';
import { runTransaction, type TransactionScope } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import { INITIAL_PUSH_OUTCOME_SQL } from './recipient-expressions';

const BATCH_SIZE = 50;

/** How long after a recipient's chat notification further messages belong to the same burst. */
export const BURST_DURATION_MINUTES = { whenUnread: 30, whenRead: 1 };

interface ChatBurst {
  eventId: string;
  firstSequenceNumber: number;
  lastSequenceNumber: number;
}

function buildBurstTable(bursts: ChatBurst[]) {
  return sql`unnest(
    ${bursts.map((burst) => burst.eventId)}::uuid[],
    ${bursts.map((burst) => burst.firstSequenceNumber)}::integer[],
    ${bursts.map((burst) => burst.lastSequenceNumber)}::integer[]
  ) as burst (event_id, first_sequence_number, last_sequence_number)`;
}

/** A participant has one chat notification, which a new burst renews and moves to the top. */
async function upsertChatNotifications(
  { transaction, now }: TransactionScope,
  bursts: ChatBurst[],
): Promise<void> {
  await sql`
    insert into notification (
      type, deduplication_key, participant_id, actor_id, message_sequence_number,
      created_at, next_attempt_at, outcome)
    select 'chat-message', 'chat', participant.id, message.author_id, message.sequence_number,
      message.created_at, ${now}, ${INITIAL_PUSH_OUTCOME_SQL}
    from ${buildBurstTable(bursts)}
    join participant on participant.event_id = burst.event_id
    left join notification as previous
      on previous.participant_id = participant.id and previous.deduplication_key = 'chat'
    cross join lateral (
      select previous.created_at + interval '1 minute' * case
        when last_read_sequence_number < previous.message_sequence_number
        then ${sql.lit(BURST_DURATION_MINUTES.whenUnread)} else ${sql.lit(BURST_DURATION_MINUTES.whenRead)}
      end as ends_at
    ) as previous_burst
    cross join lateral (
      select author_id, sequence_number, created_at from chat_message
      where event_id = burst.event_id
        and sequence_number between first_sequence_number and last_sequence_number
        and sequence_number > last_read_sequence_number
        and created_at >= previous_burst.ends_at is not false
        and deleted_in_event_version is null
        and author_id <> participant.id
        and author_id <> all(array(
          select participant_id from blocked_participant where blocker_user_id = participant.user_id))
      order by sequence_number limit 1
    ) as message
    where participant.user_id is not null and removed_at is null and rsvp <> 'declined'
      and not is_chat_muted and previous_burst.ends_at <= ${now} is not false
    on conflict (participant_id, deduplication_key) where deduplication_key is not null do update set
      id = default, actor_id = excluded.actor_id, created_at = excluded.created_at,
      message_sequence_number = excluded.message_sequence_number, is_read = false,
      next_attempt_at = excluded.next_attempt_at, leased_until = null, attempt_count = 0,
      is_accepted = false, outcome = excluded.outcome
  `.execute(transaction);
}

/**
 * A writer leaves an existing `chat_burst` row unchanged, so it may be deleted only while no writer
 * holds the event's lock and no message has followed. Every other row advances.
 */
async function advanceBursts({ transaction }: TransactionScope, bursts: ChatBurst[]) {
  await sql`
    with idle_event as materialized (
      select event.id from ${buildBurstTable(bursts)} join event on event.id = burst.event_id
      where last_message_sequence_number = last_sequence_number
      for share of event skip locked
    ), deleted as (
      delete from chat_burst where event_id in (select id from idle_event)
    )
    update chat_burst set first_sequence_number = burst.last_sequence_number + 1
    from ${buildBurstTable(bursts)}
    where chat_burst.event_id = burst.event_id and burst.event_id not in (select id from idle_event)
  `.execute(transaction);
}

function fanOutBatch(context: ServerContext, eventIds: string[]): Promise<void> {
  return runTransaction(context, async (scope) => {
    await setBackgroundLockTimeout(scope.transaction);
    // The key-share lock lets commands proceed, and holds back only the deletion of the event.
    const { rows: bursts } = await sql<ChatBurst>`
      select event_id, first_sequence_number, last_message_sequence_number as last_sequence_number
      from chat_burst join event on event.id = event_id
      where event_id = any(${eventIds}::uuid[])
      for key share of event skip locked for update of chat_burst skip locked
    `.execute(scope.transaction);
    await upsertChatNotifications(scope, bursts);
    await advanceBursts(scope, bursts);
  });
}

export const chatBurstWorker: QueueWorker = {
  name: 'fan-out-chat-bursts',
  async processBatch(context) {
    const bursts = await context.database.selectFrom('chatBurst').select('eventId').execute();
    const eventIds = bursts.map(({ eventId }) => eventId);
    while (eventIds.length > 0) await fanOutBatch(context, eventIds.splice(0, BATCH_SIZE));
    // An active chat gets a new row at once. Waiting for the next poll bounds its fan-out rate.
    return 0;
  },
};
