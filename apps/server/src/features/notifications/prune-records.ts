import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import dayjs from 'dayjs';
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
  const { numDeletedRows } = await database
    .deleteFrom('notification')
    .where(
      'id',
      'in',
      database.selectFrom('notification').select('id').orderBy('id').limit(BATCH_SIZE),
    )
    .where('createdAt', '<=', getCutoff(context, NOTIFICATION_RETENTION_DAYS))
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
