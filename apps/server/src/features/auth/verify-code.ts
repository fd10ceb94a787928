import { timingSafeEqual } from 'node:crypto';
import type { VerifyCodeInput } from '@potluck/contract/auth';
import { ApiError } from '@potluck/contract/errors';
import {
  MAX_WRONG_ATTEMPTS_PER_CODE,
  MAX_WRONG_CODES_PER_NUMBER_AND_IP_PER_DAY,
  MAX_WRONG_CODES_PER_NUMBER_PER_DAY,
} from '@potluck/domain/limits';
import { SECONDS_PER_DAY } from '../../infrastructure/durations';
import { computeKeyedHash } from '../../infrastructure/keyed-hash';
import { consumeRateLimit, getNetworkKey, type RateLimit } from '../../infrastructure/rate-limit';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { getResendDelaySeconds } from './request-code';
import { requireValidPhone } from './require-valid-phone';
import { createSession, type NewSession } from './sessions';

export async function verifyCode(
  context: ServerContext,
  input: VerifyCodeInput,
  ipAddress: string,
): Promise<NewSession> {
  const { phone } = requireValidPhone(input.phone, input.defaultRegion);
  const wrongCodeError = await runTransaction(context, (scope) =>
    consumeCode(scope, phone, input.code, ipAddress),
  );
  if (wrongCodeError) throw wrongCodeError;
  return createSession(context, phone);
}

function getWrongCodeLimits(phone: string, ipAddress: string): RateLimit[] {
  return [
    {
      limitName: 'wrongCodesPerNumberAndIpPerDay',
      subject: `${phone} ${getNetworkKey(ipAddress)}`,
      limit: MAX_WRONG_CODES_PER_NUMBER_AND_IP_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
    },
    {
      limitName: 'wrongCodesPerNumberPerDay',
      subject: phone,
      limit: MAX_WRONG_CODES_PER_NUMBER_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
    },
  ];
}

/** Returns the error for a wrong code instead of throwing it, so that the counters commit. */
async function consumeCode(
  scope: TransactionScope,
  phone: string,
  code: string,
  ipAddress: string,
): Promise<ApiError | null> {
  const { context, transaction, now } = scope;
  const phoneHash = computeKeyedHash(context.config, phone);
  const storedCode = await transaction
    .selectFrom('signInCode')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode?.codeHash || storedCode.expiresAt <= now) {
    throw new ApiError('CODE_EXPIRED', 'no valid code is outstanding for phone');
  }
  if (storedCode.wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE) {
    throw new ApiError(
      'CODE_ATTEMPTS_EXHAUSTED',
      `code has had ${MAX_WRONG_ATTEMPTS_PER_CODE} wrong attempts`,
      {
        retryAfterSeconds: getResendDelaySeconds(storedCode.recentSendTimes, now),
      },
    );
  }

  const isCorrect = timingSafeEqual(
    Buffer.from(storedCode.codeHash),
    Buffer.from(computeKeyedHash(context.config, phone, code)),
  );
  for (const rateLimit of getWrongCodeLimits(phone, ipAddress)) {
    await consumeRateLimit(scope, rateLimit, isCorrect ? 0 : 1);
  }
  const wrongAttemptCount = storedCode.wrongAttemptCount + 1;
  await transaction
    .updateTable('signInCode')
    .set(isCorrect ? { codeHash: null } : { wrongAttemptCount })
    .where('phoneHash', '=', phoneHash)
    .execute();
  if (isCorrect) return null;
  return new ApiError('CODE_INCORRECT', 'code does not match', {
    remainingAttemptCount: MAX_WRONG_ATTEMPTS_PER_CODE - wrongAttemptCount,
  });
}
