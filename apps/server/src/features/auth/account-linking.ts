import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { lockEventsWithoutVersioning } from '../../infrastructure/lock-events';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

// An invitation that races with its number's first sign-in must still link. Invitations share
// this lock and profile creation takes it alone: either the invitation sees the profile, or it
// has committed before `linkInvitations` looks for it.
const PROFILE_CREATION_LOCK = sql`hashtext('profile-creation')`;

/** Call it in the transaction that inserts the participants. */
export async function findUserIdsByPhone(
  transaction: Transaction,
  phones: string[],
): Promise<Map<string, string>> {
  await sql`select pg_advisory_xact_lock_shared(${PROFILE_CREATION_LOCK})`.execute(transaction);
  const profiles = await transaction
    .selectFrom('profile')
    .select(['id', 'phone'])
    .where('phone', '=', sql<string>`any(${phones})`)
    .forKeyShare()
    .execute();
  return new Map(profiles.map(({ id, phone }) => [phone, id]));
}

export async function findOrCreateProfile(context: ServerContext, phone: string) {
  const profile = await context.database
    .selectFrom('profile')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (profile) return profile;
  return runTransaction(context, async ({ transaction, now }) => {
    await sql`select pg_advisory_xact_lock(${PROFILE_CREATION_LOCK})`.execute(transaction);
    return transaction
      .insertInto('profile')
      .values({ phone, createdAt: now })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function linkInvitations(
  scope: TransactionScope,
  userId: string,
  phone: string,
): Promise<void> {
  const isUnlinkedInvitation = sql<boolean>`phone = ${phone} and user_id is null`;
  const invitations = await scope.transaction
    .selectFrom('participant')
    .select('eventId')
    .where(isUnlinkedInvitation)
    .execute();
  if (invitations.length === 0) return;
  // Other participants must not learn that the number has an account.
  await lockEventsWithoutVersioning(
    scope,
    invitations.map(({ eventId }) => eventId),
  );
  await scope.transaction
    .updateTable('participant')
    .set({ userId })
    .where(isUnlinkedInvitation)
    .execute();
}
