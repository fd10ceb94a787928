import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import { SECONDS_PER_DAY } from '../../infrastructure/rate-limit';
import type { ServerContext } from '../../infrastructure/server-context';

// Expo keeps a receipt for one day.
const PUSH_TICKET_RETENTION_DAYS = 1;
const BATCH_SIZE = 10_000;

function getCutoff({ clock }: ServerContext, dayCount: number): Date {
  return dayjs(clock.getNow())
    .subtract(dayCount * SECONDS_PER_DAY, 'second')
    .toDate();
}

/** Ids grow with time, so each statement reads one batch and stays within the statement timeout. */
async function deleteOldestNotifications(context: ServerContext): Promise<void> {
  const { database } = context;
  const cutoff = getCutoff(context, NOTIFICATION_RETENTION_DAYS);
  // An open invitation's row records its sender, by which `listEvents` applies a block.
  const isPrunable = sql<boolean>`not (type = 'invitation-received' and exists (
    select from participant join event on event.id = participant.event_id
    where participant.id = notification.participant_id and rsvp = 'pending' and starts_at > ${cutoff}
  ))`;
  const { numDeletedRows } = await database
    .deleteFrom('notification')
    .where(
      'id',
      'in',
      database
        .selectFrom('notification')
        .select('id')
        .where(isPrunable)
        .orderBy('id')
        .limit(BATCH_SIZE),
    )
    .where('createdAt', '<=', cutoff)
    .executeTakeFirst();
  if (numDeletedRows > 0) await deleteOldestNotifications(context);
}

export async function pruneNotifications(context: ServerContext): Promise<void> {
  await context.database
    .deleteFrom('pushTicket')
    .where('createdAt', '<=', getCutoff(context, PUSH_TICKET_RETENTION_DAYS))
    .execute();
  await deleteOldestNotifications(context);
}
