import { ApiClient } from '../api-client';
import { hasErrorCode } from '../api-errors';
import type { SyncEnvironment } from '../sync-environment';

// Sign-out works offline. The session, with its cookie or push registration, then stays valid on
// the server, so the device keeps just enough to revoke it after reconnecting.

export const SESSION_TOKEN_NAME = 'session';
const DEFERRED_TOKEN_NAME = 'signed-out-session';
const DEFERRED_USER_ID_STORAGE_KEY = 'signed-out-user-id';

/** Resolves with whether the session is now invalid. */
function sendSignOut(apiClient: ApiClient): Promise<boolean> {
  return apiClient.callApi('signOut').then(
    () => true,
    (error: unknown) => hasErrorCode(error, 'UNAUTHENTICATED'),
  );
}

export async function loadAuthorization(
  { tokenStorage }: SyncEnvironment,
  tokenName = SESSION_TOKEN_NAME,
): Promise<string | undefined> {
  const token = await tokenStorage.loadToken(tokenName);
  return token ? `Bearer ${token}` : undefined;
}

export async function revokeSession(
  environment: SyncEnvironment,
  apiClient: ApiClient,
  userId: string,
): Promise<void> {
  const { connectionMonitor, storage, tokenStorage } = environment;
  if (connectionMonitor.isOnline.getValue() && (await sendSignOut(apiClient))) return;
  const token = await tokenStorage.loadToken(SESSION_TOKEN_NAME);
  if (token) await tokenStorage.saveToken(DEFERRED_TOKEN_NAME, token);
  await storage.setItem(DEFERRED_USER_ID_STORAGE_KEY, userId);
}

export async function hasDeferredRevocation({ storage }: SyncEnvironment): Promise<boolean> {
  return (await storage.getItem(DEFERRED_USER_ID_STORAGE_KEY)) !== null;
}

export async function clearDeferredRevocation({
  storage,
  tokenStorage,
}: SyncEnvironment): Promise<void> {
  await storage.removeItem(DEFERRED_USER_ID_STORAGE_KEY);
  await tokenStorage.deleteToken(DEFERRED_TOKEN_NAME);
}

export async function sendDeferredRevocation(environment: SyncEnvironment): Promise<void> {
  const userId = await environment.storage.getItem(DEFERRED_USER_ID_STORAGE_KEY);
  if (!userId) return;
  const apiClient = new ApiClient(environment, {
    principal: { type: 'session', userId },
    authorization: await loadAuthorization(environment, DEFERRED_TOKEN_NAME),
  });
  if (await sendSignOut(apiClient)) await clearDeferredRevocation(environment);
}
