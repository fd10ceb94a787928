import { DEFAULT_EVENT_DURATION_HOURS } from '@potluck/domain/event-phase';
import { INVITEE_PHONE_RETENTION_DAYS } from '@potluck/domain/limits';
import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import { SECONDS_PER_DAY } from '../../infrastructure/rate-limit';
import { lockEvents, runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

// Expo keeps a receipt for one day.
const PUSH_TICKET_RETENTION_DAYS = 1;

function getCutoff({ clock }: ServerContext, dayCount: number): Date {
  return dayjs(clock.getNow())
    .subtract(dayCount * SECONDS_PER_DAY, 'second')
    .toDate();
}

export async function pruneNotifications(context: ServerContext): Promise<void> {
  await context.database
    .deleteFrom('pushTicket')
    .where('createdAt', '<=', getCutoff(context, PUSH_TICKET_RETENTION_DAYS))
    .execute();
  await context.database
    .deleteFrom('notification')
    .where('createdAt', '<=', getCutoff(context, NOTIFICATION_RETENTION_DAYS))
    .execute();
}

/** Erases the numbers of invitees without an account, once their event is long past. */
export async function eraseInviteePhones(context: ServerContext): Promise<void> {
  const hasInviteePhone = sql`phone is not null and user_id is null`;
  const { rows: events } = await sql<{ id: string }>`
    select id from event
    where coalesce(ends_at, starts_at + interval '1 hour' * ${sql.lit(DEFAULT_EVENT_DURATION_HOURS)})
        <= ${getCutoff(context, INVITEE_PHONE_RETENTION_DAYS)}
      and id in (select event_id from participant where ${hasInviteePhone})
  `.execute(context.database);
  for (const { id: eventId } of events) {
    await runTransaction(context, async (scope) => {
      await lockEvents(scope, [eventId], ['participants']);
      await sql`
        update participant set phone = null where event_id = ${eventId} and ${hasInviteePhone}
      `.execute(scope.transaction);
    });
  }
}
