import type { Profile, UpdateProfileInput } from '@potluck/contract/profile';
import type { Database } from '../../database/database';
import { lockEvents } from '../../infrastructure/lock-events';
import type { ServerContext } from '../../infrastructure/server-context';
import { getProfile } from './get-profile';
import { runAccountTransaction, type AccountScope } from './run-account-transaction';

type ProfileChanges = UpdateProfileInput & { avatarId?: string | null };

async function storeProfileChanges(
  database: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  if (Object.keys(changes).length > 0) {
    await database.updateTable('profile').set(changes).where('id', '=', userId).execute();
  }
  return getProfile(database, userId);
}

export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return changes.displayName === undefined && changes.avatarId === undefined
    ? storeProfileChanges(context.database, userId, changes)
    : runAccountTransaction(context, userId, (scope) => applyVisibleChanges(scope, changes));
}

/** `changes` has a name or an avatar. It is published only to events in which the account has acted. */
export async function applyVisibleChanges(
  scope: AccountScope,
  changes: ProfileChanges,
): Promise<Profile> {
  const { transaction, profile } = scope;
  const participants = await transaction
    .updateTable('participant')
    .set({ displayName: changes.displayName, avatarId: changes.avatarId })
    .where('userId', '=', profile.id)
    .where('hasAccountActed', '=', true)
    .returning('eventId')
    .execute();
  const changedEventIds = participants.map(({ eventId }) => eventId);
  await lockEvents(scope, changedEventIds, ['participants', 'messages', 'photos']);
  return storeProfileChanges(transaction, profile.id, changes);
}
