import { ExpoRoot } from 'expo-router';
import { DeviceAdaptersContext, type DeviceAdapters } from './device/device-adapters';

interface AppRootProps {
  deviceAdapters: DeviceAdapters;
  /** The first URL. By default it is the page's address or the link that launched the app. */
  location?: string;
}

const routeContext = require.context('./app');

export function AppRoot({ deviceAdapters, location }: AppRootProps) {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <ExpoRoot context={routeContext} location={location} />
    </DeviceAdaptersContext>
  );
}
