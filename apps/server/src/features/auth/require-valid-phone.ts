import { ApiError } from '@potluck/contract/errors';
import { normalizePhoneNumber } from '@potluck/domain/phone-number';

export function requireValidPhone(input: string, defaultRegion: string | undefined) {
  const result = normalizePhoneNumber(input, defaultRegion);
  if (!result.isValid) {
    throw new ApiError('INVALID_PHONE_NUMBER', `phone is not a valid number: ${result.reason}`, {
      reason: result.reason,
    });
  }
  return result;
}
