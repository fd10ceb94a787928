import { FakeConnectivity } from '@potluck/dev-app/src/fake-connectivity';
import { fakeContacts } from '@potluck/dev-app/src/fake-contacts';
import { FakeImages } from '@potluck/dev-app/src/fake-images';
import { FakePush } from '@potluck/dev-app/src/fake-push';
import { FakeStorage } from '@potluck/dev-app/src/fake-storage';
import { FakeTokenStorage } from '@potluck/dev-app/src/fake-token-storage';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { DeviceAdaptersContext } from '../src/device/device-adapters';
import { createDeviceNetwork } from '../src/device/network/device-network';
import { routeContext } from './route-context';
import { server } from './test-backend';

/**
 * Renders the whole app at `location` against the real server, signed in as `user` unless that is
 * `null`. Returns the adapters; passing them to a second call simulates a restart.
 */
export function renderApp(user, location = '/', adapterOverrides = {}) {
  const storage = adapterOverrides.storage ?? new FakeStorage();
  const deviceAdapters = {
    connectivity: new FakeConnectivity(),
    contacts: fakeContacts,
    images: new FakeImages(),
    network: createDeviceNetwork(server.url),
    push: new FakePush(storage),
    storage,
    tokenStorage: new FakeTokenStorage(user ? { session: user.token } : {}),
    ...adapterOverrides,
  };
  render(
    <DeviceAdaptersContext value={deviceAdapters}>
      <ExpoRoot context={routeContext} location={location} />
    </DeviceAdaptersContext>,
  );
  return deviceAdapters;
}
