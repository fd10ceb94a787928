import { sql } from 'kysely';
import type { Transaction } from '../../database/database';

// A visitor of a group link has no principal yet, so the idempotency key alone identifies them.
const PRINCIPAL_KEY = 'groupLink';

/** Returns the personal link token that an earlier join with `idempotencyKey` received. */
export async function findIssuedToken(
  transaction: Transaction,
  eventId: string,
  idempotencyKey: string,
): Promise<string | undefined> {
  const record = await transaction
    .selectFrom('idempotencyRecord')
    .select(sql<string>`response ->> 'token'`.as('token'))
    .where((builder) => builder.and({ eventId, principalKey: PRINCIPAL_KEY, idempotencyKey }))
    .executeTakeFirst();
  return record?.token;
}

export async function storeIssuedToken(
  transaction: Transaction,
  eventId: string,
  idempotencyKey: string,
  token: string,
): Promise<void> {
  await transaction
    .insertInto('idempotencyRecord')
    .values({ eventId, principalKey: PRINCIPAL_KEY, idempotencyKey, response: { token } })
    .execute();
}
