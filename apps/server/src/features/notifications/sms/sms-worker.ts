import { buildPersonalLinkUrl } from '@potluck/contract/links';
import { isSmsNotification } from '@potluck/domain/notification';
import { getPhoneRegion } from '@potluck/domain/phone-number';
import { buildSmsText } from '@potluck/domain/sms-text';
import {
  SmsSendError,
  type SmsMessage,
} from '../../../infrastructure/adapter-interfaces/sms-sender';
import { isSmsRegionAllowed } from '../../../infrastructure/config/config';
import type { ServerContext } from '../../../infrastructure/server-context';
import { defineDeliveryWorker } from '../delivery/delivery-worker';
import type { Delivery } from '../delivery/lease-deliveries';
import { markNotificationAccepted } from '../delivery/mark-accepted';
import type { AttemptResult, AttemptStatus } from '../delivery/record-results';
import { buildStatusCallbackUrl } from './sms-callback-route';
import { isSmsOptedOut, setSmsOptOut } from './sms-opt-out';
import { consumeSmsQuota } from './sms-quota';

/** Returns the message to send, or the reason for sending none. */
async function prepareSmsMessage(
  context: ServerContext,
  delivery: Delivery,
): Promise<SmsMessage | AttemptStatus> {
  const { config, database } = context;
  const { id, content, phone, smsLinkToken } = delivery;
  if (!phone || !isSmsNotification(content)) return 'skipped';
  if (!isSmsRegionAllowed(config, getPhoneRegion(phone))) return 'failed';
  if (await isSmsOptedOut(database, phone)) return 'optedOut';
  if (!(await consumeSmsQuota(context, delivery, phone))) return 'limitReached';
  return {
    to: phone,
    body: buildSmsText(
      content,
      smsLinkToken && buildPersonalLinkUrl(config.publicUrl, smsLinkToken),
    ),
    purpose: 'event',
    statusCallbackUrl: buildStatusCallbackUrl(config, id),
  };
}

async function sendSmsMessage(
  context: ServerContext,
  smsMessage: SmsMessage,
): Promise<AttemptStatus> {
  try {
    await context.smsSender.sendSms(smsMessage);
    return 'sent';
  } catch (error) {
    context.logger.warn({ err: error }, 'event SMS failed');
    // An unexpected error must not keep the rest of the batch from being recorded.
    const failureKind = error instanceof SmsSendError ? error.failureKind : 'retryable';
    if (failureKind !== 'optedOut') return failureKind === 'retryable' ? 'retry' : 'failed';
    await setSmsOptOut(context, smsMessage.to, true);
    return 'optedOut';
  }
}

async function sendSmsDeliveries(
  context: ServerContext,
  deliveries: Delivery[],
): Promise<AttemptResult[]> {
  // Sequential preparation takes one pool connection from the requests; the sends are concurrent.
  const preparedDeliveries = [];
  for (const delivery of deliveries) {
    preparedDeliveries.push({ delivery, prepared: await prepareSmsMessage(context, delivery) });
  }
  return Promise.all(
    preparedDeliveries.map(async ({ delivery, prepared }) => {
      const status =
        typeof prepared === 'string' ? prepared : await sendSmsMessage(context, prepared);
      if (status === 'sent') await markNotificationAccepted(context, delivery.id);
      return { delivery, status };
    }),
  );
}

export const smsWorker = defineDeliveryWorker({
  channel: 'sms',
  batchSize: 16,
  sendDeliveries: sendSmsDeliveries,
});
