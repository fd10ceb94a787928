import type { PushChannelId, PushData } from '@potluck/contract/notifications';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  channelId: PushChannelId;
  data: PushData;
}

export type PushFailureKind = 'retryable' | 'permanent' | 'deviceNotRegistered';

export interface PushFailure {
  status: 'failed';
  failureKind: PushFailureKind;
  /** Reaches the log, so it must not contain the token or the body. */
  reason: string;
}

export type PushTicket = { status: 'accepted'; ticketId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Returns one ticket per message, in order. A failed request gives failed tickets. */
  sendPushMessages(pushMessages: PushMessage[]): Promise<PushTicket[]>;
  /** Returns receipts by ticket id. One that is not ready, or has expired, is absent. */
  fetchPushReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
