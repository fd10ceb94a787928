import { DEFAULT_EVENT_DURATION_HOURS } from '@potluck/domain/event-phase';
import { INVITEE_PHONE_RETENTION_DAYS } from '@potluck/domain/limits';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import { lockEvents, runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

const EVENT_BATCH_SIZE = 100;
const IS_ERASABLE_SQL = sql<boolean>`participant.phone is not null and participant.user_id is null`;

async function listExpiredEventIds({ database, clock }: ServerContext): Promise<string[]> {
  const cutoff = dayjs(clock.getNow())
    .subtract(INVITEE_PHONE_RETENTION_DAYS * 24, 'hour')
    .toDate();
  const events = await database
    .selectFrom('event')
    .innerJoin('participant', 'participant.eventId', 'event.id')
    .select('event.id')
    .distinct()
    .where(IS_ERASABLE_SQL)
    .where(
      sql`coalesce(ends_at, starts_at + make_interval(hours => ${DEFAULT_EVENT_DURATION_HOURS}))`,
      '<=',
      cutoff,
    )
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
