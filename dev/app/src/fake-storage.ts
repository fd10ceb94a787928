import type { StorageAdapter } from '@potluck/mobile/src/device/storage/storage-adapter';

type ChangeListener = (key: string) => void;

export class FakeStorage implements StorageAdapter {
  constructor(
    readonly values = new Map<string, string>(),
    private readonly listenerOwners = new Map<ChangeListener, FakeStorage>(),
  ) {}

  /** Returns the same storage as another browser tab, or a restarted app, sees it. */
  createSharedInstance(): FakeStorage {
    return new FakeStorage(this.values, this.listenerOwners);
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
    this.publishChange(key);
  }

  async updateItem(key: string, computeValue: (storedValue: string | null) => string) {
    await this.setItem(key, computeValue(this.values.get(key) ?? null));
  }

  async removeItem(key: string) {
    this.values.delete(key);
    this.publishChange(key);
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  subscribeToExternalChanges(listener: ChangeListener) {
    this.listenerOwners.set(listener, this);
    return () => void this.listenerOwners.delete(listener);
  }

  private publishChange(key: string): void {
    for (const [listener, owner] of [...this.listenerOwners]) {
      if (owner !== this) listener(key);
    }
  }
}
