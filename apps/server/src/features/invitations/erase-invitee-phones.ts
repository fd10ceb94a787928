import { INVITEE_PHONE_RETENTION_DAYS } from '@potluck/domain/limits';
import { sql } from 'kysely';
import { EFFECTIVE_END_SQL } from '../../database/expressions/effective-end';
import { subtractDays } from '../../infrastructure/durations';
import { lockEvents } from '../../infrastructure/lock-events';
import { runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

const EVENT_BATCH_SIZE = 100;
const IS_ERASABLE_SQL = sql<boolean>`participant.phone is not null and participant.user_id is null`;

async function listExpiredEventIds({ database, clock }: ServerContext): Promise<string[]> {
  const cutoff = subtractDays(clock.getNow(), INVITEE_PHONE_RETENTION_DAYS);
  const events = await database
    .selectFrom('event')
    .innerJoin('participant', 'participant.eventId', 'event.id')
    .select('event.id')
    .distinct()
    .where(IS_ERASABLE_SQL)
    .where(EFFECTIVE_END_SQL, '<=', cutoff)
    .limit(EVENT_BATCH_SIZE)
    .execute();
  return events.map(({ id }) => id);
}

/** Erases the numbers of invitees without an account, removed ones included, after the retention period. */
export async function eraseInviteePhones(context: ServerContext): Promise<void> {
  const eventIds = await listExpiredEventIds(context);
  if (eventIds.length === 0) return;
  await runTransaction(context, async (scope) => {
    await lockEvents(scope, eventIds, ['participants']);
    await scope.transaction
      .updateTable('participant')
      .set({ phone: null })
      .where('eventId', '=', sql<string>`any(${eventIds})`)
      .where(IS_ERASABLE_SQL)
      .execute();
  });
  if (eventIds.length === EVENT_BATCH_SIZE) await eraseInviteePhones(context);
}
