import { Expo, type ExpoClientOptions, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import type {
  PushFailure,
  PushFailureKind,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../infrastructure/adapter-interfaces/push-sender';
import { buildExpoPushMessage } from './expo-push-message';

const MAX_MESSAGES_PER_SECOND = 600;
// The SDK repeats a request twice after a 429. Longer waits are left to the delivery queue.
const SDK_RETRY_DELAY_MS = 250;

const FAILURE_KINDS_BY_ERROR: Partial<Record<string, PushFailureKind>> = {
  DeviceNotRegistered: 'deviceNotRegistered',
  MessageRateExceeded: 'retryable',
};

/** The SDK adds these fields to the error of a failed request. */
interface ExpoRequestError extends Error {
  statusCode?: number;
  code?: string;
  /** For `PUSH_TOO_MANY_EXPERIENCE_IDS`, the request's tokens by project. */
  details?: Record<string, string[]>;
}

type TicketEntry = [PushMessage, PushTicket | undefined];

// Expo's messages quote the token, so a failure's reason holds codes only.
function convertErrorReceipt({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'UnknownError';
  return { status: 'failed', failureKind: FAILURE_KINDS_BY_ERROR[reason] ?? 'permanent', reason };
}

function convertRequestError({ statusCode = 0, code, name }: ExpoRequestError): PushFailure {
  const isPermanent = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return {
    status: 'failed',
    failureKind: isPermanent ? 'permanent' : 'retryable',
    reason: `request failed: statusCode ${statusCode}, code ${code ?? name}`,
  };
}

const MALFORMED_TOKEN_FAILURE: PushFailure = {
  status: 'failed',
  failureKind: 'deviceNotRegistered',
  reason: 'token is not an Expo push token',
};

export class ExpoPushSender implements PushSender {
  private readonly expo: Expo;
  private readonly sendThrottledRequest = pThrottle({
    limit: MAX_MESSAGES_PER_SECOND,
    interval: 1000,
    weight: (batch: PushMessage[]) => batch.length,
  })((batch: PushMessage[]) =>
    this.expo.sendPushNotificationsAsync(batch.map(buildExpoPushMessage)),
  );

  constructor(options: Partial<Pick<ExpoClientOptions, 'accessToken' | 'httpAgent'>>) {
    this.expo = new Expo({ ...options, retryMinTimeout: SDK_RETRY_DELAY_MS });
  }

  async sendPushMessages(pushMessages: PushMessage[]): Promise<PushTicket[]> {
    const validMessages = pushMessages.filter(({ token }) => Expo.isExpoPushToken(token));
    const batchSize = Expo.pushNotificationChunkSizeLimit;
    const batches = Array.from(
      { length: Math.ceil(validMessages.length / batchSize) },
      (_value, index) => validMessages.slice(index * batchSize, (index + 1) * batchSize),
    );
    const ticketsByMessage = new Map(await this.sendBatches(batches));
    return pushMessages.map((message) => ticketsByMessage.get(message) ?? MALFORMED_TOKEN_FAILURE);
  }

  async fetchPushReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const batch of this.expo.chunkPushNotificationReceiptIds(ticketIds)) {
      const expoReceipts = await this.expo.getPushNotificationReceiptsAsync(batch);
      for (const [ticketId, receipt] of Object.entries(expoReceipts)) {
        receipts.set(
          ticketId,
          receipt.status === 'ok' ? { status: 'delivered' } : convertErrorReceipt(receipt),
        );
      }
    }
    return receipts;
  }

  private async sendBatches(batches: PushMessage[][]): Promise<TicketEntry[]> {
    return (await Promise.all(batches.map((batch) => this.sendBatch(batch)))).flat();
  }

  private sendBatch(batch: PushMessage[]): Promise<TicketEntry[]> {
    return this.sendThrottledRequest(batch).then(
      (expoTickets) => {
        const tickets = expoTickets.map((ticket): PushTicket =>
          ticket.status === 'ok'
            ? { status: 'accepted', ticketId: ticket.id }
            : convertErrorReceipt(ticket),
        );
        return batch.map((message, index) => [message, tickets[index]]);
      },
      (error: ExpoRequestError) => {
        const projectBatches = splitBatchByProject(batch, error);
        return projectBatches.length > 1
          ? this.sendBatches(projectBatches)
          : batch.map((message) => [message, convertRequestError(error)]);
      },
    );
  }
}

/** One token of another Expo project fails its whole request. Returns no batch for other errors. */
function splitBatchByProject(
  batch: PushMessage[],
  { code, details = {} }: ExpoRequestError,
): PushMessage[][] {
  if (code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') return [];
  return Object.values(details)
    .map((projectTokens) => batch.filter(({ token }) => projectTokens.includes(token)))
    .filter(({ length }) => length > 0 && length < batch.length);
}
