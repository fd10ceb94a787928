import type { Profile } from '@potluck/contract/profile';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockProfile } from '../profile/get-profile';
import { serializeProfile } from '../profile/serialize-profile';
import { findOrCreateProfile, linkInvitations } from './account-linking';

export interface NewSession {
  token: string;
  profile: Profile;
}

/** The caller has verified that the user controls `phone`. */
export async function createSession(context: ServerContext, phone: string): Promise<NewSession> {
  const profile = await findOrCreateProfile(context, phone);
  const session = await runTransaction(context, async (scope) => {
    await linkInvitations(scope, profile.id, phone);
    await lockProfile(scope.transaction, profile.id, 'share');
    return scope.transaction
      .insertInto('session')
      .values({ userId: profile.id, createdAt: scope.now, lastUsedAt: scope.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return {
    token: context.sessionTokenCodec.signToken({ userId: profile.id, sessionId: session.id }),
    profile: serializeProfile(profile),
  };
}

/** A session's push devices go with it, by cascade. */
export async function revokeSessions(
  { database, changePublisher }: ServerContext,
  { userId, sessionId }: AuthenticatedSession,
  scope: 'current' | 'all',
): Promise<void> {
  await database
    .deleteFrom('session')
    .where('userId', '=', userId)
    .$if(scope === 'current', (query) => query.where('id', '=', sessionId))
    .execute();
  changePublisher.publishChange({ type: 'credentialsRevoked', userId });
}
