import { getServerUrl } from '@potluck/mobile/src/device/network/server-url';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The development server runs on the machine that serves the bundle, beside Metro. */
export function getDevServerUrl(): string {
  const serverPort = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!serverPort) return getServerUrl();
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${serverPort}`;
}
