import { sql } from 'kysely';
import { batchCalls } from '../../../database/batching/batch-calls';
import type { ServerContext } from '../../../infrastructure/server-context';

/**
 * Keeps a process that takes the batch over from sending these notifications again. Unlike
 * `recordResults`, it waits for neither the rest of the batch nor any lock. It never rejects,
 * because the batch must still be recorded.
 */
export async function markNotificationsAccepted(
  { database, logger }: ServerContext,
  notificationIds: readonly string[],
): Promise<void> {
  if (notificationIds.length === 0) return;
  await sql`
    update notification set is_accepted = true where id = any(array(
      select id from notification where id = any(${notificationIds}::bigint[]) and outcome is null
      for no key update skip locked))
  `
    .execute(database)
    .catch((error: unknown) => logger.warn({ err: error }, 'setting isAccepted failed'));
}

/** Simultaneous calls share one statement. */
export const markNotificationAccepted = batchCalls(
  async (context: ServerContext, notificationIds: readonly string[]) => {
    await markNotificationsAccepted(context, notificationIds);
    return notificationIds.map(() => undefined);
  },
);
