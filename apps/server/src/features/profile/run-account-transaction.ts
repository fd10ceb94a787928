import type { Profile } from '@potluck/contract/profile';
import type { Transaction } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';
import { lockEventsWithoutVersioning } from '../../infrastructure/lock-events';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { getProfile, lockProfile } from './get-profile';

export interface AccountScope extends TransactionScope {
  profile: Profile;
  /** The account's rows in all events, removed ones included. */
  participants: Pick<ParticipantRow, 'id' | 'eventId'>[];
}

function listParticipants(transaction: Transaction, { id: userId, phone }: Profile) {
  return transaction
    .selectFrom('participant')
    .select(['id', 'eventId'])
    .where((builder) => builder.or({ userId, phone }))
    .execute();
}

/** Returns `null` if the account joined a further event before its profile was locked. */
async function lockAccount(scope: TransactionScope, userId: string): Promise<AccountScope | null> {
  const { transaction } = scope;
  const profile = await getProfile(transaction, userId);
  const initialParticipants = await listParticipants(transaction, profile);
  const eventIds = new Set(initialParticipants.map(({ eventId }) => eventId));
  await lockEventsWithoutVersioning(scope, [...eventIds]);

  // The row lock blocks new references to the profile, so the second list is final.
  await lockProfile(transaction, userId, 'update');
  const participants = await listParticipants(transaction, profile);
  return participants.every(({ eventId }) => eventIds.has(eventId))
    ? { ...scope, profile, participants }
    : null;
}

/**
 * Runs `runOperation` with the account's profile and all of its events locked. The operation calls
 * `lockEvents` for the events that it changes, which advances their versions.
 */
export async function runAccountTransaction<Result>(
  context: ServerContext,
  userId: string,
  runOperation: (scope: AccountScope) => Promise<Result>,
): Promise<Result> {
  const outcome = await runTransaction(context, async (scope) => {
    const accountScope = await lockAccount(scope, userId);
    return accountScope && { result: await runOperation(accountScope) };
  });
  return outcome ? outcome.result : runAccountTransaction(context, userId, runOperation);
}
