import { getPhoneRegion } from '@potluck/domain/phone-number';
import { sql } from 'kysely';
import { isSmsRegionAllowed } from '../../../infrastructure/config/config';
import { findReachedLimits } from '../../../infrastructure/rate-limit';
import type { ServerContext } from '../../../infrastructure/server-context';
import type { AttemptResult, AttemptStatus } from '../delivery/record-results';
import { listSmsRateLimits } from './sms-quota';

/** Only an account receives a push, turns a notification off or blocks its sender. */
function isAccountOnlyResult({ delivery, status }: AttemptResult): boolean {
  return status === 'suppressed' || (status === 'sent' && delivery.channel === 'push');
}

/**
 * Gives a notification that needed no SMS the refusal that its SMS would have met. A success among
 * refusals would tell the host that the number has an account. An account that the host already
 * knows of keeps its true status.
 */
export async function applySmsRefusals(
  context: ServerContext,
  results: AttemptResult[],
): Promise<AttemptResult[]> {
  const candidates = results.filter(isAccountOnlyResult).flatMap(({ delivery }) => {
    const { id, phone, smsQuota, isAccountDisclosed } = delivery;
    return phone && smsQuota && !isAccountDisclosed
      ? { id, phone, rateLimits: listSmsRateLimits(context, delivery, phone) }
      : [];
  });
  if (candidates.length === 0) return results;

  const optOuts = await context.database
    .selectFrom('smsOptOut')
    .select('phone')
    .where('phone', '=', sql<string>`any(${candidates.map(({ phone }) => phone)})`)
    .execute();
  const reachedLimits = await findReachedLimits(
    context,
    candidates.flatMap(({ rateLimits }) => rateLimits),
  );
  const refusalsById = new Map<string, AttemptStatus>();
  for (const { id, phone, rateLimits } of candidates) {
    if (!isSmsRegionAllowed(context.config, getPhoneRegion(phone))) refusalsById.set(id, 'failed');
    else if (optOuts.some((optOut) => optOut.phone === phone)) refusalsById.set(id, 'optedOut');
    else if (rateLimits.some((limit) => reachedLimits.has(limit)))
      refusalsById.set(id, 'limitReached');
  }
  return results.map(({ delivery, status }) => ({
    delivery,
    status: refusalsById.get(delivery.id) ?? status,
  }));
}
