import pg from 'pg';

/** No connection could be obtained. */
export class DatabaseUnavailableError extends Error {}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout), the
// idle-transaction timeout, a deadlock, and socket errors.
const TRANSIENT_CODE_PATTERN =
  /^(08...|53...|57...|25P03|40P01|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH)$/;
// pg gives these errors no code.
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered|Query read timeout)/;

/** A migration has changed the result columns of a prepared statement. */
export function isStaleStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Whether a retry may succeed. If the connection failed during COMMIT, the outcome is unknown. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error instanceof DatabaseUnavailableError ||
    isStaleStatementError(error) ||
    ('code' in error && TRANSIENT_CODE_PATTERN.test(String(error.code))) ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}
