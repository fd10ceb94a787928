import { once } from 'node:events';
import { connect } from 'node:net';
import { SOCKET_PATH } from '@potluck/contract/socket';
import { createTestEvent, signInUser } from '@potluck/server/testing/test-data';
import { openTestSocket } from '@potluck/server/testing/test-socket';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createCluster } from './support/cluster';
import { buildMessageRequest } from './support/event-actions';

const ABNORMAL_CLOSE_CODE = 1006;
const INCOMPLETE_REQUESTS = [
  '',
  'GET /api/health HTTP/1.1\r\nHost:',
  'POST /api/auth/verify HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{',
];

test(
  'silent connections are dropped after a minute, and a responsive socket is kept',
  { timeout: 120_000 },
  async () => {
    const server = await (await createCluster()).startServer();
    const user = await signInUser(server);
    const responsiveSocket = await openTestSocket(server, user);
    const silentSocket = new WebSocket(`${server.address}${SOCKET_PATH}`, {
      headers: user.credentialHeaders,
      autoPong: false,
    });
    const httpSockets = INCOMPLETE_REQUESTS.map((text) => {
      const socket = connect(server.port, '127.0.0.1').resume();
      socket.write(text);
      return socket;
    });

    const [[closeCode]] = await Promise.all(
      [silentSocket, ...httpSockets].map((socket) => once(socket, 'close')),
    );
    expect(closeCode).toBe(ABNORMAL_CLOSE_CODE);
    await responsiveSocket.flushFrames();
    expect(responsiveSocket.socket.readyState).toBe(WebSocket.OPEN);
  },
);

test('a socket that does not read its frames is dropped', async () => {
  const server = await (await createCluster({ MAX_WRITES_PER_MINUTE: '100000' })).startServer();
  const { eventId, host } = await createTestEvent(server);
  const { socket, frames, closeCode } = await openTestSocket(server, host);
  socket.pause();

  // 12 MB exceeds the kernel's socket buffers and the server's own 1 MiB together.
  const messageCount = 1500;
  const sendMessage = () =>
    host.callApi('sendMessage', buildMessageRequest(eventId, '🍮'.repeat(2000)));
  for (let sentCount = 0; sentCount < messageCount; sentCount += 10) {
    await Promise.all(Array.from({ length: 10 }, sendMessage));
  }
  socket.resume();
  expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
  expect(frames.length).toBeLessThan(messageCount);
});
