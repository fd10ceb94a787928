import { buildPushData, type PushChannelId } from '@potluck/contract/notifications';
import type { NotificationType } from '@potluck/domain/notification';
import { buildPushBody } from '@potluck/domain/notification-text';
import dayjs from 'dayjs';
import type {
  PushMessage,
  PushTicket,
} from '../../../infrastructure/adapter-interfaces/push-sender';
import type { ServerContext } from '../../../infrastructure/server-context';
import { defineDeliveryWorker } from '../delivery/delivery-worker';
import type { Delivery } from '../delivery/lease-deliveries';
import { markNotificationsAccepted } from '../delivery/mark-accepted';
import type { AttemptResult, AttemptStatus } from '../delivery/record-results';
import { deletePushDevices } from './push-devices';
import { storePushTickets, type AcceptedPush } from './push-receipts';

/** While the push service is unavailable, a notification that may go by SMS waits this long. */
export const SMS_FALLBACK_DELAY_MINUTES = 15;
/** The push service accepts this many messages in one request. */
const DELIVERIES_PER_REQUEST = 100;

const CHANNEL_IDS: Record<NotificationType, PushChannelId> = {
  'invitation-received': 'events',
  'event-changed': 'events',
  'event-cancelled': 'events',
  'invite-reminder': 'reminders',
  'event-reminder': 'reminders',
  'rsvp-received': 'rsvps',
  'chat-message': 'chat',
};

function buildPushMessage(
  { content, eventId, isEventDeleted }: Delivery,
  token: string,
): PushMessage {
  return {
    token,
    title: content.eventName,
    body: buildPushBody(content),
    channelId: CHANNEL_IDS[content.type],
    data: buildPushData({ ...content, eventId, isEventDeleted }),
  };
}

/** `tickets` holds one ticket for each of the recipient's devices. */
function getAttemptStatus(delivery: Delivery, tickets: PushTicket[], now: Date): AttemptStatus {
  if (tickets.some(({ status }) => status === 'accepted')) return 'sent';
  const isRetryable = tickets.some(
    (ticket) => ticket.status === 'failed' && ticket.failureKind === 'retryable',
  );
  if (!delivery.smsQuota) return isRetryable ? 'retry' : 'skipped';
  const ageMinutes = dayjs(now).diff(delivery.createdAt, 'minute');
  return isRetryable && ageMinutes < SMS_FALLBACK_DELAY_MINUTES ? 'retry' : 'fallBackToSms';
}

async function sendPushRequest(
  context: ServerContext,
  deliveries: Delivery[],
): Promise<AttemptResult[]> {
  const remainingTickets = await context.pushSender.sendPushMessages(
    deliveries.flatMap((delivery) =>
      delivery.pushTokens.map((token) => buildPushMessage(delivery, token)),
    ),
  );

  const results: AttemptResult[] = [];
  const acceptedPushes: AcceptedPush[] = [];
  const unregisteredTokens: string[] = [];
  const failureReasons = new Set<string>();
  for (const delivery of deliveries) {
    const tickets = remainingTickets.splice(0, delivery.pushTokens.length);
    results.push({ delivery, status: getAttemptStatus(delivery, tickets, context.clock.getNow()) });
    for (const [index, token] of delivery.pushTokens.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'accepted') {
        acceptedPushes.push({ ticketId: ticket.ticketId, notificationId: delivery.id, token });
      } else if (ticket?.failureKind === 'deviceNotRegistered') unregisteredTokens.push(token);
      else if (ticket) failureReasons.add(ticket.reason);
    }
  }

  for (const reason of failureReasons) context.logger.warn({ reason }, 'push failed');
  // Without its ticket, a push that fails later would not fall back to SMS.
  await storePushTickets(context, acceptedPushes);
  await markNotificationsAccepted(
    context,
    acceptedPushes.map(({ notificationId }) => notificationId),
  );
  await deletePushDevices(context.database, unregisteredTokens);
  return results;
}

async function sendPushDeliveries(
  context: ServerContext,
  deliveries: Delivery[],
): Promise<AttemptResult[]> {
  const requests = [];
  for (let index = 0; index < deliveries.length; index += DELIVERIES_PER_REQUEST) {
    requests.push(
      sendPushRequest(context, deliveries.slice(index, index + DELIVERIES_PER_REQUEST)),
    );
  }
  return (await Promise.all(requests)).flat();
}

export const pushWorker = defineDeliveryWorker({
  channel: 'push',
  batchSize: 200,
  sendDeliveries: sendPushDeliveries,
});
