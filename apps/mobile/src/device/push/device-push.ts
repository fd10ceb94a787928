import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createExpoPush } from './expo-push';
import type { PushAdapter } from './push-adapter';
import { unavailablePush } from './unavailable-push';

const projectId: string | undefined =
  Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;

// Expo Go on Android has no push service, and its token functions throw.
const hasPushService = !(Platform.OS === 'android' && isRunningInExpoGo());

export const devicePush: PushAdapter =
  projectId && hasPushService ? createExpoPush(projectId) : unavailablePush;
