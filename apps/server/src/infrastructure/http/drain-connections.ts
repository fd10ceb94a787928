import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Bounds `app.close`. Node closes only the connections that are idle at that moment, so one that
 * finishes its request later would stay open for the whole keep-alive timeout.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('preClose', async () => {
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    for (const timer of [idleTimer.unref(), drainTimer.unref()]) {
      server.once('close', () => clearTimeout(timer));
    }
  });
}
