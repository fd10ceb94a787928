import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from './src/app-root';
import { createDeviceAdapters } from './src/device/create-device-adapters';
import { getServerUrl } from './src/device/network/server-url';

const deviceAdapters = createDeviceAdapters(getServerUrl());

registerRootComponent(() => <AppRoot deviceAdapters={deviceAdapters} />);
