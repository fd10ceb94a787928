import { getLocalDate } from '@potluck/domain/event-time';
import { isEventReminderDue } from '@potluck/domain/reminders';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import { setBackgroundLockTimeout } from '../../database/lock-timeout';
import { runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import {
  INITIAL_CHANNEL_SQL,
  IS_REACHABLE_SQL,
} from '../notifications/queueing/recipient-expressions';

const LOOKAHEAD_HOURS = 48;
/** A guest who has only just accepted gets time to claim, so that the reminder names the claims. */
const MINIMUM_RSVP_AGE_MINUTES = 30;

/**
 * Queues the day-before reminders that are due. The key holds the event's local date, so each guest
 * gets one, and another only if the event moves to a different day.
 */
export async function queueEventReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  const events = await context.database
    .selectFrom('event')
    .select(['id', 'startsAt', 'timeZone'])
    .where('status', '=', sql.lit('active'))
    .where('startsAt', '>', now)
    .where('startsAt', '<', dayjs(now).add(LOOKAHEAD_HOURS, 'hour').toDate())
    .execute();
  const dueEvents = events.filter((event) => isEventReminderDue(event, now));
  if (dueEvents.length === 0) return;

  const insertion = sql`
    insert into notification (
      type, participant_id, actor_id, deduplication_key, channel, sms_quota, created_at, next_attempt_at, details)
    select 'event-reminder', participant.id, host.id, due.key, ${INITIAL_CHANNEL_SQL}, 'eventSms', ${now}, ${now},
      jsonb_build_object('claims', array(
        select jsonb_build_object('itemName', coalesce(nullif(dish_name, ''), item.name), 'quantity', quantity)
        from item_claim join item on item.id = item_id
        where participant_id = participant.id order by sort_index))
    from unnest(
      ${dueEvents.map(({ id }) => id)}::uuid[],
      ${dueEvents.map(({ startsAt, timeZone }) => `reminder:${getLocalDate(startsAt, timeZone)}`)}::text[]
    ) as due (event_id, key)
    join participant on participant.event_id = due.event_id and participant.role <> 'host'
    join participant as host on host.event_id = due.event_id and host.role = 'host'
    where ${IS_REACHABLE_SQL} and participant.rsvp = 'going'
      and participant.responded_at > ${dayjs(now).subtract(MINIMUM_RSVP_AGE_MINUTES, 'minute').toDate()} is not true
      and not exists (
        select from notification where participant_id = participant.id and deduplication_key = due.key)
    order by participant.id
    on conflict do nothing
  `;
  await runTransaction(context, async ({ transaction }) => {
    await setBackgroundLockTimeout(transaction);
    await insertion.execute(transaction);
  });
}
