import dayjs from 'dayjs';
import { sql } from 'kysely';
import { setBackgroundLockTimeout } from '../../../database/lock-timeout';
import type { DeliveryOutcome } from '../../../database/tables/notifications';
import { lockEvents } from '../../../infrastructure/lock-events';
import { runTransaction, type TransactionScope } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import { refreshDeliveryStatuses } from './delivery-status';
import type { Delivery } from './lease-deliveries';

/** Delivery resumes within this long after a provider recovers. */
export const MAX_RETRY_DELAY_SECONDS = 30;

export type AttemptStatus = DeliveryOutcome | 'retry' | 'fallBackToSms';

export interface AttemptResult {
  delivery: Delivery;
  status: AttemptStatus;
}

function getOutcome({ status }: AttemptResult): DeliveryOutcome | null {
  return status === 'retry' || status === 'fallBackToSms' ? null : status;
}

function getNextAttemptTime({ delivery, status }: AttemptResult, now: Date): Date {
  if (status !== 'retry') return now;
  const delaySeconds = Math.min(2 ** (delivery.attemptCount - 1), MAX_RETRY_DELAY_SECONDS);
  return dayjs(now).add(delaySeconds, 'second').toDate();
}

/** Completes a statement whose `changed` holds notifications that have just received their outcome. */
const REFUND_FAILED_REMINDERS_SQL = sql`
  update participant set
    reminder_count = greatest(reminder_count - 1, 0),
    last_reminded_at = case when last_reminded_at = changed.created_at
      then previous_reminded_at else last_reminded_at end
  from changed
  where participant.id = participant_id and type = 'invite-reminder'
    and outcome in ('failed', 'optedOut', 'limitReached')
`;

function refreshRecipientStatuses(scope: TransactionScope, notificationIds: string[]) {
  return refreshDeliveryStatuses(
    scope,
    sql`id = any(array(select participant_id from notification where id = any(${notificationIds}::bigint[])))`,
  );
}

/** Ends the leases of a batch, in one transaction whatever its size. */
export function recordResults(context: ServerContext, results: AttemptResult[]): Promise<void> {
  const trackedDeliveries = results
    .filter((result) => result.delivery.smsQuota && getOutcome(result))
    .map(({ delivery }) => delivery);
  return runTransaction(context, async (scope) => {
    const events = await lockEvents(
      scope,
      trackedDeliveries.map(({ eventId }) => eventId),
      ['participants'],
    );
    await setBackgroundLockTimeout(scope.transaction);
    // A provider's callback can set the outcome before the send is recorded, and then prevails.
    await sql`
      with changed as (
        update notification set
          outcome = result.outcome, next_attempt_at = result.next_attempt_at, leased_until = null,
          is_accepted = is_accepted and result.outcome is not null,
          channel = case when result.status = 'fallBackToSms' then 'sms' else channel end,
          phone = case when result.outcome is null then phone end
        from unnest(
          ${results.map(({ delivery }) => delivery.id)}::bigint[],
          ${results.map(({ status }) => status)}::text[],
          ${results.map(getOutcome)}::text[],
          ${results.map((result) => getNextAttemptTime(result, scope.now))}::timestamptz[]
        ) as result (id, status, outcome, next_attempt_at)
        where notification.id = result.id and notification.outcome is null
        returning notification.*
      )
      ${REFUND_FAILED_REMINDERS_SQL}
    `.execute(scope.transaction);
    if (events.length === 0) return;
    await refreshRecipientStatuses(
      scope,
      trackedDeliveries.map(({ id }) => id),
    );
  });
}

/** Records that an SMS which the provider had accepted did not arrive. A repeat has no effect. */
export async function recordLateSmsFailure(
  context: ServerContext,
  notificationId: string,
): Promise<void> {
  const recipient = await context.database
    .selectFrom('notification')
    .innerJoin('participant', 'participant.id', 'notification.participantId')
    .select('participant.eventId')
    .where('notification.id', '=', notificationId)
    .executeTakeFirst();
  if (!recipient) return;
  await runTransaction(context, async (scope) => {
    await lockEvents(scope, [recipient.eventId], ['participants']);
    await sql`
      with changed as (
        update notification set outcome = 'failed'
        where id = ${notificationId} and coalesce(outcome, 'sent') = 'sent'
        returning *
      )
      ${REFUND_FAILED_REMINDERS_SQL}
    `.execute(scope.transaction);
    await refreshRecipientStatuses(scope, [notificationId]);
  });
}
