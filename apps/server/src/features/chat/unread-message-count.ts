import { MAX_UNREAD_MESSAGE_COUNT } from '@potluck/contract/chat';
import { sql, type RawBuilder } from 'kysely';

/** For a query whose `participant` is the viewer's row. It does not check `viewChat`. */
export function buildUnreadMessageCountSql(blockerUserId: RawBuilder<unknown>) {
  return sql<number>`(
    select count(*)::integer from (
      select from chat_message
      where chat_message.event_id = participant.event_id
        and sequence_number > participant.last_read_sequence_number
        and author_id <> participant.id
        and deleted_in_event_version is null
        and author_id <> all(array(
          select participant_id from blocked_participant where blocker_user_id = ${blockerUserId}))
      limit ${sql.lit(MAX_UNREAD_MESSAGE_COUNT)}
    ) as unread_message
  )`;
}
