import { attachSocketListeners } from './attach-socket-listeners';
import type { NetworkAdapter } from './network-adapter';

/** Cookies authenticate both requests and sockets; a browser cannot add headers to a socket. */
export function createDeviceNetwork(serverUrl: string): NetworkAdapter {
  return {
    serverUrl,
    fetch: (url, request) => fetch(url, { ...request, credentials: 'include' }),
    openSocket: (url, _headers, listeners) => attachSocketListeners(new WebSocket(url), listeners),
  };
}
