import { ApiError } from '@potluck/contract/errors';
import { useState } from 'react';
import { hasErrorCode } from '../../sync/api-errors';
import { getErrorMessage } from '../session/errors/error-messages';
import { useApiMutation } from '../session/writes/use-api-mutation';

export interface CodeRequest {
  /** Resolves to whether `phone` now has a code to enter. */
  requestCode: (phone: string) => Promise<boolean>;
  /** The earliest time of the next request for each number, in epoch milliseconds. */
  resendTimeByPhone: Partial<Record<string, number>>;
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useCodeRequest(): CodeRequest {
  const { mutateAsync, isPending, error, reset } = useApiMutation('requestCode');
  const [resendTimeByPhone, setResendTimeByPhone] = useState<CodeRequest['resendTimeByPhone']>({});

  function startResendTimer(phone: string, retryAfterSeconds = 0) {
    const resendTime = Date.now() + retryAfterSeconds * 1000;
    setResendTimeByPhone((resendTimes) => ({ ...resendTimes, [phone]: resendTime }));
  }

  async function requestCode(phone: string) {
    try {
      const { retryAfterSeconds } = await mutateAsync({ body: { phone } });
      startResendTimer(phone, retryAfterSeconds);
      return true;
    } catch (requestError) {
      if (requestError instanceof ApiError) {
        startResendTimer(phone, requestError.details.retryAfterSeconds);
      }
      return isPreviousCodeValid(requestError);
    }
  }

  const errorMessage = error && !isPreviousCodeValid(error) ? getErrorMessage(error) : null;
  return { requestCode, resendTimeByPhone, isPending, errorMessage, clearError: reset };
}

function isPreviousCodeValid(error: unknown): boolean {
  return hasErrorCode(error, 'RESEND_TOO_SOON');
}
