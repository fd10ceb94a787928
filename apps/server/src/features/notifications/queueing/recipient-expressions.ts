import { sql } from 'kysely';

// These fragments are for a query whose `participant` is the recipient.

export const IS_REACHABLE_SQL = sql<boolean>`(
  participant.removed_at is null and (participant.phone is not null or participant.user_id is not null)
)`;

const HAS_PUSH_DEVICE_SQL = sql`exists (select from push_device where user_id = participant.user_id)`;

export const INITIAL_CHANNEL_SQL = sql`case when ${HAS_PUSH_DEVICE_SQL} then 'push' else 'sms' end`;

/** A notification that goes only by push enters the queue only if there is a device to send it to. */
export const INITIAL_PUSH_OUTCOME_SQL = sql`case when not ${HAS_PUSH_DEVICE_SQL} then 'skipped' end`;
