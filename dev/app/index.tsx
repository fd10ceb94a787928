import '@expo/metro-runtime';
import { AppRoot } from '@potluck/mobile/src/app-root';
import { createDeviceAdapters } from '@potluck/mobile/src/device/create-device-adapters';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { getDevServerUrl } from './src/dev-server-url';
import { fakeContacts } from './src/fake-contacts';

const deviceAdapters = {
  ...createDeviceAdapters(getDevServerUrl()),
  ...(Platform.OS === 'web' && { contacts: fakeContacts }),
};

registerRootComponent(() => <AppRoot deviceAdapters={deviceAdapters} />);
