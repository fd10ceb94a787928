import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  ignoreConnectionError,
  SERVER_KEEPALIVE_SQL,
  type ConnectionPool,
} from '../../database/driver/connection-pool';
import { CHANGE_CHANNEL, type Change } from './change';
import { PeerMonitor } from './peer-monitor';

const PROBE_INTERVAL_MS = 1000;
// Counting intervals instead of elapsed time keeps a blocked event loop from looking like an outage.
const PROBE_TIMEOUT_INTERVAL_COUNT = 3;

export interface ChangeListenerOptions {
  databaseUrl: string;
  /** Its circuit is open while PostgreSQL does not respond to the probes. */
  pool: ConnectionPool;
  logger: FastifyBaseLogger;
  onChange(change: Change): void;
  /** The connection was down, or another process died before it could publish. */
  onChangesMissed(): void;
}

/** Holds this process's LISTEN connection, and replaces it when it fails or goes silent. */
export class ChangeListener {
  private connection: { client: pg.Client; peerMonitor: PeerMonitor } | null = null;
  private probeTimer: NodeJS.Timeout | undefined;
  /** `null` while no probe is running. */
  private elapsedIntervalCount: number | null = null;

  constructor(private readonly options: ChangeListenerOptions) {}

  async start(): Promise<void> {
    this.probeTimer = setInterval(() => this.handleInterval(), PROBE_INTERVAL_MS);
    await this.runProbe();
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    clearInterval(this.probeTimer);
    await connection?.peerMonitor.announceStop().catch(ignoreConnectionError);
    connection?.client.connection.stream.destroy();
  }

  private handleInterval(): void {
    if (this.elapsedIntervalCount === null) {
      void this.runProbe();
    } else if (++this.elapsedIntervalCount === PROBE_TIMEOUT_INTERVAL_COUNT) {
      this.options.pool.openCircuit();
      this.connection?.client.connection.stream.destroy(new Error('PostgreSQL does not respond'));
    }
  }

  private async runProbe(): Promise<void> {
    const { logger, pool } = this.options;
    this.elapsedIntervalCount = 0;
    try {
      if (this.connection) await this.checkPeers(this.connection.peerMonitor);
      else await this.openConnection();
      pool.closeCircuit();
    } catch (error) {
      if (this.connection) logger.warn({ err: error }, 'LISTEN connection lost; reconnecting');
      this.connection?.client.connection.stream.destroy();
      this.connection = null;
    }
    this.elapsedIntervalCount = null;
  }

  private async checkPeers(peerMonitor: PeerMonitor): Promise<void> {
    const lostPeerCount = await peerMonitor.removeLostPeers();
    if (lostPeerCount === 0) return;
    this.options.logger.warn({ lostPeerCount }, 'another server process disappeared');
    this.options.onChangesMissed();
  }

  private async openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    const peerMonitor = new PeerMonitor(client);
    this.connection = { client, peerMonitor };
    // The next probe fails and replaces the connection.
    client.on('error', ignoreConnectionError);
    client.on('notification', ({ channel, payload = '[]' }) => {
      if (channel !== CHANGE_CHANNEL) return;
      const changes: Change[] = JSON.parse(payload);
      for (const change of changes) this.options.onChange(change);
    });
    await client.connect();
    await client.query(
      `${SERVER_KEEPALIVE_SQL}; set application_name = ${CHANGE_CHANNEL}; listen ${CHANGE_CHANNEL}`,
    );
    await peerMonitor.announceStart();
    this.options.onChangesMissed();
  }
}
