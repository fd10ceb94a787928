import type { ConnectivityAdapter } from '../device/connectivity/connectivity-adapter';
import type { ApiResponse } from './api-client';
import { hasErrorCode } from './api-errors';
import { ConnectionMonitor } from './connection/connection-monitor';
import { AccountSession } from './session/account-session';
import { LinkSessions } from './session/link-sessions';
import { LinkWriteTransfer } from './session/link-write-transfer';
import { SyncClient } from './sync-client';
import type { SyncEnvironment } from './sync-environment';
import { DEFAULT_SYNC_TIMING } from './sync-timing';

interface SyncDependencies extends Omit<SyncEnvironment, 'connectionMonitor' | 'timing'> {
  connectivity: ConnectivityAdapter;
}

/** The root of the sync layer: it knows which principals this device holds, and runs a client for each. */
export class SyncRuntime {
  readonly connectionMonitor: ConnectionMonitor;
  readonly account: AccountSession;
  readonly links: LinkSessions;
  readonly linkWriteTransfer: LinkWriteTransfer;
  /** For public endpoints. It stores nothing and opens no socket. */
  readonly anonymousClient: SyncClient;
  private readonly usesCookies: boolean;

  constructor({ connectivity, ...dependencies }: SyncDependencies, timing = DEFAULT_SYNC_TIMING) {
    this.connectionMonitor = new ConnectionMonitor(dependencies.network, connectivity, timing);
    const environment = { ...dependencies, connectionMonitor: this.connectionMonitor, timing };
    this.account = new AccountSession(environment);
    this.links = new LinkSessions(environment);
    this.linkWriteTransfer = new LinkWriteTransfer(environment, this.account, this.links);
    this.anonymousClient = new SyncClient(environment);
    this.usesCookies = dependencies.tokenStorage.usesCookies;
    this.connectionMonitor.resumeCount.subscribe(() => {
      const { queryClient } = this.anonymousClient.cache;
      void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
    });
  }

  start(): Promise<void> {
    this.connectionMonitor.start();
    return this.account.start();
  }

  stop(): void {
    this.connectionMonitor.stop();
    this.account.stop();
    this.links.stop();
  }

  async openPersonalLink(token: string): Promise<ApiResponse<'resolvePersonalLink'>> {
    const { apiClient } = this.account.getSyncClient() ?? this.anonymousClient;
    const response = await apiClient.callApi('resolvePersonalLink', { body: { token } });
    if (response.principal.type === 'link') await this.links.saveLink(response.principal, token);
    else await this.replaceLinkWithAccount(response.eventId);
    return response;
  }

  /** For an event that the signed-in account now takes part in. */
  async replaceLinkWithAccount(eventId: string): Promise<void> {
    await this.links.forgetLink(eventId);
    void this.linkWriteTransfer.transferWrites();
  }

  /**
   * Returns the client of the personal link that this device holds for `eventId`, or `null`.
   * A browser receives its link cookie from the invitation page, so it has to ask the server once.
   */
  async findLinkClient(eventId: string): Promise<SyncClient | null> {
    const storedClient = await this.links.findClient(eventId);
    if (storedClient) return (await this.isAccountParticipant(eventId)) ? null : storedClient;
    if (!this.usesCookies) return null;
    const response = await this.anonymousClient.apiClient
      .callApi('getEventPrincipal', { params: { eventId } })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'UNAUTHENTICATED', 'EVENT_NOT_FOUND')) throw error;
      });
    if (response?.principal.type !== 'link') return null;
    await this.links.saveLink(response.principal);
    return this.links.findClient(eventId);
  }

  /** An account that takes part in the event has precedence over a link. */
  private async isAccountParticipant(eventId: string): Promise<boolean> {
    const response = await this.account
      .getSyncClient()
      ?.apiClient.callApi('getEventPrincipal', { params: { eventId } })
      .catch(() => null);
    return Boolean(response);
  }
}
