import { buildEndpointPath } from '@potluck/contract/endpoint';
import { serviceEndpoints } from '@potluck/contract/service';
import { addEventListener, configure } from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from './connectivity-adapter';
import { subscribeToForeground } from './subscribe-to-foreground';

export function createDeviceConnectivity(serverUrl: string): ConnectivityAdapter {
  // By default NetInfo probes a Google address.
  configure({
    reachabilityUrl: serverUrl + buildEndpointPath(serviceEndpoints.getHealth, {}),
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribeToNetworkChanges: (listener) => addEventListener(() => listener()),
    subscribeToForeground,
  };
}
