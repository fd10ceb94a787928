import type pg from 'pg';

const PRESENCE_CHANNEL = 'potluck_presence';

/**
 * Tracks the server processes by the backend ids of their LISTEN connections. One that disappears
 * without announcing it may have been killed between a commit and its NOTIFY.
 */
export class PeerMonitor {
  private readonly backendIds = new Set<number>();

  constructor(private readonly client: pg.Client) {
    client.on('notification', ({ channel, payload, processId }) => {
      if (channel !== PRESENCE_CHANNEL) return;
      if (payload === 'started') this.backendIds.add(processId);
      else this.backendIds.delete(processId);
    });
  }

  async announceStart(): Promise<void> {
    await this.client.query(`listen ${PRESENCE_CHANNEL}; notify ${PRESENCE_CHANNEL}, 'started'`);
    for (const backendId of await this.listBackendIds()) this.backendIds.add(backendId);
  }

  async announceStop(): Promise<void> {
    await this.client.query(`notify ${PRESENCE_CHANNEL}, 'stopped'`);
  }

  /** Returns the number of processes that disappeared unannounced since the previous call. */
  async removeLostPeers(): Promise<number> {
    // A process that starts during the query can be missing from its result.
    const missingIds = new Set(this.backendIds);
    for (const backendId of await this.listBackendIds()) missingIds.delete(backendId);
    return [...missingIds].filter((backendId) => this.backendIds.delete(backendId)).length;
  }

  private async listBackendIds(): Promise<number[]> {
    const { rows } = await this.client.query<{ pid: number }>({
      name: 'list_backend_ids',
      text: `
        select pid from pg_stat_activity
        where datname = current_database() and application_name = current_setting('application_name')`,
    });
    return rows.map(({ pid }) => pid);
  }
}
