import { ApiError } from '@potluck/contract/errors';
import type { Profile } from '@potluck/contract/profile';
import type { Database } from '../../database/database';
import { serializeProfile } from './serialize-profile';

/** Throws `UNAUTHENTICATED` if the account was deleted after the request was authenticated. */
export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const row = await database
    .selectFrom('profile')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('UNAUTHENTICATED', `profile ${userId} does not exist`),
    );
  return serializeProfile(row);
}
