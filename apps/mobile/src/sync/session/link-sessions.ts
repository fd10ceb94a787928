import type { LinkPrincipal } from '@potluck/domain/principal';
import { ObservableValue } from '../observable-value';
import { SyncClient } from '../sync-client';
import type { SyncEnvironment } from '../sync-environment';

const STORAGE_KEY_PREFIX = 'link-participant-id/';

function getTokenName(eventId: string): string {
  return `link.${eventId}`;
}

function getStorageKey(eventId: string): string {
  return STORAGE_KEY_PREFIX + eventId;
}

/** The personal links that this device has opened: at most one per event. */
export class LinkSessions {
  /** Advances when a link is removed, after which its event needs a principal again. */
  readonly removalCount = new ObservableValue(0);
  /** The events whose link the server has refused since the app started. */
  readonly revokedEventIds = new Set<string>();
  private readonly clientsByEventId = new Map<string, Promise<SyncClient>>();

  constructor(private readonly environment: SyncEnvironment) {}

  stop(): void {
    for (const client of this.clientsByEventId.values()) {
      void client.then((syncClient) => syncClient.stop());
    }
    this.clientsByEventId.clear();
  }

  /** `null` in a browser, where the link is a cookie. */
  getLinkToken(eventId: string): Promise<string | null> {
    return this.environment.tokenStorage.loadToken(getTokenName(eventId));
  }

  async listLinkTokens(): Promise<string[]> {
    const eventIds = (await this.environment.storage.listKeys())
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => key.slice(STORAGE_KEY_PREFIX.length));
    const tokens = await Promise.all(eventIds.map((eventId) => this.getLinkToken(eventId)));
    return tokens.filter((token) => token !== null);
  }

  getParticipantId(eventId: string): Promise<string | null> {
    return this.environment.storage.getItem(getStorageKey(eventId));
  }

  /** Returns the running client of the event's stored link. It needs no network. */
  async findClient(eventId: string): Promise<SyncClient | null> {
    const participantId = await this.getParticipantId(eventId);
    if (!participantId) return null;
    const client =
      this.clientsByEventId.get(eventId) ??
      this.startClient({ type: 'link', eventId, participantId });
    this.clientsByEventId.set(eventId, client);
    return client;
  }

  async saveLink({ eventId, participantId }: LinkPrincipal, token?: string): Promise<void> {
    const { storage, tokenStorage } = this.environment;
    if (token) await tokenStorage.saveToken(getTokenName(eventId), token);
    await storage.setItem(getStorageKey(eventId), participantId);
    await this.removeClient(eventId, async (syncClient) => syncClient.stop());
  }

  /** Unsent writes stay, since the participant may receive a new link or sign in. */
  async forgetLink(eventId: string): Promise<void> {
    const { storage, tokenStorage } = this.environment;
    await storage.removeItem(getStorageKey(eventId));
    await tokenStorage.deleteToken(getTokenName(eventId));
    await this.removeClient(eventId, (syncClient) => syncClient.stopAndEraseCache());
  }

  private async removeClient(
    eventId: string,
    stopClient: (syncClient: SyncClient) => Promise<void>,
  ) {
    const client = this.clientsByEventId.get(eventId);
    if (!client) return;
    this.clientsByEventId.delete(eventId);
    await stopClient(await client);
    this.removalCount.setValue(this.removalCount.getValue() + 1);
  }

  private async startClient(principal: LinkPrincipal): Promise<SyncClient> {
    const token = await this.getLinkToken(principal.eventId);
    const syncClient: SyncClient = new SyncClient(this.environment, {
      principal,
      authorization: token ? `Link ${token}` : undefined,
      onUnauthenticated: () => {
        if (syncClient.isStopped) return;
        syncClient.stop();
        this.revokedEventIds.add(principal.eventId);
        void this.forgetLink(principal.eventId);
      },
    });
    await syncClient.start();
    return syncClient;
  }
}
