import type { IncomingHttpHeaders } from 'node:http';

export interface SmsMessage {
  /** E.164 */
  to: string;
  body: string;
  purpose: 'signInCode' | 'event';
  /** Where a provider that tracks delivery reports a later failure. */
  statusCallbackUrl?: string;
}

export type SmsFailureKind = 'retryable' | 'permanent' | 'optedOut';

export class SmsSendError extends Error {
  readonly failureKind: SmsFailureKind;

  /** `message` reaches the log, so it must not contain the number or the body. */
  constructor(failureKind: SmsFailureKind, message: string) {
    super(message);
    this.failureKind = failureKind;
  }
}

export interface SmsCallbackRequest {
  /** The public URL that the provider called, with its query string. */
  url: string;
  headers: IncomingHttpHeaders;
  form: URLSearchParams;
}

export type SmsCallback =
  { type: 'deliveryFailed' } | { type: 'optOutChanged'; phone: string; isOptedOut: boolean };

export interface SmsSender {
  /** Resolves when the provider has accepted the message; rejects with `SmsSendError`. */
  sendSms(smsMessage: SmsMessage): Promise<void>;
  /** Returns what the provider reports in `request`, or `null` if its signature is invalid. */
  parseCallback?(request: SmsCallbackRequest): SmsCallback[] | null;
}
