import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';

/**
 * Prepares for the deletion of `userId`, whose participant rows are `participantIds`. Its reports
 * stay open without a reporter. A block of the account becomes one block per shared event in which
 * it left content, so that the content stays hidden.
 */
export async function anonymizeModerationRecords(
  transaction: Transaction,
  userId: string,
  participantIds: string[],
): Promise<void> {
  await sql`
    with anonymized_report as (
      update report set reporter_id = null, reason = ''
      where reporter_id = any(${participantIds}::uuid[])
    ), anonymized_block as (
      update block set display_name = ${FORMER_MEMBER_NAME}
      where blocked_participant_id = any(${participantIds}::uuid[])
    )
    insert into block (blocker_user_id, blocked_participant_id, display_name, created_at)
    select block.blocker_user_id, blocked.id, ${FORMER_MEMBER_NAME}, block.created_at
    from block
    join participant as blocked on blocked.user_id = block.blocked_user_id
    join participant as blocker
      on blocker.event_id = blocked.event_id and blocker.user_id = block.blocker_user_id
    where block.blocked_user_id = ${userId} and (
      exists (select from chat_message where author_id = blocked.id and body <> '')
      or exists (select from photo where uploader_id = blocked.id))
    on conflict do nothing
  `.execute(transaction);
}
