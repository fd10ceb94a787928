import { ApiError } from '@potluck/contract/errors';
import dayjs from 'dayjs';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { getSecondsUntil, SECONDS_PER_DAY, SECONDS_PER_HOUR } from './durations';
import { computeKeyedHash } from './keyed-hash';
import type { TransactionScope } from './run-transaction';
import type { ServerContext } from './server-context';

/** A fixed window that opens at its first use, counted in PostgreSQL across all processes. */
export interface RateLimit {
  limitName: string;
  /** Whom the limit applies to. Only its keyed hash is stored. */
  subject: string;
  limit: number;
  windowSeconds: number;
}

export function createRateLimitError(
  limitName: string,
  limit: number,
  retryAfterSeconds: number,
): ApiError {
  return new ApiError('RATE_LIMITED', `${limitName} is limited to ${limit}`, {
    limitName,
    limit,
    retryAfterSeconds,
  });
}

function getCounterKey({ config }: ServerContext, { limitName, subject }: RateLimit): string {
  return `${limitName}:${computeKeyedHash(config, subject)}`;
}

/** Returns those of `rateLimits` that have no use left. It neither locks nor charges a counter. */
export async function findReachedLimits(
  context: ServerContext,
  rateLimits: RateLimit[],
): Promise<Set<RateLimit>> {
  const keys = rateLimits.map((rateLimit) => getCounterKey(context, rateLimit));
  const { rows } = await sql<{ count: number | null }>`
    select count from unnest(${keys}::text[]) with ordinality as input (key, index)
    left join rate_limit_counter as counter on counter.key = input.key and expires_at > ${context.clock.getNow()}
    order by index
  `.execute(context.database);
  return new Set(rateLimits.filter(({ limit }, index) => (rows[index]?.count ?? 0) >= limit));
}

/**
 * Throws `RATE_LIMITED` unless one more use fits, and adds `cost` to the counter. A `cost` of 0
 * only checks. The counter stays locked until the transaction ends, and a rollback refunds it.
 */
export async function consumeRateLimit(
  { context, transaction, now }: TransactionScope,
  rateLimit: RateLimit,
  cost: 0 | 1 = 1,
): Promise<void> {
  const { limitName, limit, windowSeconds } = rateLimit;
  const isExpired = sql`rate_limit_counter.expires_at <= ${now}`;
  const counter = await transaction
    .insertInto('rateLimitCounter')
    .values({
      key: getCounterKey(context, rateLimit),
      count: cost,
      expiresAt: dayjs(now).add(windowSeconds, 'second').toDate(),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${isExpired} then 0 else rate_limit_counter.count end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counter.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (counter.count - cost >= limit) {
    throw createRateLimitError(limitName, limit, getSecondsUntil(counter.expiresAt, now));
  }
}

/** Applies the hourly and daily limits per IP address to the operation `operationName`. */
export async function consumeIpAddressLimits(
  scope: TransactionScope,
  operationName: string,
  ipAddress: string,
): Promise<void> {
  const { requestsPerIpPerHour, requestsPerIpPerDay } = scope.context.config.limits;
  const subject = getNetworkKey(ipAddress);
  await consumeRateLimit(scope, {
    limitName: `${operationName}PerIpPerHour`,
    subject,
    limit: requestsPerIpPerHour,
    windowSeconds: SECONDS_PER_HOUR,
  });
  await consumeRateLimit(scope, {
    limitName: `${operationName}PerIpPerDay`,
    subject,
    limit: requestsPerIpPerDay,
    windowSeconds: SECONDS_PER_DAY,
  });
}

/** An IPv6 subscriber controls a whole /64 network, which therefore counts as one address. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}
