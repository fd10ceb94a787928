import type { Profile, UpdateProfileInput } from '@potluck/contract/profile';
import {
  lockEvents,
  runTransaction,
  type TransactionScope,
} from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { getProfile } from './get-profile';

export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: UpdateProfileInput,
): Promise<Profile> {
  return runTransaction(context, async (scope) => {
    if (changes.displayName) await renameParticipants(scope, userId, changes.displayName);
    if (Object.keys(changes).length > 0) {
      await scope.transaction
        .updateTable('profile')
        .set(changes)
        .where('id', '=', userId)
        .execute();
    }
    return getProfile(scope.transaction, userId);
  });
}

async function renameParticipants(
  scope: TransactionScope,
  userId: string,
  displayName: string,
): Promise<void> {
  const participants = await scope.transaction
    .selectFrom('participant')
    .select('eventId')
    .where('userId', '=', userId)
    .execute();
  // Events that the account has not acted in are locked too: a simultaneous first action there
  // would copy the previous name.
  await lockEvents(
    scope,
    participants.map(({ eventId }) => eventId),
    ['participants', 'messages', 'photos'],
  );
  await scope.transaction
    .updateTable('participant')
    .set({ displayName })
    .where('userId', '=', userId)
    .where('hasAccountActed', '=', true)
    .execute();
}
