import { number } from 'yup';
import { readSettings, type Environment } from '../infrastructure/config/settings';

/** The timeout of each call to an SMS, push or S3 provider. */
export function readProviderTimeoutMs(environment: Environment): number {
  return readSettings(environment, {
    PROVIDER_TIMEOUT_MS: number().integer().min(1).max(60_000).default(10_000),
  }).PROVIDER_TIMEOUT_MS;
}
