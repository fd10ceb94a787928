export interface SmsMessage {
  /** E.164 */
  to: string;
  body: string;
  purpose: 'signInCode' | 'event';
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

export interface SmsSender {
  /** Resolves when the provider has accepted the message; rejects with `SmsSendError`. */
  sendSms(smsMessage: SmsMessage): Promise<void>;
}
