import { Socket } from 'node:net';
import pg from 'pg';
import { DatabaseUnavailableError } from '../database-errors';
import { destroyStalledConnections } from './stalled-connections';

export const CONNECTION_TIMEOUT_MS = 5000;
export const MAX_WAITER_COUNT_PER_CONNECTION = 200;

/** Makes PostgreSQL end the session of a machine that vanished after 25 seconds, not two hours. */
export const SERVER_KEEPALIVE_SQL =
  'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3; set tcp_user_timeout = 25000';

/** Sends the statements of one tick in one system call, which costs more than a simple statement. */
class CoalescingSocket extends Socket {
  private isFlushScheduled = false;

  override write(chunk: Uint8Array | string, ...options: unknown[]): boolean {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      this.cork();
      process.nextTick(() => {
        this.isFlushScheduled = false;
        this.uncork();
      });
    }
    return super.write(chunk, ...(options as []));
  }
}

// A lost connection rejects its running query and leaves the pool. Without a listener, the
// accompanying `error` event would end the process.
export function ignoreConnectionError(): void {}

/**
 * Every statement is a short index lookup; the planner's defaults assume rotating disks and
 * analytics. An abandoned transaction ends before the statements that wait for its locks time out.
 */
function buildSessionSettingsSql(statementTimeoutMs: number): string {
  return `
    set random_page_cost = 1.1; set jit = off; ${SERVER_KEEPALIVE_SQL};
    set statement_timeout = ${statementTimeoutMs};
    set idle_in_transaction_session_timeout = ${Math.ceil(statementTimeoutMs / 2)}`;
}

/** The connections are pipelined: a statement is sent without waiting for the previous result. */
export class ConnectionPool extends pg.Pool {
  private readonly sockets = new Set<Socket>();
  private readonly maxWaiterCount: number;
  private isCircuitOpen = false;

  /** A `statementTimeoutMs` of 0 disables the timeouts. */
  constructor(databaseUrl: string, poolSize: number, statementTimeoutMs: number) {
    super({
      connectionString: databaseUrl,
      max: poolSize,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idleTimeoutMillis: 300_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      pipeline: true,
      stream: () => this.createSocket(),
    });
    this.maxWaiterCount = poolSize * MAX_WAITER_COUNT_PER_CONNECTION;
    if (statementTimeoutMs > 0) destroyStalledConnections(this, statementTimeoutMs * 2);
    this.on('error', ignoreConnectionError);
    this.on('connect', (client) => {
      client.on('error', ignoreConnectionError);
      client.query(buildSessionSettingsSql(statementTimeoutMs)).catch(ignoreConnectionError);
    });
  }

  acquireClient(): Promise<pg.PoolClient> {
    if (this.isCircuitOpen) {
      return Promise.reject(new DatabaseUnavailableError('PostgreSQL does not respond'));
    }
    if (this.waitingCount >= this.maxWaiterCount) {
      return Promise.reject(
        new DatabaseUnavailableError(`${this.waitingCount} callers wait for a connection`),
      );
    }
    return this.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new DatabaseUnavailableError(
        `cannot connect to PostgreSQL: ${cause.message || cause.code}`,
        { cause },
      );
    });
  }

  /** Circuit breaker: fails the running statements, and every later one until `closeCircuit`. */
  openCircuit(): void {
    this.isCircuitOpen = true;
    for (const socket of this.sockets) socket.destroy();
  }

  closeCircuit(): void {
    this.isCircuitOpen = false;
  }

  private createSocket(): Socket {
    const socket = new CoalescingSocket();
    this.sockets.add(socket);
    return socket.once('close', () => this.sockets.delete(socket));
  }
}
