import { generateId } from '@potluck/mobile/src/device/generate-id';
import type { PushAdapter, PushPermission } from '@potluck/mobile/src/device/push/push-adapter';
import type { StorageAdapter } from '@potluck/mobile/src/device/storage/storage-adapter';

const TOKEN_KEY = 'fake-push-token';

/** Grants the permission on request. As on a phone, the token outlives restarts and accounts. */
export class FakePush implements PushAdapter {
  private onOpen: ((data: unknown) => void) | undefined;
  private launchData: unknown;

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

  subscribeToOpenedPushes(onOpen: (data: unknown) => void): () => void {
    const { launchData } = this;
    this.onOpen = onOpen;
    this.launchData = undefined;
    if (launchData) onOpen(launchData);
    return () => {
      this.onOpen = undefined;
    };
  }

  async dismissPushes(): Promise<void> {}

  /** Simulates a tap on a push. Without a subscriber, it is the push that starts the app. */
  openPush(data: unknown): void {
    if (this.onOpen) this.onOpen(data);
    else this.launchData = data;
  }
}
