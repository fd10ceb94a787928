import type { Profile, UpdateProfileInput } from '@potluck/contract/profile';
import {
  lockEvents,
  runTransaction,
  type TransactionScope,
} from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { getProfile } from './get-profile';

type ProfileChanges = UpdateProfileInput & { avatarId?: string | null };

export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return runTransaction(context, (scope) => applyProfileChanges(scope, userId, changes));
}

/** Locks the user's events, so call it before the transaction takes any other lock. */
export async function applyProfileChanges(
  scope: TransactionScope,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  const { displayName, avatarId } = changes;
  if (displayName !== undefined || avatarId !== undefined) {
    await copyToParticipants(scope, userId, { displayName, avatarId });
  }
  if (Object.keys(changes).length > 0) {
    await scope.transaction.updateTable('profile').set(changes).where('id', '=', userId).execute();
  }
  return getProfile(scope.transaction, userId);
}

async function copyToParticipants(
  scope: TransactionScope,
  userId: string,
  fields: Pick<ProfileChanges, 'displayName' | 'avatarId'>,
): Promise<void> {
  const participants = await scope.transaction
    .selectFrom('participant')
    .select('eventId')
    .where('userId', '=', userId)
    .execute();
  // Events that the account has not acted in are locked too: a simultaneous first action there
  // would copy the previous values.
  await lockEvents(
    scope,
    participants.map(({ eventId }) => eventId),
    ['participants', 'messages', 'photos'],
  );
  await scope.transaction
    .updateTable('participant')
    .set(fields)
    .where('userId', '=', userId)
    .where('hasAccountActed', '=', true)
    .execute();
}
