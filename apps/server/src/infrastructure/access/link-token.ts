import { randomBytes } from 'node:crypto';

/** Returns 128 random bits as 22 base64url characters. */
export function generateLinkToken(): string {
  return randomBytes(16).toString('base64url');
}

export function generatePersonalLinkTokens(): { smsLinkToken: string; sharedLinkToken: string } {
  return { smsLinkToken: generateLinkToken(), sharedLinkToken: generateLinkToken() };
}
