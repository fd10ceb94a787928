import type { DeleteProfileInput, Profile } from '@potluck/contract/profile';
import type { Transaction } from '../../database/database';
import {
  lockEvents,
  runTransaction,
  type TransactionScope,
} from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteLockedEvents } from '../events/delete-event';
import { anonymizeModerationRecords } from '../moderation/anonymize-moderation-records';
import { deleteParticipantContent, eraseParticipants } from './erase-participants';
import { getProfile } from './get-profile';

/** Deletes the account and its hosted events, and leaves tombstones in the other events. */
export async function deleteProfile(
  context: ServerContext,
  userId: string,
  input: DeleteProfileInput,
): Promise<void> {
  const profile = await getProfile(context.database, userId);
  let isDeleted = false;
  while (!isDeleted) {
    isDeleted = await runTransaction(context, (scope) => attemptDeletion(scope, profile, input));
  }
}

function listParticipants(transaction: Transaction, { id: userId, phone }: Profile) {
  return transaction
    .selectFrom('participant')
    .select(['id', 'eventId'])
    .where((builder) => builder.or({ userId, phone }))
    .execute();
}

/** Returns false, having deleted nothing, if the account joined an event that is not locked. */
async function attemptDeletion(
  scope: TransactionScope,
  profile: Profile,
  { shouldDeleteContent }: DeleteProfileInput,
): Promise<boolean> {
  const { transaction } = scope;
  const userId = profile.id;
  const eventIds = new Set(
    (await listParticipants(transaction, profile)).map((row) => row.eventId),
  );
  const events = await lockEvents(
    scope,
    [...eventIds],
    ['participants', 'items', 'messages', 'photos'],
  );

  // The row lock blocks new references to the profile, so the second list is final.
  await transaction
    .selectFrom('profile')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .execute();
  const participants = await listParticipants(transaction, profile);
  if (participants.some(({ eventId }) => !eventIds.has(eventId))) return false;

  const participantIds = participants.map(({ id }) => id);
  await deleteLockedEvents(
    scope,
    events.filter(({ hostId }) => hostId === userId),
  );
  if (shouldDeleteContent) await deleteParticipantContent(transaction, participantIds);
  await anonymizeModerationRecords(transaction, userId, participantIds);
  await eraseParticipants(scope, participantIds);
  await transaction
    .deleteFrom('notification')
    .where('phone', '=', profile.phone)
    .where('outcome', 'is', null)
    .execute();
  // Sessions, push devices, blocks and the avatar's files go with the profile.
  await transaction.deleteFrom('profile').where('id', '=', userId).execute();
  scope.publishAfterCommit({ type: 'credentialsRevoked', userId });
  return true;
}
