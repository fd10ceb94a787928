import { attachSocketListeners } from './attach-socket-listeners';
import type { NetworkAdapter } from './network-adapter';

/** React Native's constructor takes request headers, which the DOM declaration lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createDeviceNetwork(serverUrl: string): NetworkAdapter {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return {
    serverUrl,
    fetch: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
    openSocket: (url, headers, listeners) =>
      attachSocketListeners(new NativeWebSocket(url, undefined, { headers }), listeners),
  };
}
