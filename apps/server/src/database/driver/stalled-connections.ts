import type pg from 'pg';

const CHECK_COUNT_PER_TIMEOUT = 8;

/**
 * Destroys a connection that stays checked out for about `timeoutMs`: on a silent one, PostgreSQL's
 * own timeout error never arrives. pg's `query_timeout` would cost a timer per statement.
 */
export function destroyStalledConnections(pool: pg.Pool, timeoutMs: number): void {
  const checkCounts = new Map<pg.PoolClient, number>();
  pool.on('acquire', (client) => checkCounts.set(client, 0));
  pool.on('release', (_error, client) => checkCounts.delete(client));
  const checkTimer = setInterval(() => {
    if (pool.ended) clearInterval(checkTimer);
    for (const [client, checkCount] of checkCounts) {
      if (checkCount < CHECK_COUNT_PER_TIMEOUT) checkCounts.set(client, checkCount + 1);
      else client.connection.stream.destroy();
    }
  }, timeoutMs / CHECK_COUNT_PER_TIMEOUT).unref();
}
