import dayjs from 'dayjs';
import { sql } from 'kysely';
import { runTransaction, type TransactionScope } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import { deletePushDevices } from './push-devices';

export const RECEIPT_DELAY_MINUTES = 15;
const BATCH_SIZE = 300;

export interface AcceptedPush {
  ticketId: string;
  notificationId: string;
  token: string;
}

function getNextCheckTime({ clock }: ServerContext): Date {
  return dayjs(clock.getNow()).add(RECEIPT_DELAY_MINUTES, 'minute').toDate();
}

export async function storePushTickets(
  context: ServerContext,
  pushes: AcceptedPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  // The join leaves out a notification that was deleted, or renewed under a new id, during the send.
  await sql`
    insert into push_ticket (id, notification_id, token, next_check_at, created_at)
    select ticket.*, ${getNextCheckTime(context)}, ${context.clock.getNow()}
    from unnest(
      ${pushes.map((push) => push.ticketId)}::text[],
      ${pushes.map((push) => push.notificationId)}::bigint[],
      ${pushes.map((push) => push.token)}::text[]
    ) as ticket (id, notification_id, token)
    join notification on notification.id = ticket.notification_id
    for key share of notification skip locked
    on conflict do nothing
  `.execute(context.database);
}

/** Postpones due tickets, so that other processes skip them and a missing receipt is asked for again. */
async function leaseDueTickets(context: ServerContext): Promise<AcceptedPush[]> {
  const { rows } = await sql<AcceptedPush>`
    update push_ticket set next_check_at = ${getNextCheckTime(context)}
    where id = any(array(
      select id from push_ticket where next_check_at <= ${context.clock.getNow()}
      order by next_check_at limit ${sql.lit(BATCH_SIZE)} for no key update skip locked))
    returning id as ticket_id, notification_id, token
  `.execute(context.database);
  return rows;
}

/** Queues an SMS for each notification whose pushes have all failed, if its type allows one. */
async function recordFailedPushes({ transaction, now }: TransactionScope, pushes: AcceptedPush[]) {
  const isAffected = sql`id = any(${pushes.map((push) => push.notificationId)}::bigint[])`;
  // The lock orders two processes that each hold one ticket of the same notification.
  await sql`select from notification where ${isAffected} order by id for no key update`.execute(
    transaction,
  );
  await sql`
    update push_ticket set is_failed = true where id = any(${pushes.map((push) => push.ticketId)})
  `.execute(transaction);
  await sql`
    update notification set channel = 'sms', outcome = null, is_accepted = false, next_attempt_at = ${now}
    where ${isAffected} and channel = 'push' and sms_quota is not null
      and not exists (select from push_ticket where notification_id = notification.id and not is_failed)
  `.execute(transaction);
}

async function checkReceiptBatch(context: ServerContext, pushes: AcceptedPush[]): Promise<void> {
  const receipts = await context.pushSender.fetchPushReceipts(pushes.map((push) => push.ticketId));
  const failures = pushes.flatMap((push) => {
    const receipt = receipts.get(push.ticketId);
    return receipt?.status === 'failed' ? { ...push, ...receipt } : [];
  });
  for (const reason of new Set(failures.map((failure) => failure.reason))) {
    context.logger.warn({ reason }, 'push receipt reports a failure');
  }
  await runTransaction(context, async (scope) => {
    await deletePushDevices(
      scope.transaction,
      failures
        .filter(({ failureKind }) => failureKind === 'deviceNotRegistered')
        .map(({ token }) => token),
    );
    if (failures.length > 0) await recordFailedPushes(scope, failures);
    await sql`
      update push_ticket set next_check_at = null where id = any(${[...receipts.keys()]}::text[])
    `.execute(scope.transaction);
  });
}

export async function checkPushReceipts(context: ServerContext): Promise<void> {
  let pushes: AcceptedPush[];
  do {
    pushes = await leaseDueTickets(context);
    if (pushes.length > 0) await checkReceiptBatch(context, pushes);
  } while (pushes.length === BATCH_SIZE);
}
