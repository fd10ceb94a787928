import type { PushAdapter } from '../../device/push/push-adapter';
import type { SyncClient } from '../../sync/sync-client';

const REGISTRATION_STORAGE_NAME = 'push-registration';

/** Makes the server's record of this device follow its push permission. */
export async function updatePushRegistration(
  push: PushAdapter,
  syncClient: SyncClient,
): Promise<void> {
  const { apiClient, storage } = syncClient;
  try {
    if ((await push.getPermission()) === 'granted') {
      const pushDevice = await push.getPushDevice();
      if (syncClient.isStopped) return;
      await storage.setItem(REGISTRATION_STORAGE_NAME, 'true');
      await apiClient.callApi('registerPushDevice', { body: pushDevice });
    } else if (await storage.getItem(REGISTRATION_STORAGE_NAME)) {
      await apiClient.callApi('unregisterPushDevice', {});
      await storage.removeItem(REGISTRATION_STORAGE_NAME);
    }
  } catch {
    // The app works without push. `PushObserver` tries again on foreground and on reconnect.
  }
}
