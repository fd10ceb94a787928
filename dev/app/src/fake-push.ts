import { generateId } from '@potluck/mobile/src/device/generate-id';
import type { PushAdapter, PushPermission } from '@potluck/mobile/src/device/push/push-adapter';
import type { StorageAdapter } from '@potluck/mobile/src/device/storage/storage-adapter';

const TOKEN_KEY = 'fake-push-token';

/** Grants the permission on request. As on a phone, the token outlives restarts and accounts. */
export class FakePush implements PushAdapter {
  constructor(private readonly storage: StorageAdapter) {}

  async getPermission(): Promise<PushPermission> {
    return (await this.storage.getItem(TOKEN_KEY)) ? 'granted' : 'undetermined';
  }

  async requestPermission(): Promise<PushPermission> {
    await this.storage.updateItem(
      TOKEN_KEY,
      (token) => token ?? `ExponentPushToken[${generateId()}]`,
    );
    return 'granted';
  }

  async getPushDevice() {
    const token = await this.storage.getItem(TOKEN_KEY);
    if (!token) throw new Error('getPushDevice requires the permission granted');
    return { token, platform: 'ios' as const };
  }

  subscribeToOpenedPushes(): () => void {
    return () => {};
  }

  async dismissPushes(): Promise<void> {}
}
