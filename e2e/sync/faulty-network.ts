import { once } from 'node:events';
import { WebSocket } from 'ws';

const UNAVAILABLE_BODY = { code: 'SERVICE_UNAVAILABLE', message: 'injected fault', details: {} };

/** A `NetworkAdapter` that reaches a real server and injects the faults that a test selects. */
export class FaultyNetwork {
  /** Returns `dropRequest`, `dropResponse`, `hangRequest`, `hangResponse`, `unavailable` or nothing. */
  selectRequestFault = (_request) => undefined;
  shouldDropFrame = () => false;
  isOffline = false;
  /** The requests that reached the server and were answered by it. */
  deliveredRequests = [];
  pendingDeliveries = new Set();
  sockets = new Set();
  socketsWithDroppedFrames = new Set();

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
  }

  async fetch(url, { signal, ...options }) {
    const request = { method: options.method, path: new URL(url).pathname };
    const fault = this.isOffline ? 'dropRequest' : this.selectRequestFault(request);
    if (fault === 'unavailable') return Response.json(UNAVAILABLE_BODY, { status: 503 });
    const isDelivered = fault !== 'dropRequest' && fault !== 'hangRequest';
    const response = isDelivered && (await this.deliverRequest(url, options, request));
    if (!fault) return response;
    if (fault.startsWith('hang') && !signal.aborted) await once(signal, 'abort');
    throw new TypeError(`injected fault ${fault}`);
  }

  async deliverRequest(url, options, request) {
    const delivery = fetch(url, options);
    this.pendingDeliveries.add(delivery);
    const response = await delivery;
    const text = await response.text();
    this.pendingDeliveries.delete(delivery);
    this.deliveredRequests.push(request);
    return { status: response.status, text: async () => text };
  }

  openSocket(url, headers, listeners) {
    if (this.isOffline) {
      setImmediate(() => listeners.onClose());
      return { close() {} };
    }
    const socket = new WebSocket(url, { headers });
    this.sockets.add(socket);
    socket.on('open', listeners.onOpen);
    socket.on('message', (data) => {
      if (this.shouldDropFrame()) this.socketsWithDroppedFrames.add(socket);
      else listeners.onMessage(data.toString());
    });
    // `close` follows every `error`.
    socket.on('error', () => {});
    socket.on('close', () => {
      this.sockets.delete(socket);
      listeners.onClose();
    });
    return socket;
  }

  hasOpenSocket() {
    return [...this.sockets].some(({ readyState }) => readyState === WebSocket.OPEN);
  }

  disconnect() {
    this.isOffline = true;
    for (const socket of this.sockets) socket.terminate();
  }

  /** TCP loses data only on a connection that then fails, so each socket that dropped a frame closes. */
  clearFaults() {
    this.isOffline = false;
    this.selectRequestFault = () => undefined;
    this.shouldDropFrame = () => false;
    for (const socket of this.socketsWithDroppedFrames) socket.terminate();
  }
}
