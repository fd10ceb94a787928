import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type {
  PushFailure,
  PushFailureKind,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@potluck/server/infrastructure/adapter-interfaces/push-sender';

function createFailure(failureKind: PushFailureKind): PushFailure {
  return { status: 'failed', failureKind, reason: `scripted ${failureKind} failure` };
}

/** Emits `sent` for each accepted message. */
export class FakePushSender extends EventEmitter<{ sent: [PushMessage] }> implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  /** Sends to a token in this map fail until its entry is deleted. */
  readonly ticketFailureKindByToken = new Map<string, PushFailureKind>();
  /** Sends to a token in this map are accepted, and their receipts report the failure. */
  readonly receiptFailureKindByToken = new Map<string, PushFailureKind>();
  private readonly failedReceiptsByTicketId = new Map<string, PushFailure>();

  async sendPushMessages(pushMessages: PushMessage[]): Promise<PushTicket[]> {
    return pushMessages.map((pushMessage) => {
      const ticketFailureKind = this.ticketFailureKindByToken.get(pushMessage.token);
      if (ticketFailureKind) return createFailure(ticketFailureKind);

      const ticketId = randomUUID();
      const receiptFailureKind = this.receiptFailureKindByToken.get(pushMessage.token);
      if (receiptFailureKind) {
        this.failedReceiptsByTicketId.set(ticketId, createFailure(receiptFailureKind));
      }
      this.sentMessages.push(pushMessage);
      this.emit('sent', pushMessage);
      return { status: 'accepted', ticketId };
    });
  }

  async fetchPushReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    return new Map(
      ticketIds.map((ticketId) => [
        ticketId,
        this.failedReceiptsByTicketId.get(ticketId) ?? { status: 'delivered' },
      ]),
    );
  }

  listPushMessages(token: string): PushMessage[] {
    return this.sentMessages.filter((pushMessage) => pushMessage.token === token);
  }
}
