import { createHmac, timingSafeEqual } from 'node:crypto';
import type {
  SmsCallback,
  SmsCallbackRequest,
} from '../infrastructure/adapter-interfaces/sms-sender';

export const OPTED_OUT_ERROR_CODE = 21610;

const FAILED_STATUSES = new Set(['failed', 'undelivered']);
const OPT_OUT_PATTERN = /^(stop|stopall|unsubscribe|cancel|end|quit|optout|revoke)$/i;
const OPT_IN_PATTERN = /^(start|unstop|yes)$/i;

/** Twilio signs the URL either with its port or without it, and its SDK accepts both. */
function listSignedUrls(url: string): string[] {
  const { protocol, hostname, port, origin } = new URL(url);
  const explicitPort = port || (protocol === 'https:' ? '443' : '80');
  return [hostname, `${hostname}:${explicitPort}`].map(
    (host) => `${protocol}//${host}${url.slice(origin.length)}`,
  );
}

function hasValidSignature(authToken: string, { url, headers, form }: SmsCallbackRequest): boolean {
  const sortedForm = new URLSearchParams(form);
  sortedForm.sort();
  const formText = [...sortedForm].flat().join('');
  const signature = Buffer.from(String(headers['x-twilio-signature']), 'base64');
  return listSignedUrls(url).some((signedUrl) => {
    const expectedSignature = createHmac('sha1', authToken)
      .update(signedUrl + formText)
      .digest();
    return (
      signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature)
    );
  });
}

// Only final failures are reported, so the order in which statuses arrive has no effect.
function parseStatusCallback(form: URLSearchParams): SmsCallback[] {
  if (!FAILED_STATUSES.has(form.get('MessageStatus') ?? '')) return [];
  const phone = form.get('To');
  return phone && Number(form.get('ErrorCode')) === OPTED_OUT_ERROR_CODE
    ? [{ type: 'optOutChanged', phone, isOptedOut: true }, { type: 'deliveryFailed' }]
    : [{ type: 'deliveryFailed' }];
}

function parseIncomingMessage(form: URLSearchParams): SmsCallback[] {
  const phone = form.get('From');
  // Twilio sends `OptOutType` only for a messaging service with Advanced Opt-Out.
  const keyword = (form.get('OptOutType') ?? form.get('Body') ?? '').trim();
  const isOptedOut = OPT_OUT_PATTERN.test(keyword);
  return phone && (isOptedOut || OPT_IN_PATTERN.test(keyword))
    ? [{ type: 'optOutChanged', phone, isOptedOut }]
    : [];
}

export function parseTwilioCallback(
  authToken: string,
  request: SmsCallbackRequest,
): SmsCallback[] | null {
  if (!hasValidSignature(authToken, request)) return null;
  const { form } = request;
  return form.has('MessageStatus') ? parseStatusCallback(form) : parseIncomingMessage(form);
}
