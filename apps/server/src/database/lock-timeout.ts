import { sql } from 'kysely';
import type { Transaction } from './database';

/**
 * For background work that locks rows of events whose own locks it does not hold. The timeout is
 * below PostgreSQL's default `deadlock_timeout`, so a lock cycle aborts this work, not a request.
 */
export async function setBackgroundLockTimeout(transaction: Transaction): Promise<void> {
  await sql`set local lock_timeout = '500ms'`.execute(transaction);
}
