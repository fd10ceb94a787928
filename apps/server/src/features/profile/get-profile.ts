import { ApiError } from '@potluck/contract/errors';
import type { Profile } from '@potluck/contract/profile';
import type { Database, Transaction } from '../../database/database';
import { serializeProfile } from './serialize-profile';

// Both functions throw `UNAUTHENTICATED` if the account was deleted after the request's authentication.

function selectProfile(database: Database, userId: string) {
  return database.selectFrom('profile').selectAll().where('id', '=', userId);
}

function createAccountDeletedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'the account was deleted');
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const query = selectProfile(database, userId);
  return serializeProfile(await query.executeTakeFirstOrThrow(createAccountDeletedError));
}

/** A transaction that adds a reference to the profile takes `share`, after its event locks. */
export function lockProfile(transaction: Transaction, userId: string, mode: 'share' | 'update') {
  const query = selectProfile(transaction, userId);
  const lockingQuery = mode === 'share' ? query.forKeyShare() : query.forUpdate();
  return lockingQuery.executeTakeFirstOrThrow(createAccountDeletedError);
}
