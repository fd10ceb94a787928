import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import type { TransactionScope } from '../../infrastructure/run-transaction';
import { buildMessageErasure } from '../chat/delete-message';

// The callers of both functions hold the locks of the participants' events.

/** Turns participants into tombstones, which remain only as authors of messages, photos and items. */
export async function eraseParticipants(
  scope: TransactionScope,
  participantIds: string[],
): Promise<void> {
  await sql`
    with released_claim as (
      delete from item_claim where participant_id = any(${participantIds}::uuid[])
    ), deleted_notification as (
      delete from notification where participant_id = any(${participantIds}::uuid[])
    )
    update participant set
      removed_at = coalesce(removed_at, ${scope.now}), role = 'guest',
      user_id = null, has_account_acted = false, sms_link_token = null, shared_link_token = null,
      phone = null, contact_name = null, display_name = null, avatar_id = null,
      adult_count = default, child_count = default,
      dietary_need_counts = default, dietary_note = default
    where id = any(${participantIds}::uuid[])
  `.execute(scope.transaction);
  for (const participantId of participantIds) {
    scope.publishAfterCommit({ type: 'credentialsRevoked', participantId });
  }
}

export async function deleteParticipantContent(
  transaction: Transaction,
  participantIds: string[],
): Promise<void> {
  const anyParticipantId = sql<string>`any(${participantIds}::uuid[])`;
  await buildMessageErasure(transaction).where('authorId', '=', anyParticipantId).execute();
  await transaction.deleteFrom('photo').where('uploaderId', '=', anyParticipantId).execute();
}
