import type { PushMessage, PushSender } from '@potluck/server/infrastructure/push-sender';

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];

  async sendPushMessages(pushMessages: PushMessage[]): Promise<void> {
    this.sentMessages.push(...pushMessages);
  }
}
