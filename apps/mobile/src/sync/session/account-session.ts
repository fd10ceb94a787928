import type { Profile } from '@potluck/contract/profile';
import { ApiClient } from '../api-client';
import { ObservableValue } from '../observable-value';
import { SyncClient } from '../sync-client';
import type { SyncEnvironment } from '../sync-environment';
import {
  clearDeferredRevocation,
  hasDeferredRevocation,
  loadAuthorization,
  revokeSession,
  sendDeferredRevocation,
  SESSION_TOKEN_NAME,
} from './session-revocation';

const USER_ID_STORAGE_KEY = 'signed-in-user-id';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; isRequestedByUser: boolean }
  | { status: 'signedIn'; userId: string; syncClient: SyncClient };

/** The signed-in account of this device, shared by all tabs of a browser. */
export class AccountSession {
  readonly state = new ObservableValue<SessionState>({ status: 'loading' });
  /** Set before the client has loaded, so that a later transition can supersede the loading. */
  private syncClient: SyncClient | null = null;
  private isEnding = false;
  private isRunning = false;
  private readonly unsubscribeCallbacks: (() => void)[] = [];

  constructor(private readonly environment: SyncEnvironment) {}

  async start(): Promise<void> {
    const { storage, connectionMonitor } = this.environment;
    this.unsubscribeCallbacks.push(
      storage.subscribeToExternalChanges((key) => {
        if (key === USER_ID_STORAGE_KEY) void this.restoreSession();
      }),
      connectionMonitor.resumeCount.subscribe(() => void sendDeferredRevocation(this.environment)),
    );
    this.isRunning = true;
    await this.restoreSession();
    void sendDeferredRevocation(this.environment);
  }

  stop(): void {
    this.isRunning = false;
    for (const unsubscribe of this.unsubscribeCallbacks.splice(0)) unsubscribe();
    this.replaceClient(null);
    this.state.setValue({ status: 'loading' });
  }

  getSyncClient(): SyncClient | null {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.syncClient : null;
  }

  async signIn({ token, profile }: { token: string; profile: Profile }): Promise<void> {
    const { tokenStorage } = this.environment;
    // The new cookie has replaced the one that a deferred revocation would have to send.
    if (tokenStorage.usesCookies) await clearDeferredRevocation(this.environment);
    await tokenStorage.saveToken(SESSION_TOKEN_NAME, token);
    await this.openNewSession(profile);
  }

  /** Erases the account's local data once `sendRevocation` succeeds. */
  async endSession(sendRevocation: (apiClient: ApiClient) => Promise<unknown>): Promise<void> {
    const { syncClient } = this;
    if (!syncClient) return;
    this.isEnding = true;
    try {
      await sendRevocation(syncClient.apiClient);
      await Promise.all([syncClient.stopAndEraseAllData(), this.forgetCredentials()]);
    } finally {
      this.isEnding = false;
    }
  }

  async signOut(): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signedIn') return;
    await this.endSession((apiClient) => revokeSession(this.environment, apiClient, state.userId));
  }

  private async restoreSession(): Promise<void> {
    const { storage, tokenStorage } = this.environment;
    const authorization = await loadAuthorization(this.environment);
    if (!authorization && !tokenStorage.usesCookies) return this.setSignedOut();
    const userId = await storage.getItem(USER_ID_STORAGE_KEY);
    const state = this.state.getValue();
    if (state.status === 'signedIn' && state.userId === userId) return;
    // Another tab ended the session, and this one may have saved its cache since.
    await this.syncClient?.stopAndEraseCache();
    if (userId) return this.openSession(userId);
    if (state.status !== 'loading' || (await hasDeferredRevocation(this.environment))) {
      return this.setSignedOut();
    }

    // A browser may evict its storage and keep the cookie.
    const apiClient = new ApiClient(this.environment, { authorization });
    const response = await apiClient.callApi('getProfile').catch(() => null);
    if (this.syncClient) return;
    return response ? this.openNewSession(response.profile) : this.setSignedOut();
  }

  private async openNewSession(profile: Profile): Promise<void> {
    await this.environment.storage.setItem(USER_ID_STORAGE_KEY, profile.id);
    await this.openSession(profile.id, profile);
  }

  private async openSession(userId: string, profile?: Profile): Promise<void> {
    const syncClient: SyncClient = new SyncClient(this.environment, {
      principal: { type: 'session', userId },
      authorization: await loadAuthorization(this.environment),
      onUnauthenticated: ({ access }) => {
        if (syncClient !== this.syncClient) return;
        if (access === 'session') return void this.expireSession(syncClient);
        // An event's link cookie can also cause a 401, so an account endpoint decides.
        syncClient.apiClient.callApi('getProfile').catch(() => {});
      },
    });
    if (!this.isRunning) return;
    this.replaceClient(syncClient);
    await syncClient.start();
    if (syncClient !== this.syncClient) return;
    if (profile) syncClient.cache.setProfile({ profile });
    this.state.setValue({ status: 'signedIn', userId, syncClient });
  }

  private async expireSession(syncClient: SyncClient): Promise<void> {
    await syncClient.stopAndEraseCache();
    // Another tab may have signed in to a different account meanwhile.
    if (syncClient === this.syncClient) await this.forgetCredentials();
  }

  private async forgetCredentials(): Promise<void> {
    this.setSignedOut();
    await this.environment.tokenStorage.deleteToken(SESSION_TOKEN_NAME);
    await this.environment.storage.removeItem(USER_ID_STORAGE_KEY);
  }

  private setSignedOut(): void {
    this.replaceClient(null);
    this.state.setValue({ status: 'signedOut', isRequestedByUser: this.isEnding });
  }

  private replaceClient(syncClient: SyncClient | null): void {
    this.syncClient?.stop();
    this.syncClient = syncClient;
  }
}
