import '@expo/metro-runtime';
import { AppRoot } from '@potluck/mobile/src/app-root';
import { createDeviceAdapters } from '@potluck/mobile/src/device/create-device-adapters';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { getDevServerUrl } from './src/dev-server-url';
import { fakeContacts } from './src/fake-contacts';
import { FakePush } from './src/fake-push';

const realAdapters = createDeviceAdapters(getDevServerUrl());
// A browser has neither contacts nor Expo push. A phone uses its own.
const deviceAdapters = {
  ...realAdapters,
  ...(Platform.OS === 'web' && {
    contacts: fakeContacts,
    push: new FakePush(realAdapters.storage),
  }),
};

registerRootComponent(() => <AppRoot deviceAdapters={deviceAdapters} />);
