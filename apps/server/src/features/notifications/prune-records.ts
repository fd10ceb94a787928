import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import dayjs from 'dayjs';
import { SECONDS_PER_DAY } from '../../infrastructure/rate-limit';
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
