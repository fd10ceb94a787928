import { EventEmitter } from 'node:events';
import { appendFile } from 'node:fs/promises';
import {
  SmsSendError,
  type SmsFailureKind,
  type SmsMessage,
  type SmsSender,
} from '@potluck/server/infrastructure/adapter-interfaces/sms-sender';

/** Emits `sent` for each accepted message, and appends it to `logFilePath` as a line of JSON. */
export class FakeSmsSender extends EventEmitter<{ sent: [SmsMessage] }> implements SmsSender {
  readonly sentMessages: SmsMessage[] = [];
  /** Sends to a number in this map fail until its entry is deleted. */
  readonly failureKindByPhone = new Map<string, SmsFailureKind>();

  constructor(private readonly logFilePath?: string) {
    super();
  }

  async sendSms(smsMessage: SmsMessage): Promise<void> {
    const failureKind = this.failureKindByPhone.get(smsMessage.to);
    if (failureKind) throw new SmsSendError(failureKind, `scripted ${failureKind} failure`);
    if (this.logFilePath) await appendFile(this.logFilePath, `${JSON.stringify(smsMessage)}\n`);
    this.sentMessages.push(smsMessage);
    this.emit('sent', smsMessage);
  }

  findLatestSignInCode(phone: string): string | undefined {
    const smsMessage = this.sentMessages.findLast(
      ({ to, purpose }) => to === phone && purpose === 'signInCode',
    );
    return smsMessage?.body.match(/\d{6}/)?.[0];
  }

  listEventSmsBodies(phone: string): string[] {
    return this.sentMessages
      .filter(({ to, purpose }) => to === phone && purpose === 'event')
      .map(({ body }) => body);
  }
}
