import { ApiError } from '@potluck/contract/errors';
import { SECONDS_PER_DAY } from '../../../infrastructure/durations';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { runTransaction } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import type { Delivery } from '../delivery/lease-deliveries';

/**
 * Charges one SMS to the daily limits, once per notification however often it is attempted.
 * Returns `false`, and charges nothing, when a limit is reached.
 */
export async function consumeSmsQuota(
  context: ServerContext,
  { id, hostId, smsQuota, isSmsCounted }: Delivery,
  phone: string,
): Promise<boolean> {
  if (isSmsCounted || smsQuota === 'exempt') return true;
  const { eventSmsPerNumberPerDay, eventSmsPerHostPerDay, eventSmsPerDay } = context.config.limits;
  const dailyLimits = [
    { limitName: `${smsQuota}PerNumberPerDay`, subject: phone, limit: eventSmsPerNumberPerDay },
    { limitName: `${smsQuota}PerHostPerDay`, subject: hostId, limit: eventSmsPerHostPerDay },
    { limitName: `${smsQuota}PerDay`, subject: 'all', limit: eventSmsPerDay },
  ];
  try {
    await runTransaction(context, async (scope) => {
      await scope.transaction
        .updateTable('notification')
        .set({ isSmsCounted: true })
        .where('id', '=', id)
        .execute();
      for (const dailyLimit of dailyLimits) {
        await consumeRateLimit(scope, { ...dailyLimit, windowSeconds: SECONDS_PER_DAY });
      }
    });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.logger.warn({ ...error.details, notificationId: id }, 'SMS limit reached');
    return false;
  }
}
