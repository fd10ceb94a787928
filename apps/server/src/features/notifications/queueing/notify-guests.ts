import { getEventPhase } from '@potluck/domain/event-phase';
import type { ScheduleChange } from '@potluck/domain/notification';
import { sql } from 'kysely';
import type { EventRow } from '../../../database/tables/events';
import type { EventCommand } from '../../../infrastructure/event-command/run-event-command';
import type { TransactionScope } from '../../../infrastructure/run-transaction';
import { IS_BLOCKED_SQL, IS_WITHDRAWN_SQL, NOTIFICATION_JOINS_SQL } from '../notification-query';
import { queueGuestNotifications } from './queue-guest-notifications';

// Operations call these functions in the transaction that causes the notification.

/** Without `shouldSendSms`, only accounts are notified, and `deliveryStatus` does not reveal which. */
export async function notifyInvited(
  command: EventCommand,
  participantIds: string[],
  { shouldSendSms = true }: { shouldSendSms?: boolean } = {},
): Promise<void> {
  const { transaction, actor, now } = command;
  const recipientCondition = sql`participant.id = any(${participantIds}::uuid[])`;
  if (shouldSendSms) {
    return queueGuestNotifications(command, {
      type: 'invitation-received',
      recipientCondition,
      actorId: actor.id,
    });
  }
  await sql`
    insert into notification (type, participant_id, actor_id, created_at, next_attempt_at)
    select 'invitation-received', id, ${actor.id}, ${now}, ${now}
    from participant where ${recipientCondition} and user_id is not null
  `.execute(transaction);
}

export async function notifyEventChanged(
  command: EventCommand,
  { previousSchedule, schedule }: ScheduleChange,
): Promise<void> {
  await queueGuestNotifications(command, {
    type: 'event-changed',
    recipientCondition: sql`participant.event_id = ${command.event.id} and participant.rsvp <> 'declined'`,
    actorId: command.actor.id,
    details: { previousSchedule, schedule },
  });
}

/** Notifies every participant except the host. */
export function notifyEventCancelled(command: EventCommand): Promise<void> {
  return queueCancellations(command, [command.event.id]);
}

/**
 * Call it before deleting `events`, whatever their state. It notifies the guests of those that are
 * active and not past, and detaches all cancellation notices so that they outlive the events.
 */
export async function notifyEventsDeleted(
  scope: TransactionScope,
  events: EventRow[],
): Promise<void> {
  const upcomingEvents = events.filter(
    (event) => event.status === 'active' && getEventPhase(event, scope.now) !== 'past',
  );
  await queueCancellations(
    scope,
    upcomingEvents.map(({ id }) => id),
  );
  await sql`
    with notice as (
      select notification.id, event.host_id, recipient.user_id, recipient.phone,
        jsonb_build_object(
          'id', event.id, 'name', event.name, 'starts_at', event.starts_at, 'ends_at', event.ends_at,
          'time_zone', event.time_zone) as event_snapshot
      from notification ${NOTIFICATION_JOINS_SQL}
      where recipient.event_id = any(${events.map(({ id }) => id)}::uuid[]) and type = 'event-cancelled'
        and not ${IS_WITHDRAWN_SQL} and not ${IS_BLOCKED_SQL}
    )
    update notification set
      participant_id = null, deleted_event = event_snapshot, actor_id = host_id, user_id = notice.user_id,
      phone = case when notice.user_id is null and outcome is null then notice.phone end
    from notice where notification.id = notice.id
  `.execute(scope.transaction);
}

function queueCancellations(scope: TransactionScope, eventIds: string[]): Promise<void> {
  return queueGuestNotifications(scope, {
    type: 'event-cancelled',
    recipientCondition: sql`participant.event_id = any(${eventIds}::uuid[])`,
    // Without a quota of its own, adding numbers silently and cancelling would send unlimited SMS.
    smsQuota: sql`
      case when exists (select from notification where participant_id = participant.id and is_sms_counted)
      then 'exempt' else 'unannouncedCancellationSms' end
    `,
  });
}
