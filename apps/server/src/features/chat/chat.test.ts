import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isMessageFrame, sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createLinkClient,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const server = await createTestServer();

async function listSequenceNumbers({ host, eventId }, query) {
  const { messages } = await host.callApi('listMessages', { eventId, query });
  return messages.map(({ sequenceNumber }) => sequenceNumber);
}

async function getUnreadCount(client, testEvent) {
  return (await client.callApi('getEvent', testEvent)).viewer.unreadMessageCount;
}

test('a message keeps its characters in the frame and in the history', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent);
  const hostSocket = await openTestSocket(server, testEvent.host);
  await sendTestMessage(guest, testEvent, 'Mac & cheese\r\n<3');

  const { message } = await hostSocket.waitForFrame(isMessageFrame);
  expect(message).toMatchObject({
    body: 'Mac & cheese\n<3',
    sequenceNumber: 1,
    authorName: 'Iris',
    isViaLink: true,
  });
  expect((await guest.callApi('listMessages', testEvent)).messages).toEqual([message]);
});

test('simultaneous writers get consecutive sequence numbers, which page in both directions', async () => {
  const testEvent = await createTestEvent(server);
  const authors = [testEvent.host, await addTestGuest(server, testEvent)];
  await Promise.all(
    Array.from({ length: 60 }, (_, index) => sendTestMessage(authors[index % 2], testEvent)),
  );

  const sequenceNumbers = Array.from({ length: 60 }, (_, index) => index + 1);
  expect(await listSequenceNumbers(testEvent)).toEqual(sequenceNumbers.slice(10));
  expect(await listSequenceNumbers(testEvent, { beforeSequenceNumber: 11 })).toEqual(
    sequenceNumbers.slice(0, 10),
  );
  expect(await listSequenceNumbers(testEvent, { afterSequenceNumber: 3, pageSize: 2 })).toEqual([
    4, 5,
  ]);
  expect(await listSequenceNumbers(testEvent, { afterSequenceNumber: 2 ** 31 - 1 })).toEqual([]);
});

test.each([
  ['2,000 emoji', '🥧'.repeat(2000), 'OK'],
  ['2,001 characters', 'a'.repeat(2001), 'INVALID_INPUT'],
  ['only white space', ' \n\u200B', 'INVALID_INPUT'],
])('a body of %s', async (_description, body, expectedOutcome) => {
  const { host, eventId } = await createTestEvent(server);
  expect(await host.getOutcome('sendMessage', { eventId, body: { id: randomUUID(), body } })).toBe(
    expectedOutcome,
  );
});

test("a repeated id stores one message, and another author's id is refused", async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent);
  const request = { eventId: testEvent.eventId, body: { id: randomUUID(), body: 'Hello' } };
  await Promise.all([guest.callApi('sendMessage', request), guest.callApi('sendMessage', request)]);
  expect(await testEvent.host.getOutcome('sendMessage', request)).toBe('ID_CONFLICT');
  await sendTestMessage(guest, testEvent);
  expect(await listSequenceNumbers(testEvent)).toEqual([1, 2]);
});

test('a used idempotency key returns its first response even after the caller has declined', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const request = {
    eventId,
    body: { id: randomUUID(), body: 'Hello' },
    headers: { 'idempotency-key': 'first' },
  };
  const firstResponse = await guest.callApi('sendMessage', request);
  const { eventVersion } = await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });

  expect(await guest.callApi('sendMessage', request)).toEqual(firstResponse);
  const changedRequest = { ...request, body: { id: randomUUID(), body: 'Changed' } };
  expect(await guest.callApi('sendMessage', changedRequest)).toEqual(firstResponse);
  expect(await testEvent.host.callApi('listMessages', testEvent)).toMatchObject({
    eventVersion,
    lastSequenceNumber: 1,
  });
});

test('one id that is sent to several events at once is stored in one of them', async () => {
  const testEvents = await Promise.all(Array.from({ length: 4 }, () => createTestEvent(server)));
  const body = { id: randomUUID(), body: 'Hello' };
  const outcomes = await Promise.all(
    testEvents.map(({ host, eventId }) => host.getOutcome('sendMessage', { eventId, body })),
  );
  expect(outcomes.toSorted()).toEqual([...Array(3).fill('ID_CONFLICT'), 'OK']);
});

test('the author or a host deletes a message, and a client learns of it outside its page', async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const hostMessage = await sendTestMessage(host, testEvent);
  const guestMessages = [
    await sendTestMessage(guest, testEvent),
    await sendTestMessage(guest, testEvent),
  ];
  const { eventVersion } = await host.callApi('listMessages', testEvent);

  expect(await guest.getOutcome('deleteMessage', { eventId, messageId: hostMessage.id })).toBe(
    'FORBIDDEN',
  );
  await guest.callApi('deleteMessage', { eventId, messageId: guestMessages[0].id });
  await host.callApi('deleteMessage', { eventId, messageId: guestMessages[1].id });

  const { messages } = await guest.callApi('listMessages', testEvent);
  expect(messages.map(({ body, visibility }) => [body, visibility])).toEqual([
    ['Hello', 'visible'],
    ['', 'deleted'],
    ['', 'deleted'],
  ]);
  const query = { afterSequenceNumber: 3, deletedAfterEventVersion: eventVersion };
  expect(
    (await guest.callApi('listMessages', { eventId, query })).deletedSequenceNumbers.toSorted(),
  ).toEqual([2, 3]);
});

test("the unread count is shared by a user's devices and never counts their own messages", async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const secondDevice = await signInUser(server, guest.displayName, guest.phone);
  const secondSocket = await openTestSocket(server, secondDevice);
  for (const author of [host, guest, host]) await sendTestMessage(author, testEvent);
  expect(await getUnreadCount(secondDevice, testEvent)).toBe(2);

  await guest.callApi('updateChatState', { eventId, body: { lastReadSequenceNumber: 99 } });
  await guest.callApi('updateChatState', { eventId, body: { lastReadSequenceNumber: 1 } });
  await secondSocket.waitForFrame((frame) => frame.changedResourceTypes?.includes('viewer'));
  await sendTestMessage(host, testEvent);
  expect(await getUnreadCount(secondDevice, testEvent)).toBe(1);
});

test('no content reaches the sockets of a guest who declined, a restricted link or a dead session', async () => {
  const testEvent = await createTestEvent(server);
  const decliningGuest = await addTestGuest(server, testEvent);
  const revokedGuest = await addTestGuest(server, testEvent);
  const restrictedLink = await createLinkClient(server, revokedGuest.participantId);
  const excludedSockets = await Promise.all(
    [decliningGuest, decliningGuest, revokedGuest, restrictedLink, await signInUser(server)].map(
      (client) => openTestSocket(server, client),
    ),
  );
  const hostSocket = await openTestSocket(server, testEvent.host);

  await decliningGuest.callApi('setRsvp', {
    eventId: testEvent.eventId,
    body: { rsvp: 'declined' },
  });
  // A direct delete publishes nothing, like a revocation whose NOTIFY was lost.
  await server.database.deleteFrom('session').where('userId', '=', revokedGuest.userId).execute();
  await sendTestMessage(testEvent.host, testEvent);

  await hostSocket.waitForFrame(isMessageFrame);
  for (const { frames, flushFrames } of excludedSockets) {
    await flushFrames();
    expect(frames.filter(isMessageFrame)).toEqual([]);
  }
});

test('after the LISTEN connection recovers, clients are made to reconnect and delivery resumes', async () => {
  const testEvent = await createTestEvent(server);
  const { closeCode } = await openTestSocket(server, testEvent.host);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'potluck_changes'
  `.execute(server.database);
  expect(await closeCode).toBe(1012);

  const { waitForFrame } = await openTestSocket(server, testEvent.host);
  await sendTestMessage(testEvent.host, testEvent, 'Back again');
  expect((await waitForFrame(isMessageFrame)).message.body).toBe('Back again');
});

test('after the end, only a message that was written before it is accepted, for seven days', async () => {
  const endsAt = '2027-06-08T15:00:00Z';
  const { host, eventId } = await createTestEvent(server, { endsAt });
  const sendMessage = (writtenAt) =>
    host.getOutcome('sendMessage', {
      eventId,
      body: { id: randomUUID(), body: 'Hello', writtenAt },
    });

  server.clock.setTime('2027-06-15T14:59:59Z');
  expect(await sendMessage('2027-06-08T14:59:59Z')).toBe('OK');
  expect(await sendMessage(endsAt)).toBe('EVENT_ENDED');
  expect(await sendMessage(undefined)).toBe('EVENT_ENDED');
  server.clock.advanceTime({ seconds: 1 });
  expect(await sendMessage('2027-06-08T14:59:59Z')).toBe('EVENT_ENDED');
});
