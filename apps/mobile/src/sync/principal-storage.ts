import { getPrincipalKey, type PrincipalIdentity } from '@potluck/domain/principal';
import type { StorageAdapter } from '../device/storage/storage-adapter';

export const OUTBOX_NAME_PREFIX = 'outbox/';
export const DRAFT_NAME_PREFIX = 'drafts/';

/** Includes the links that the device has forgotten and whose writes it still holds. */
export async function listStoredLinkParticipantIds(storage: StorageAdapter): Promise<Set<string>> {
  const keys = await storage.listKeys();
  return new Set(keys.flatMap((key) => /^link:([^/]+)\//.exec(key)?.[1] ?? []));
}

/** The keys of one principal. Nobody else who uses the device reads or replays them. */
export class PrincipalStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: StorageAdapter,
    principal: PrincipalIdentity | null,
  ) {
    this.keyPrefix = `${principal ? getPrincipalKey(principal) : 'anonymous'}/`;
  }

  getItem(name: string): Promise<string | null> {
    return this.storage.getItem(this.keyPrefix + name);
  }

  async setItem(name: string, value: string): Promise<void> {
    if (!this.isClosed) await this.storage.setItem(this.keyPrefix + name, value);
  }

  async updateItem(
    name: string,
    computeValue: (storedValue: string | null) => string,
  ): Promise<void> {
    if (!this.isClosed) await this.storage.updateItem(this.keyPrefix + name, computeValue);
  }

  removeItem(name: string): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + name);
  }

  subscribeToExternalChanges(name: string, listener: () => void): () => void {
    return this.storage.subscribeToExternalChanges((key) => {
      if (key === this.keyPrefix + name) listener();
    });
  }

  /** Ignores later writes, so that a throttled save cannot restore data after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async listItemNames(namePrefix = ''): Promise<string[]> {
    return (await this.storage.listKeys())
      .filter((key) => key.startsWith(this.keyPrefix + namePrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async removeAllItems(): Promise<void> {
    await Promise.all((await this.listItemNames()).map((name) => this.removeItem(name)));
  }
}
