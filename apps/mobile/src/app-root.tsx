import { ExpoRoot } from 'expo-router';
import { DeviceAdaptersContext, type DeviceAdapters } from './device/device-adapters';
import { preloadChunkForInitialUrl } from './features/app-shell/deferred-chunk';

preloadChunkForInitialUrl();

const routeContext = require.context('./app');

export function AppRoot({ deviceAdapters }: { deviceAdapters: DeviceAdapters }) {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <ExpoRoot context={routeContext} />
    </DeviceAdaptersContext>
  );
}
