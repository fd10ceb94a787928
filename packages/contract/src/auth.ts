import { SIGN_IN_CODE_LENGTH } from '@potluck/domain/limits';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable } from './endpoint';
import { createStringSchema, phoneInputSchema, regionSchema } from './fields';
import type { Profile } from './profile';

export const AUTH_ERROR_STATUSES = {
  /** `details.reason` comes from `normalizePhoneNumber`. */
  INVALID_PHONE_NUMBER: 400,
  REGION_NOT_ALLOWED: 400,
  /** The provider refused the number. `details.retryAfterSeconds` */
  SMS_REFUSED: 400,
  /** `details.remainingAttemptCount` */
  CODE_INCORRECT: 400,
  /** No code is outstanding: it was never sent, was used, or is past its lifetime. */
  CODE_EXPIRED: 400,
  /** The code has had its maximum of wrong attempts. `details.retryAfterSeconds` */
  CODE_ATTEMPTS_EXHAUSTED: 429,
  /** The previous code is still valid. `details.retryAfterSeconds` */
  RESEND_TOO_SOON: 429,
  /** `details.retryAfterSeconds` */
  SMS_UNAVAILABLE: 503,
} as const;

export const requestCodeSchema = object({
  phone: phoneInputSchema.required(),
  /** The region of a number that has no country code. */
  defaultRegion: regionSchema,
});
export type RequestCodeInput = InferType<typeof requestCodeSchema>;

export const verifyCodeSchema = requestCodeSchema.shape({
  code: createStringSchema((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .required()
    .matches(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `code must be ${SIGN_IN_CODE_LENGTH} digits`,
    ),
});
export type VerifyCodeInput = InferType<typeof verifyCodeSchema>;

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    access: 'public',
    bodySchema: requestCodeSchema,
    response: declareJsonResponse<{ retryAfterSeconds: number }>(),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    bodySchema: verifyCodeSchema,
    response: declareJsonResponse<{ token: string; profile: Profile }>(),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'session',
    response: declareJsonResponse(),
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    access: 'session',
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
