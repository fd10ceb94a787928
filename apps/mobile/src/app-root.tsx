import { ExpoRoot } from 'expo-router';
import { DeviceAdaptersContext, type DeviceAdapters } from './device/device-adapters';

const routeContext = require.context('./app');

export function AppRoot({ deviceAdapters }: { deviceAdapters: DeviceAdapters }) {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <ExpoRoot context={routeContext} />
    </DeviceAdaptersContext>
  );
}
