import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import { CHANGE_CHANNEL, type Change } from './change-publisher';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

export interface ChangeListenerOptions {
  databaseUrl: string;
  logger: FastifyBaseLogger;
  onChange(change: Change): void;
  /** Changes published while the connection was down are lost. */
  onReconnected(): void;
}

/** Holds this process's LISTEN connection, and replaces it when it fails or goes silent. */
export class ChangeListener {
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly options: ChangeListenerOptions) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      application_name: CHANGE_CHANNEL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.replaceClient(client, error));
    client.on('notification', ({ payload = '[]' }) => {
      const changes: Change[] = JSON.parse(payload);
      for (const change of changes) this.options.onChange(change);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      this.options.onReconnected();
      this.scheduleProbe(client);
    } catch (error) {
      this.replaceClient(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private scheduleProbe(client: pg.Client): void {
    if (this.client !== client) return;
    this.timer = setTimeout(() => {
      client.query('select 1').then(
        () => this.scheduleProbe(client),
        (error: unknown) => this.replaceClient(client, error),
      );
    }, PROBE_INTERVAL_MS);
  }

  private replaceClient(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.options.logger.warn({ err: error }, 'LISTEN connection lost; reconnecting');
    void this.close();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
