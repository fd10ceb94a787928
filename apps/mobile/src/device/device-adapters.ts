import { createContext, useContext } from 'react';
import type { ConnectivityAdapter } from './connectivity/connectivity-adapter';
import type { ContactsAdapter } from './contacts/contacts-adapter';
import type { ImageAdapter } from './images/image-adapter';
import type { NetworkAdapter } from './network/network-adapter';
import type { PushAdapter } from './push/push-adapter';
import type { StorageAdapter } from './storage/storage-adapter';
import type { TokenStorageAdapter } from './token-storage/token-storage-adapter';

/** Everything that an entry point passes to `AppRoot`. */
export interface DeviceAdapters {
  connectivity: ConnectivityAdapter;
  contacts: ContactsAdapter;
  images: ImageAdapter;
  network: NetworkAdapter;
  push: PushAdapter;
  storage: StorageAdapter;
  tokenStorage: TokenStorageAdapter;
}

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const deviceAdapters = useContext(DeviceAdaptersContext);
  if (!deviceAdapters) throw new Error('useDeviceAdapters requires DeviceAdaptersContext');
  return deviceAdapters;
}
