import type { ConnectivityAdapter } from './connectivity-adapter';
import { subscribeToForeground } from './subscribe-to-foreground';

export function createDeviceConnectivity(): ConnectivityAdapter {
  return {
    subscribeToNetworkChanges(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('offline', listener);
      return () => {
        window.removeEventListener('online', listener);
        window.removeEventListener('offline', listener);
      };
    },
    subscribeToForeground,
  };
}
