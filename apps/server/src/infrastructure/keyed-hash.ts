import { createHmac } from 'node:crypto';
import type { Config } from './config/config';

/** Codes and phone numbers are few enough to enumerate, so their hashes need a key. */
export function computeKeyedHash({ sessionSecret }: Config, ...parts: string[]): string {
  return createHmac('sha256', sessionSecret).update(JSON.stringify(parts)).digest('base64url');
}
