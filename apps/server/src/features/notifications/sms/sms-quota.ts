import { ApiError } from '@potluck/contract/errors';
import { SECONDS_PER_DAY } from '../../../infrastructure/durations';
import { consumeRateLimit, type RateLimit } from '../../../infrastructure/rate-limit';
import { runTransaction } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import type { Delivery } from '../delivery/lease-deliveries';

/** The limits that an SMS for `delivery` would be charged to. */
export function listSmsRateLimits(
  context: ServerContext,
  { hostId, smsQuota, isSmsCounted }: Delivery,
  phone: string,
): RateLimit[] {
  if (isSmsCounted || smsQuota === 'exempt') return [];
  const { eventSmsPerNumberPerDay, eventSmsPerHostPerDay, eventSmsPerDay } = context.config.limits;
  return [
    { limitName: `${smsQuota}PerNumberPerDay`, subject: phone, limit: eventSmsPerNumberPerDay },
    { limitName: `${smsQuota}PerHostPerDay`, subject: hostId, limit: eventSmsPerHostPerDay },
    { limitName: `${smsQuota}PerDay`, subject: 'all', limit: eventSmsPerDay },
  ].map((dailyLimit) => ({ ...dailyLimit, windowSeconds: SECONDS_PER_DAY }));
}

/**
 * Charges one SMS to the daily limits, once per notification however often it is attempted.
 * Returns `false`, and charges nothing, when a limit is reached.
 */
export async function consumeSmsQuota(
  context: ServerContext,
  delivery: Delivery,
  phone: string,
): Promise<boolean> {
  const { id } = delivery;
  const rateLimits = listSmsRateLimits(context, delivery, phone);
  if (rateLimits.length === 0) return true;
  try {
    await runTransaction(context, async (scope) => {
      await scope.transaction
        .updateTable('notification')
        .set({ isSmsCounted: true })
        .where('id', '=', id)
        .execute();
      for (const rateLimit of rateLimits) await consumeRateLimit(scope, rateLimit);
    });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.logger.warn({ ...error.details, notificationId: id }, 'SMS limit reached');
    return false;
  }
}
