import { createDeviceConnectivity } from './connectivity/device-connectivity';
import { deviceContacts } from './contacts/device-contacts';
import type { DeviceAdapters } from './device-adapters';
import { createDeviceNetwork } from './network/device-network';
import { deviceStorage } from './storage/device-storage';
import { deviceTokenStorage } from './token-storage/device-token-storage';

/** Returns the real adapters of the current platform. Only entry points call it. */
export function createDeviceAdapters(serverUrl: string): DeviceAdapters {
  return {
    connectivity: createDeviceConnectivity(serverUrl),
    contacts: deviceContacts,
    network: createDeviceNetwork(serverUrl),
    storage: deviceStorage,
    tokenStorage: deviceTokenStorage,
  };
}
