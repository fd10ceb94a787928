import { MAX_REMINDERS_PER_PARTICIPANT, REMINDER_INTERVAL_HOURS } from '@potluck/domain/limits';
import type { NotificationContent } from '@potluck/domain/notification';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { DeliveryChannel, SmsQuota } from '../../../database/tables/notifications';
import type { ServerContext } from '../../../infrastructure/server-context';
import {
  IS_BLOCKED_SQL,
  IS_MESSAGE_READ_SQL,
  IS_WITHDRAWN_SQL,
  NOTIFICATION_CONTENT_SQL,
  NOTIFICATION_JOINS_SQL,
} from '../notification-query';

/** Another process takes over the deliveries of a killed one after this long. */
export const LEASE_SECONDS = 20;

/** A leased notification, with its recipient's state at the time of this attempt. */
export interface Delivery {
  id: string;
  eventId: string;
  isEventDeleted: boolean;
  content: NotificationContent;
  createdAt: Date;
  channel: DeliveryChannel;
  attemptCount: number;
  isAccepted: boolean;
  smsQuota: SmsQuota | null;
  isSmsCounted: boolean;
  hostId: string;
  endsAt: Date | null;
  phone: string | null;
  smsLinkToken: string | null;
  pushTokens: string[];
  /** Hosts can see that the recipient has an account: it has acted, or its row has no number. */
  isAccountDisclosed: boolean;
  isSuppressed: boolean;
  isObsolete: boolean;
}

function getLeaseExpiry({ clock }: ServerContext): Date {
  return dayjs(clock.getNow()).add(LEASE_SECONDS, 'second').toDate();
}

const IS_TOGGLED_OFF_SQL = sql<boolean>`(
  case when type = 'rsvp-received' then is_rsvp_notification_enabled
    when type = 'chat-message' then is_chat_notification_enabled and not recipient.is_chat_muted
    when type in ('invite-reminder', 'event-reminder') then is_reminder_notification_enabled
  end is false
)`;

/** A push that `applySmsRefusals` reports as refused is refunded, yet its recipient's limits hold. */
const IS_EXCESS_REMINDER_SQL = sql<boolean>`(type = 'invite-reminder' and channel = 'push' and (
  select count(*) >= ${sql.lit(MAX_REMINDERS_PER_PARTICIPANT)}
    or max(earlier.created_at) + ${sql.lit(REMINDER_INTERVAL_HOURS)} * interval '1 hour' > notification.created_at
  from notification as earlier
  where participant_id = recipient.id and type = 'invite-reminder' and channel = 'push'
    and outcome is not null and is_accepted
) is true)`;

const IS_OBSOLETE_SQL = sql<boolean>`((
  ${IS_WITHDRAWN_SQL} or ${IS_MESSAGE_READ_SQL}
  or (event.status = 'cancelled' and type not in ('event-cancelled', 'chat-message'))
  or (type = 'invite-reminder' and recipient.rsvp <> 'pending')
  or (type = 'event-reminder' and recipient.rsvp <> 'going')
) is true)`;

/** Leases up to `batchSize` due notifications of `channel`, oldest first. */
export async function leaseDeliveries(
  context: ServerContext,
  channel: DeliveryChannel,
  batchSize: number,
): Promise<Delivery[]> {
  const now = context.clock.getNow();
  // A change waits for the recipient's earlier change: in the reverse order they would mislead.
  const { rows } = await sql<Delivery>`
    with leased as (
      update notification set leased_until = ${getLeaseExpiry(context)}, attempt_count = attempt_count + 1
      where id = any(array(
        select id from notification as due
        where outcome is null and channel = ${channel} and next_attempt_at <= ${now}
          and (leased_until is null or leased_until <= ${now})
          and (type <> 'event-changed' or not exists (
            select from notification
            where participant_id = due.participant_id and id < due.id and type = due.type and outcome is null))
        order by next_attempt_at, id limit ${sql.lit(batchSize)}
        for no key update skip locked))
      returning *
    )
    select notification.id, event.id as event_id, ${NOTIFICATION_CONTENT_SQL} as content,
      deleted_event is not null as is_event_deleted,
      notification.created_at, channel, attempt_count, is_accepted, sms_quota, is_sms_counted,
      coalesce(event.host_id, actor_id) as host_id, event.ends_at,
      coalesce(recipient.phone, profile.phone, notification.phone) as phone, recipient.sms_link_token,
      array(select token from push_device where user_id = profile.id) as push_tokens,
      recipient.has_account_acted or recipient.phone is null as is_account_disclosed,
      ${IS_TOGGLED_OFF_SQL} or ${IS_BLOCKED_SQL} or ${IS_EXCESS_REMINDER_SQL} as is_suppressed,
      ${IS_OBSOLETE_SQL} as is_obsolete
    from leased as notification
    ${NOTIFICATION_JOINS_SQL}
    left join profile on profile.id = coalesce(recipient.user_id, notification.user_id)
    order by notification.id
  `.execute(context.database);
  return rows;
}

export async function extendLeases(context: ServerContext, deliveries: Delivery[]): Promise<void> {
  await sql`
    update notification set leased_until = ${getLeaseExpiry(context)} where id in (
      select id from notification
      where id = any(${deliveries.map(({ id }) => id)}::bigint[]) and leased_until is not null
      for no key update skip locked)
  `.execute(context.database);
}
