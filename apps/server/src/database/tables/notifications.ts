import type { NotificationType } from '@potluck/domain/notification';
import type { Generated } from 'kysely';

export type DeliveryChannel = 'push' | 'sms';

/**
 * `suppressed`: the recipient turned the type off or blocked the sender. `skipped`: the
 * notification became obsolete before it was sent, or had no channel.
 */
export type DeliveryOutcome =
  'sent' | 'suppressed' | 'skipped' | 'failed' | 'optedOut' | 'limitReached';

/** The set of daily counters that an SMS is charged to. */
export type SmsQuota = 'eventSms' | 'unannouncedCancellationSms' | 'exempt';

export interface NotificationTables {
  pushDevice: {
    token: string;
    userId: string;
    sessionId: string;
    platform: 'ios' | 'android';
    updatedAt: Date;
  };
  smsOptOut: {
    phone: string;
    createdAt: Date;
  };
  /** One row is both an Activity entry and a delivery queue entry. It stores no person's name. */
  notification: {
    id: Generated<string>;
    type: NotificationType;
    /** The recipient; `null` once the event is deleted. */
    participantId: string | null;
    /** A participant id, or the host's user id once the event is deleted. */
    actorId: string | null;
    /** The fields of `NotificationDetails` that are fixed when the notification is created. */
    details: Generated<object>;
    deduplicationKey: string | null;
    messageSequenceNumber: number | null;
    /** The recipient's `lastRemindedAt` before this reminder, restored if it fails. */
    previousRemindedAt: Date | null;
    isRead: Generated<boolean>;
    createdAt: Date;

    /** With `userId` and `phone`, replaces the rows that a deleted event took with it. */
    deletedEvent: object | null;
    userId: string | null;
    /** Erased when the delivery ends. */
    phone: string | null;

    channel: Generated<DeliveryChannel>;
    /** `null` if the notification never goes by SMS and never sets `deliveryStatus`. */
    smsQuota: SmsQuota | null;
    isSmsCounted: Generated<boolean>;
    nextAttemptAt: Date;
    leasedUntil: Date | null;
    attemptCount: Generated<number>;
    /** The provider has accepted the latest attempt. It is set before `outcome`. */
    isAccepted: Generated<boolean>;
    /** `null` while the notification is queued. */
    outcome: DeliveryOutcome | null;
  };
  /** The messages of an event from `firstSequenceNumber` on have not been fanned out. */
  chatBurst: {
    eventId: string;
    firstSequenceNumber: number;
  };
  pushTicket: {
    id: string;
    notificationId: string;
    token: string;
    isFailed: Generated<boolean>;
    /** `null` once the receipt has been read. */
    nextCheckAt: Date | null;
    createdAt: Date;
  };
}
