import { Agent } from 'undici';
import { string } from 'yup';
import type { PushSender } from '../infrastructure/adapter-interfaces/push-sender';
import { readSettings, type Environment } from '../infrastructure/config/settings';
import { ExpoPushSender } from './expo-push-sender';
import { readProviderTimeoutMs } from './provider-timeout';

export function createPushSender(environment: Environment): PushSender {
  const settings = readSettings(environment, { EXPO_ACCESS_TOKEN: string() });
  const timeoutMs = readProviderTimeoutMs(environment);
  return new ExpoPushSender({
    accessToken: settings.EXPO_ACCESS_TOKEN,
    httpAgent: new Agent({
      connectTimeout: timeoutMs,
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    }),
  });
}
