import {
  SmsSendError,
  type SmsFailureKind,
  type SmsMessage,
  type SmsSender,
} from '@potluck/server/infrastructure/sms-sender';

export class FakeSmsSender implements SmsSender {
  readonly sentMessages: SmsMessage[] = [];
  /** Sends to a number in this map fail until its entry is deleted. */
  readonly failureKindByPhone = new Map<string, SmsFailureKind>();

  async sendSms(smsMessage: SmsMessage): Promise<void> {
    const failureKind = this.failureKindByPhone.get(smsMessage.to);
    if (failureKind) throw new SmsSendError(failureKind, `scripted ${failureKind} failure`);
    this.sentMessages.push(smsMessage);
  }

  findLatestSignInCode(phone: string): string | undefined {
    const smsMessage = this.sentMessages.findLast(
      ({ to, purpose }) => to === phone && purpose === 'signInCode',
    );
    return smsMessage?.body.match(/\d{6}/)?.[0];
  }
}
