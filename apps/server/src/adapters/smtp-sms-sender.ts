import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { createTransport } from 'nodemailer';
import {
  SmsSendError,
  type SmsMessage,
  type SmsSender,
} from '../infrastructure/adapter-interfaces/sms-sender';

export const GATEWAY_PLACEHOLDER_PATTERN = /\{(e164|e164Digits|nationalNumber)\}/g;

export interface SmtpSmsOptions {
  smtpUrl: string;
  fromAddress: string;
  /** This and `subjectTemplate` may hold the placeholders of `GATEWAY_PLACEHOLDER_PATTERN`. */
  addressTemplate: string;
  subjectTemplate: string;
  timeoutMs: number;
}

interface SmtpError {
  code?: string;
  responseCode?: number;
}

function fillTemplate(template: string, phone: string): string {
  return template
    .replaceAll('{e164}', phone)
    .replaceAll('{e164Digits}', phone.slice(1))
    .replaceAll('{nationalNumber}', () => parsePhoneNumberWithError(phone).nationalNumber);
}

/** The server's reply can quote the address, which holds the number, so only codes are kept. */
function convertSmtpError({ code, responseCode = 0 }: SmtpError): SmsSendError {
  return new SmsSendError(
    responseCode >= 500 ? 'permanent' : 'retryable',
    `SMTP send failed: code ${code}, responseCode ${responseCode}`,
  );
}

/** Sends each SMS as a plain-text mail to an email-to-SMS gateway. */
export class SmtpSmsSender implements SmsSender {
  private readonly transport;

  constructor(private readonly options: SmtpSmsOptions) {
    this.transport = createTransport({
      url: options.smtpUrl,
      dnsTimeout: options.timeoutMs,
      connectionTimeout: options.timeoutMs,
      greetingTimeout: options.timeoutMs,
      socketTimeout: options.timeoutMs,
    });
  }

  async sendSms({ to, body }: SmsMessage): Promise<void> {
    const { fromAddress, addressTemplate, subjectTemplate } = this.options;
    await this.transport
      .sendMail({
        from: fromAddress,
        to: fillTemplate(addressTemplate, to),
        subject: fillTemplate(subjectTemplate, to),
        text: body,
      })
      .catch((error: SmtpError) => {
        throw convertSmtpError(error);
      });
  }
}
