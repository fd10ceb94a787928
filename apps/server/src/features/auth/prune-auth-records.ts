import dayjs from 'dayjs';
import { getSessionExpiryCutoff } from '../../infrastructure/access/authentication';
import type { ServerContext } from '../../infrastructure/server-context';

export async function pruneAuthRecords({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  await database
    .deleteFrom('session')
    .where('lastUsedAt', '<=', getSessionExpiryCutoff(now))
    .execute();
  // A code's row also enforces the hourly send limit, so it outlives the code.
  await database
    .deleteFrom('signInCode')
    .where('expiresAt', '<=', dayjs(now).subtract(1, 'hour').toDate())
    .execute();
  // A request locks several counters in an order of its own, so waiting for one could deadlock.
  const expiredKeys = database
    .selectFrom('rateLimitCounter')
    .select('key')
    .where('expiresAt', '<=', now)
    .forUpdate()
    .skipLocked();
  await database.deleteFrom('rateLimitCounter').where('key', 'in', expiredKeys).execute();
}
