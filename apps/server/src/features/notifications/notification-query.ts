import type { NotificationContent } from '@potluck/domain/notification';
import { sql } from 'kysely';
import { formatInstantSql } from '../../database/expressions/format-instant';

/**
 * Joins to `notification` its `recipient`, its `actor` and its `event`. For a deleted event the
 * first two are null, and `event` is the stored snapshot, whose `status` is null.
 */
export const NOTIFICATION_JOINS_SQL = sql`
  left join participant as recipient on recipient.id = notification.participant_id
  left join participant as actor on actor.id = notification.actor_id
  cross join lateral (
    select * from event where id = recipient.event_id
    union all
    select * from jsonb_populate_record(null::event, deleted_event) where deleted_event is not null
  ) as event
`;

/** Names and message bodies are read here, so deleting them removes them from notifications too. */
export const NOTIFICATION_CONTENT_SQL = sql<NotificationContent>`(
  details || jsonb_build_object(
    'type', type,
    'eventName', event.name,
    'startsAt', ${formatInstantSql('event.starts_at')},
    'timeZone', event.time_zone,
    'actorName', case when deleted_event is null then actor.display_name
      else (select display_name from profile where id = notification.actor_id) end
  ) || case when type <> 'chat-message' then '{}' else jsonb_build_object('messageBody', coalesce((
    select body from chat_message where event_id = event.id and sequence_number = message_sequence_number
  ), '')) end
)`;

/** Blocking hides a person's messages, and everything about an invitation that is still pending. */
export const IS_BLOCKED_SQL = sql<boolean>`(
  recipient.user_id is not null and (type = 'chat-message' or recipient.rsvp = 'pending') and exists (
    select from block
    where blocker_user_id = recipient.user_id and (
      blocked_participant_id = actor.id or blocked_user_id = actor.user_id
      or (recipient.rsvp = 'pending' and blocked_user_id = event.host_id))
  )
)`;

/** The recipient may no longer see what the notification is about. */
export const IS_WITHDRAWN_SQL = sql<boolean>`(
  recipient.removed_at is not null
  or (type in ('chat-message', 'rsvp-received') and recipient.rsvp = 'declined')
)`;

export const IS_MESSAGE_READ_SQL = sql<boolean>`(
  recipient.last_read_sequence_number >= message_sequence_number is true
)`;

export const IS_INVITATION_ANSWERED_SQL = sql<boolean>`(
  type in ('invitation-received', 'invite-reminder') and recipient.rsvp <> 'pending' is true
)`;
