import { sql } from 'kysely';
import type { Database } from '../../../database/database';
import { lockEvents } from '../../../infrastructure/lock-events';
import { runTransaction } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import { refreshDeliveryStatuses } from '../delivery/delivery-status';

export async function isSmsOptedOut(database: Database, phone: string): Promise<boolean> {
  const optOut = await database
    .selectFrom('smsOptOut')
    .select('phone')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return optOut !== undefined;
}

/** Applies to the event SMS of every host, and never to sign-in codes. */
export function setSmsOptOut(
  context: ServerContext,
  phone: string,
  isOptedOut: boolean,
): Promise<void> {
  return runTransaction(context, async (scope) => {
    const { transaction, now } = scope;
    const { rows: participants } = await sql<{ id: string; eventId: string }>`
      select id, event_id from participant
      where (phone = ${phone} or user_id = (select id from profile where phone = ${phone}))
        and role <> 'host' and removed_at is null and (delivery_status = 'optedOut') <> ${isOptedOut}
    `.execute(transaction);
    await lockEvents(
      scope,
      participants.map(({ eventId }) => eventId),
      ['participants'],
    );
    const statement = isOptedOut
      ? sql`insert into sms_opt_out (phone, created_at) values (${phone}, ${now}) on conflict do nothing`
      : sql`delete from sms_opt_out where phone = ${phone}`;
    await statement.execute(transaction);
    await refreshDeliveryStatuses(
      scope,
      sql`id = any(${participants.map(({ id }) => id)}::uuid[])`,
    );
  });
}
