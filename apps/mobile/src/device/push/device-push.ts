import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { PushAdapter } from './push-adapter';
import { unavailablePush } from './unavailable-push';

const projectId: string | undefined =
  Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;

// Expo Go on Android has no push service, and its token functions throw.
const hasPushService = !(Platform.OS === 'android' && isRunningInExpoGo());

/** In Expo Go, loading expo-notifications puts warnings over the first screen. */
function loadExpoPush(): typeof import('./expo-push') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./expo-push');
}

export const devicePush: PushAdapter =
  projectId && hasPushService ? loadExpoPush().createExpoPush(projectId) : unavailablePush;
