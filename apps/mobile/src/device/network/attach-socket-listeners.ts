import type { SocketHandle, SocketListeners } from './network-adapter';

export function attachSocketListeners(socket: WebSocket, listeners: SocketListeners): SocketHandle {
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = () => listeners.onClose();
  return socket;
}
