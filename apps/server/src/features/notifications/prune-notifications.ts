import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import { sql } from 'kysely';
import { subtractDays } from '../../infrastructure/durations';
import type { ServerContext } from '../../infrastructure/server-context';

// Expo keeps a receipt for one day.
const PUSH_TICKET_RETENTION_DAYS = 1;
const BATCH_SIZE = 10_000;

/** Ids grow with time, so each statement reads one batch and stays within the statement timeout. */
async function deleteOldestNotifications(context: ServerContext): Promise<void> {
  const { database } = context;
  const cutoff = subtractDays(context.clock.getNow(), NOTIFICATION_RETENTION_DAYS);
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
    .where('createdAt', '<=', subtractDays(context.clock.getNow(), PUSH_TICKET_RETENTION_DAYS))
    .execute();
  await deleteOldestNotifications(context);
}
