import type { SmsNotificationType } from '@potluck/domain/notification';
import { sql, type RawBuilder } from 'kysely';
import type { SmsQuota } from '../../../database/tables/notifications';
import type { TransactionScope } from '../../../infrastructure/run-transaction';
import { INITIAL_CHANNEL_SQL, IS_REACHABLE_SQL } from './recipient-expressions';

interface GuestNotifications {
  type: SmsNotificationType;
  /** Selects the recipients from `participant`. */
  recipientCondition: RawBuilder<unknown>;
  /** The default is the event's host. The actor is never a recipient. */
  actorId?: string;
  details?: object;
  smsQuota?: RawBuilder<SmsQuota>;
}

/** Queues one notification per recipient in one statement. The caller holds the events' locks. */
export async function queueGuestNotifications(
  { transaction, now }: TransactionScope,
  { type, recipientCondition, actorId, details = {}, smsQuota }: GuestNotifications,
): Promise<void> {
  await sql`
    with queued as (
      insert into notification (
        type, participant_id, actor_id, details, previous_reminded_at, channel, sms_quota,
        created_at, next_attempt_at)
      select ${type}, participant.id, actor.id, ${details}, participant.last_reminded_at,
        ${INITIAL_CHANNEL_SQL}, ${smsQuota ?? sql.lit('eventSms')}, ${now}, ${now}
      from participant, lateral (
        select coalesce(${actorId ?? null}::uuid, host.id) as id from participant as host
        where host.event_id = participant.event_id and host.role = 'host'
      ) as actor
      where ${recipientCondition} and ${IS_REACHABLE_SQL} and participant.id <> actor.id
      returning participant_id
    )
    update participant set delivery_status = 'queued'
    where id = any(array(select participant_id from queued)) and delivery_status <> 'optedOut'
  `.execute(transaction);
}
