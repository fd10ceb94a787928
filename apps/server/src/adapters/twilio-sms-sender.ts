import { SIGN_IN_CODE_LIFETIME_SECONDS } from '@potluck/domain/limits';
import {
  SmsSendError,
  type SmsCallback,
  type SmsCallbackRequest,
  type SmsFailureKind,
  type SmsMessage,
  type SmsSender,
} from '../infrastructure/adapter-interfaces/sms-sender';
import { OPTED_OUT_ERROR_CODE, parseTwilioCallback } from './twilio-callback';

export interface TwilioOptions {
  baseUrl: string;
  accountSid: string;
  authToken: string;
  /** A phone number, short code or messaging service SID for each purpose. */
  senderByPurpose: Record<SmsMessage['purpose'], string>;
  timeoutMs: number;
}

const MESSAGING_SERVICE_SID_PATTERN = /^MG[0-9a-f]{32}$/i;

function getFailureKind(status: number, errorCode: unknown): SmsFailureKind {
  if (errorCode === OPTED_OUT_ERROR_CODE) return 'optedOut';
  return status === 429 || status >= 500 ? 'retryable' : 'permanent';
}

async function readErrorCode(response: Response): Promise<unknown> {
  // A proxy in front of Twilio responds with HTML.
  const body: unknown = await response.json().catch(() => null);
  return body instanceof Object && 'code' in body ? body.code : undefined;
}

export class TwilioSmsSender implements SmsSender {
  constructor(private readonly options: TwilioOptions) {}

  async sendSms(smsMessage: SmsMessage): Promise<void> {
    const { baseUrl, accountSid, authToken, timeoutMs } = this.options;
    const url = new URL(`/2010-04-01/Accounts/${accountSid}/Messages.json`, baseUrl);
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
      body: this.buildForm(smsMessage),
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error) => {
      throw new SmsSendError('retryable', `Twilio request failed: ${error.message}`);
    });

    // Reading the body of a successful response too releases its connection.
    const errorCode = await readErrorCode(response);
    if (response.ok) return;
    // Twilio's own message quotes the number.
    throw new SmsSendError(
      getFailureKind(response.status, errorCode),
      `Twilio returned status ${response.status}, error code ${String(errorCode)}`,
    );
  }

  parseCallback(request: SmsCallbackRequest): SmsCallback[] | null {
    return parseTwilioCallback(this.options.authToken, request);
  }

  private buildForm({ to, body, purpose, statusCallbackUrl }: SmsMessage): URLSearchParams {
    const sender = this.options.senderByPurpose[purpose];
    const form = new URLSearchParams({ To: to, Body: body });
    form.set(MESSAGING_SERVICE_SID_PATTERN.test(sender) ? 'MessagingServiceSid' : 'From', sender);
    if (statusCallbackUrl) form.set('StatusCallback', statusCallbackUrl);
    if (purpose === 'signInCode') form.set('ValidityPeriod', String(SIGN_IN_CODE_LIFETIME_SECONDS));
    return form;
  }
}
