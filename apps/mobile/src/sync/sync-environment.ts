import type { NetworkAdapter } from '../device/network/network-adapter';
import type { StorageAdapter } from '../device/storage/storage-adapter';
import type { TokenStorageAdapter } from '../device/token-storage/token-storage-adapter';
import type { ConnectionMonitor } from './connection/connection-monitor';
import type { SyncTiming } from './sync-timing';

/** What the clients of all principals share within one running app. */
export interface SyncEnvironment {
  network: NetworkAdapter;
  storage: StorageAdapter;
  tokenStorage: TokenStorageAdapter;
  connectionMonitor: ConnectionMonitor;
  timing: SyncTiming;
  generateId(): string;
}
