import type { PushAdapter } from './push-adapter';

/** For builds without a push service. The server sends their users SMS instead. */
export const unavailablePush: PushAdapter = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  getPushDevice: () => Promise.reject(new Error('push permission is unavailable in this build')),
  subscribeToOpenedPushes: () => () => {},
  dismissPushes: async () => {},
};
