import type { DeleteProfileInput } from '@potluck/contract/profile';
import { deleteAccountIdempotencyRecords } from '../../infrastructure/event-command/idempotency-records';
import { lockEvents } from '../../infrastructure/lock-events';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteLockedEvents } from '../events/delete-event';
import { anonymizeModerationRecords } from '../moderation/anonymize-moderation-records';
import { deleteParticipantContent, eraseParticipants } from './erase-participants';
import { runAccountTransaction, type AccountScope } from './run-account-transaction';

/** Deletes the account and its hosted events, and leaves tombstones in the other events. */
export function deleteProfile(
  context: ServerContext,
  userId: string,
  input: DeleteProfileInput,
): Promise<void> {
  return runAccountTransaction(context, userId, (scope) => deleteLockedAccount(scope, input));
}

async function deleteLockedAccount(
  scope: AccountScope,
  { shouldDeleteContent }: DeleteProfileInput,
): Promise<void> {
  const { transaction, profile, participants } = scope;
  const userId = profile.id;
  const participantIds = participants.map(({ id }) => id);
  const eventIds = participants.map(({ eventId }) => eventId);
  const events = await lockEvents(scope, eventIds, ['participants', 'items', 'messages', 'photos']);
  await deleteLockedEvents(
    scope,
    events.filter(({ hostId }) => hostId === userId),
  );
  if (shouldDeleteContent) await deleteParticipantContent(transaction, participantIds);
  await anonymizeModerationRecords(transaction, userId, participantIds);
  await eraseParticipants(scope, participantIds);
  await deleteAccountIdempotencyRecords(transaction, userId, participants);
  await transaction
    .deleteFrom('notification')
    .where('phone', '=', profile.phone)
    .where('outcome', 'is', null)
    .execute();
  // Sessions, push devices, blocks and the avatar's files go with the profile.
  await transaction.deleteFrom('profile').where('id', '=', userId).execute();
  scope.publishAfterCommit({ type: 'credentialsRevoked', userId });
}
