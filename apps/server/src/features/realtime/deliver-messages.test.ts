import { expect, test } from 'vitest';
import { isMessageFrame, sendTestMessage } from '../../../testing/test-chat';
import { createTestEvent } from '../../../testing/test-data';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const server = await createTestServer();
const SEQUENCE_NUMBERS = [1, 2, 3];

async function createWatchedChat() {
  const { host, eventId } = await createTestEvent(server);
  const socket = await openTestSocket(server, host);
  for (const sequenceNumber of SEQUENCE_NUMBERS) {
    await sendTestMessage(host, { eventId }, 'Hello');
    await socket.waitForFrame((frame) => frame.message?.sequenceNumber === sequenceNumber);
  }
  socket.frames.length = 0;
  return { eventId, socket };
}

test("a batch that spans events gives each socket its own event's messages, in order", async () => {
  const chats = [await createWatchedChat(), await createWatchedChat()];
  for (const sequenceNumber of [3, 1, 2]) {
    for (const { eventId } of chats)
      server.context.changePublisher.publishChange({
        type: 'messageAdded',
        eventId,
        sequenceNumber,
      });
  }

  for (const { eventId, socket } of chats) {
    await socket.waitForFrame((frame) => frame.message?.sequenceNumber === 3);
    await socket.flushFrames();
    expect(socket.frames.filter(isMessageFrame)).toMatchObject(
      SEQUENCE_NUMBERS.map((sequenceNumber) => ({ eventId, message: { sequenceNumber } })),
    );
  }
});
