import { getEventPhase } from '@potluck/domain/event-phase';
import { countCalendarDays } from '@potluck/domain/event-time';
import dayjs from 'dayjs';
import type { DeliveryChannel, DeliveryOutcome } from '../../../database/tables/notifications';
import type { QueueWorker } from '../../../infrastructure/job-runner';
import type { ServerContext } from '../../../infrastructure/server-context';
import { applySmsRefusals } from '../sms/apply-sms-refusals';
import { extendLeases, LEASE_SECONDS, leaseDeliveries, type Delivery } from './lease-deliveries';
import { recordResults, type AttemptResult } from './record-results';

/** A delivery that is still failing at this age fails permanently. */
export const DELIVERY_TIMEOUT_HOURS = 6;
const LEASE_RENEWAL_INTERVAL_MS = (LEASE_SECONDS * 1000) / 4;

interface DeliveryWorkerOptions {
  channel: DeliveryChannel;
  batchSize: number;
  sendDeliveries(context: ServerContext, deliveries: Delivery[]): Promise<AttemptResult[]>;
}

/** Returns the outcome of a delivery that must not be sent, or `null`. */
function getUnsentOutcome(
  { content, endsAt, isSuppressed, isObsolete }: Delivery,
  now: Date,
): DeliveryOutcome | null {
  const isPast = getEventPhase({ startsAt: content.startsAt, endsAt }, now) === 'past';
  const isMessageDeleted = content.type === 'chat-message' && !content.messageBody;
  const isReminderMistimed =
    content.type === 'event-reminder' &&
    countCalendarDays(now, content.startsAt, content.timeZone) !== 1;
  if (isObsolete || isPast || isMessageDeleted || isReminderMistimed) return 'skipped';
  return isSuppressed ? 'suppressed' : null;
}

function applyDeliveryTimeout({ delivery, status }: AttemptResult, now: Date): AttemptResult {
  const hasTimedOut = dayjs(now).diff(delivery.createdAt, 'hour') >= DELIVERY_TIMEOUT_HOURS;
  return { delivery, status: status === 'retry' && hasTimedOut ? 'failed' : status };
}

async function processDeliveryBatch(
  context: ServerContext,
  { channel, batchSize, sendDeliveries }: DeliveryWorkerOptions,
): Promise<number> {
  const deliveries = await leaseDeliveries(context, channel, batchSize);
  if (deliveries.length === 0) return 0;

  const now = context.clock.getNow();
  const results: AttemptResult[] = [];
  const sendableDeliveries: Delivery[] = [];
  for (const delivery of deliveries) {
    const status = delivery.isAccepted ? 'sent' : getUnsentOutcome(delivery, now);
    if (status) results.push({ delivery, status });
    else sendableDeliveries.push(delivery);
  }

  // Renewal keeps a second process from repeating the sends to a slow provider.
  const renewalTimer = setInterval(() => {
    extendLeases(context, deliveries).catch((error: unknown) =>
      context.logger.warn({ err: error, channel }, 'lease renewal failed'),
    );
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    const sendResults = await sendDeliveries(context, sendableDeliveries);
    results.push(...sendResults.map((result) => applyDeliveryTimeout(result, now)));
    const recordBatch = async () =>
      recordResults(context, await applySmsRefusals(context, results));
    // An unrecorded batch waits for its lease, so a lock timeout or a lost connection gets a second try.
    await recordBatch().catch(recordBatch);
  } finally {
    clearInterval(renewalTimer);
  }
  // A batch of retries counts as 0, which paces the requests to a provider that is failing.
  return results.filter(({ status }) => status !== 'retry').length;
}

/** Each channel has its own worker, so one provider's outage does not delay the other's. */
export function defineDeliveryWorker(options: DeliveryWorkerOptions): QueueWorker {
  return {
    name: `deliver-${options.channel}`,
    processBatch: (context) => processDeliveryBatch(context, options),
  };
}
