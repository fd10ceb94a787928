import { createDeviceConnectivity } from './connectivity/device-connectivity';
import { deviceContacts } from './contacts/device-contacts';
import type { DeviceAdapters } from './device-adapters';
import { deviceImages } from './images/device-images';
import { createDeviceNetwork } from './network/device-network';
import { devicePush } from './push/device-push';
import { deviceStorage } from './storage/device-storage';
import { deviceTokenStorage } from './token-storage/device-token-storage';

/** Returns the real adapters of the current platform. Only entry points call it. */
export function createDeviceAdapters(serverUrl: string): DeviceAdapters {
  return {
    connectivity: createDeviceConnectivity(serverUrl),
    contacts: deviceContacts,
    images: deviceImages,
    network: createDeviceNetwork(serverUrl),
    push: devicePush,
    storage: deviceStorage,
    tokenStorage: deviceTokenStorage,
  };
}
