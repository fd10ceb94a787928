import type { PushDevice } from '@potluck/contract/notifications';

/**
 * `unavailable`: this build cannot receive pushes. `undetermined`: the system prompt can be shown.
 * `denied`: only the system settings can grant it.
 */
export type PushPermission = 'unavailable' | 'undetermined' | 'granted' | 'denied';

export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Needs the permission `granted` and a connection. */
  getPushDevice(): Promise<PushDevice>;
  /**
   * Calls `onOpen` with the data of each tapped push, including one that started the app.
   * Returns the function that unsubscribes.
   */
  subscribeToOpenedPushes(onOpen: (data: unknown) => void): () => void;
  /** Removes the app's pushes from the notification centre. */
  dismissPushes(): Promise<void>;
}
