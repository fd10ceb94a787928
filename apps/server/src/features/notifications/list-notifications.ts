import { NOTIFICATION_PAGE_SIZE, type Notification } from '@potluck/contract/notifications';
import type { NotificationContent } from '@potluck/domain/notification';
import { sql } from 'kysely';
import { formatInstantSql } from '../../database/expressions/format-instant';
import type { ServerContext } from '../../infrastructure/server-context';
import {
  IS_BLOCKED_SQL,
  IS_INVITATION_ANSWERED_SQL,
  IS_MESSAGE_READ_SQL,
  IS_WITHDRAWN_SQL,
  NOTIFICATION_CONTENT_SQL,
  NOTIFICATION_JOINS_SQL,
} from './notification-query';

type NotificationRow = Omit<Notification, keyof NotificationContent> & {
  content: NotificationContent;
};

/** Includes those that were addressed to the user's number before the account existed. */
function selectUserNotificationIds(userId: string) {
  return sql`
    select notification.id from participant join notification on participant_id = participant.id
    where participant.user_id = ${userId}
    union all
    select id from notification where user_id = ${userId}
  `;
}

export async function listNotifications(
  { database }: ServerContext,
  userId: string,
  beforeId: string | null = null,
): Promise<{ notifications: Notification[]; hasMore: boolean }> {
  // Sorting the ids first lets the joins stop after one page.
  const { rows } = await sql<NotificationRow>`
    select notification.id, event.id as event_id,
      deleted_event is not null as is_event_deleted,
      is_read or ${IS_MESSAGE_READ_SQL} or ${IS_INVITATION_ANSWERED_SQL} as is_read,
      ${formatInstantSql('notification.created_at')} as created_at,
      ${NOTIFICATION_CONTENT_SQL} as content
    from (${selectUserNotificationIds(userId)} order by id desc) as own
    cross join lateral (select * from notification where id = own.id limit 1) as notification
    ${NOTIFICATION_JOINS_SQL}
    where own.id < ${beforeId}::bigint is not false
      and not ${IS_WITHDRAWN_SQL} and not ${IS_BLOCKED_SQL}
    order by own.id desc
    limit ${sql.lit(NOTIFICATION_PAGE_SIZE + 1)}
  `.execute(database);
  return {
    notifications: rows
      .slice(0, NOTIFICATION_PAGE_SIZE)
      .map(({ content, ...fields }) => ({ ...content, ...fields })),
    hasMore: rows.length > NOTIFICATION_PAGE_SIZE,
  };
}

export async function markNotificationsRead(
  { database }: ServerContext,
  userId: string,
  throughId: string,
): Promise<void> {
  // Skipping locked rows prevents a deadlock with a delivery batch; the next call marks them.
  await sql`
    update notification set is_read = true where id in (
      select id from notification
      where id = any(array(${selectUserNotificationIds(userId)})) and id <= ${throughId} and not is_read
      for no key update skip locked)
  `.execute(database);
}
