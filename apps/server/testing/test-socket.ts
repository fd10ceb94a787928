import { once } from 'node:events';
import { SOCKET_PATH, SOCKET_PING_TEXT } from '@potluck/contract/socket';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket with the credentials of `client`, and closes it when the test ends. */
export async function openTestSocket(server, client, queryString = '') {
  const socket = new WebSocket(`${server.address}${SOCKET_PATH}${queryString}`, {
    headers: client.credentialHeaders,
  });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  async function waitForFrame(isMatch, startIndex = 0) {
    while (!frames.slice(startIndex).some(isMatch)) await once(socket, 'message');
    return frames.slice(startIndex).find(isMatch);
  }

  return {
    socket,
    frames,
    closeCode,
    waitForFrame,
    /** Resolves once every frame that the server has sent so far has arrived. */
    async flushFrames() {
      socket.send(SOCKET_PING_TEXT);
      await waitForFrame((frame) => frame.type === 'pong', frames.length);
    },
  };
}
