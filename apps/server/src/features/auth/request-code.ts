import { randomInt } from 'node:crypto';
import type { RequestCodeInput } from '@potluck/contract/auth';
import { ApiError } from '@potluck/contract/errors';
import {
  MAX_CODE_SENDS_PER_HOUR,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_SECONDS,
  SIGN_IN_RESEND_INTERVAL_SECONDS,
} from '@potluck/domain/limits';
import dayjs from 'dayjs';
import { SmsSendError } from '../../infrastructure/adapter-interfaces/sms-sender';
import { isSmsRegionAllowed } from '../../infrastructure/config/config';
import { getSecondsUntil, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../infrastructure/durations';
import { computeKeyedHash } from '../../infrastructure/keyed-hash';
import {
  consumeIpAddressLimits,
  consumeRateLimit,
  createRateLimitError,
} from '../../infrastructure/rate-limit';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { requireValidPhone } from './require-valid-phone';

/** The code is sent during the request, so that a refusal reaches the user and no job holds it. */
export async function requestCode(
  context: ServerContext,
  input: RequestCodeInput,
  ipAddress: string,
): Promise<{ retryAfterSeconds: number }> {
  const { phone, region } = requireValidPhone(input.phone, input.defaultRegion);
  if (!isSmsRegionAllowed(context.config, region)) {
    throw new ApiError('REGION_NOT_ALLOWED', `region ${region} is not in SMS_ALLOWED_REGIONS`);
  }
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await runTransaction(context, async (scope) => {
    await storeCode(scope, phone, code);
    await consumeIpAddressLimits(scope, 'codeRequests', ipAddress);
    await consumeNewNumberLimit(scope, phone);
  });

  const details = { retryAfterSeconds: SIGN_IN_RESEND_INTERVAL_SECONDS };
  try {
    await context.smsSender.sendSms({
      to: phone,
      body: `${code} is your Potluck sign-in code. It expires in ${SIGN_IN_CODE_LIFETIME_SECONDS / 60} minutes. Do not share it.`,
      purpose: 'signInCode',
    });
  } catch (error) {
    if (!(error instanceof SmsSendError)) throw error;
    context.logger.warn({ err: error }, 'sign-in SMS failed');
    throw error.failureKind === 'retryable'
      ? new ApiError('SMS_UNAVAILABLE', 'the SMS provider is unavailable', details)
      : new ApiError('SMS_REFUSED', 'the SMS provider refused the number', {
          ...details,
          reason: error.failureKind,
        });
  }
  return details;
}

function getRemainingSeconds(
  sendTime: Date | undefined,
  intervalSeconds: number,
  now: Date,
): number {
  return sendTime
    ? getSecondsUntil(dayjs(sendTime).add(intervalSeconds, 'second').toDate(), now)
    : 0;
}

export function getResendDelaySeconds(recentSendTimes: Date[], now: Date): number {
  return getRemainingSeconds(recentSendTimes.at(-1), SIGN_IN_RESEND_INTERVAL_SECONDS, now);
}

async function storeCode(
  { context, transaction, now }: TransactionScope,
  phone: string,
  code: string,
): Promise<void> {
  const phoneHash = computeKeyedHash(context.config, phone);
  // The upsert locks the number's row, which makes the limits hold under simultaneous requests.
  const { recentSendTimes } = await transaction
    .insertInto('signInCode')
    .values({ phoneHash, expiresAt: now })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ phoneHash }))
    .returning('recentSendTimes')
    .executeTakeFirstOrThrow();

  const sendTimes = recentSendTimes.filter(
    (sendTime) => getRemainingSeconds(sendTime, SECONDS_PER_HOUR, now) > 0,
  );
  if (sendTimes.length >= MAX_CODE_SENDS_PER_HOUR) {
    throw createRateLimitError(
      'codeSendsPerHour',
      MAX_CODE_SENDS_PER_HOUR,
      getRemainingSeconds(sendTimes[0], SECONDS_PER_HOUR, now),
    );
  }
  const retryAfterSeconds = getResendDelaySeconds(sendTimes, now);
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'RESEND_TOO_SOON',
      `a code was sent less than ${SIGN_IN_RESEND_INTERVAL_SECONDS} seconds ago`,
      { retryAfterSeconds },
    );
  }

  await transaction
    .updateTable('signInCode')
    .set({
      codeHash: computeKeyedHash(context.config, phone, code),
      expiresAt: dayjs(now).add(SIGN_IN_CODE_LIFETIME_SECONDS, 'second').toDate(),
      wrongAttemptCount: 0,
      recentSendTimes: [...sendTimes, now],
    })
    .where('phoneHash', '=', phoneHash)
    .execute();
}

/** Bounds the cost of SMS fraud without locking existing users out. */
async function consumeNewNumberLimit(scope: TransactionScope, phone: string): Promise<void> {
  const profile = await scope.transaction
    .selectFrom('profile')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (profile) return;
  await consumeRateLimit(scope, {
    limitName: 'newNumberCodesPerDay',
    subject: 'all',
    limit: scope.context.config.limits.newNumberCodesPerDay,
    windowSeconds: SECONDS_PER_DAY,
  });
}
