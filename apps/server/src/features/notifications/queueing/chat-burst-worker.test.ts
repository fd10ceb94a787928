import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addLinkGuest, addTestGuest, createTestEvent } from '../../../../testing/test-data';
import {
  listNotifications,
  listPushBodies,
  registerTestDevice,
} from '../../../../testing/test-notifications';
import { createTestServer } from '../../../../testing/test-server';
import { lockEvents } from '../../../infrastructure/lock-events';
import { runTransaction } from '../../../infrastructure/run-transaction';
import { BURST_DURATION_MINUTES } from './chat-burst-worker';

const server = await createTestServer();

async function addRecipient(testEvent, options) {
  const guest = await addTestGuest(server, testEvent, options);
  await server.runPendingJobs();
  const token = await registerTestDevice(guest);
  return { ...guest, listPushBodies: () => listPushBodies(server, token) };
}

function sendMessage({ eventId, host }, body, { id = randomUUID(), headers } = {}) {
  return host.callApi('sendMessage', { eventId, headers, body: { id, body } });
}

async function deliverMessage(testEvent, body, options) {
  await sendMessage(testEvent, body, options);
  await server.runPendingJobs();
}

test('a burst is one notification and one push per recipient, and none for its author', async () => {
  const testEvent = await createTestEvent(server);
  const linkGuest = await addLinkGuest(server, testEvent);
  const guests = [
    await addRecipient(testEvent),
    await addRecipient(testEvent, { rsvp: 'pending' }),
  ];
  for (const body of ['Mac & cheese\n<3', 'Second', 'Third']) await deliverMessage(testEvent, body);

  for (const guest of guests) {
    expect(guest.listPushBodies()).toEqual(['Alex: Mac & cheese\n<3']);
    expect(await listNotifications(guest, 'chat-message')).toMatchObject([
      { messageBody: 'Mac & cheese\n<3' },
    ]);
  }
  expect(await listNotifications(testEvent.host, 'chat-message')).toEqual([]);
  expect(server.smsSender.listEventSmsBodies(linkGuest.phone)).toHaveLength(1);
});

test('a later burst renews the one Activity row, sooner for a recipient who has read the chat', async () => {
  const testEvent = await createTestEvent(server);
  const reader = await addRecipient(testEvent);
  const nonReader = await addRecipient(testEvent);
  await deliverMessage(testEvent, 'First');
  await reader.callApi('updateChatState', {
    eventId: testEvent.eventId,
    body: { lastReadSequenceNumber: 1 },
  });
  expect(await listNotifications(reader, 'chat-message')).toMatchObject([{ isRead: true }]);

  server.clock.advanceTime({ minutes: BURST_DURATION_MINUTES.whenRead });
  await deliverMessage(testEvent, 'Second');
  expect(reader.listPushBodies()).toEqual(['Alex: First', 'Alex: Second']);
  server.clock.advanceTime({ minutes: BURST_DURATION_MINUTES.whenUnread });
  await deliverMessage(testEvent, 'Third');

  expect(nonReader.listPushBodies()).toEqual(['Alex: First', 'Alex: Third']);
  expect(await listNotifications(nonReader, 'chat-message')).toMatchObject([
    { messageBody: 'Third', isRead: false },
  ]);
});

test('a retry after a lost response causes no second push', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addRecipient(testEvent);
  const request = { id: randomUUID(), headers: { 'idempotency-key': randomUUID() } };
  await deliverMessage(testEvent, 'Once', request);
  server.clock.advanceTime({ hours: 48 });
  await deliverMessage(testEvent, 'Once', request);
  await deliverMessage(testEvent, 'Once', { id: request.id });
  expect(guest.listPushBodies()).toEqual(['Alex: Once']);
});

test.each([
  [
    'declines',
    ({ guest, eventId }) => guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } }),
  ],
  [
    'mutes the chat',
    ({ guest, eventId }) =>
      guest.callApi('updateChatState', { eventId, body: { isChatMuted: true } }),
  ],
  [
    'turns chat notifications off',
    ({ guest }) => guest.callApi('updateProfile', { body: { isChatNotificationEnabled: false } }),
  ],
  [
    'blocks the author',
    ({ guest, eventId, host }) =>
      guest.callApi('blockParticipant', { eventId, participantId: host.participantId }),
  ],
  [
    'is removed',
    ({ guest, eventId, host }) =>
      host.callApi('removeParticipant', { eventId, participantId: guest.participantId }),
  ],
])(
  'a guest who %s gets neither a queued push nor a later one',
  async (_description, applyChange) => {
    const testEvent = await createTestEvent(server);
    const guest = await addTestGuest(server, testEvent);
    const token = await registerTestDevice(guest);
    server.pushSender.ticketFailureKindByToken.set(token, 'retryable');
    await deliverMessage(testEvent, 'Queued');

    await applyChange({ ...testEvent, guest });
    server.pushSender.ticketFailureKindByToken.clear();
    server.clock.advanceTime({ hours: 1 });
    await server.runPendingJobs();
    await deliverMessage(testEvent, 'Later');
    expect(listPushBodies(server, token)).toEqual([]);
  },
);

test('Activity shows neither a deleted message nor, after a decline, the chat', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addRecipient(testEvent);
  const messageId = randomUUID();
  await deliverMessage(testEvent, 'The door code is 1234', { id: messageId });

  await host.callApi('deleteMessage', { eventId, messageId });
  expect(await listNotifications(guest, 'chat-message')).toMatchObject([{ messageBody: '' }]);
  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  expect(await listNotifications(guest, 'chat-message')).toEqual([]);
});

test('the chat_burst row of an event stays while a writer holds its lock, and the fan-out does not wait', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addRecipient(testEvent);
  const listChatBursts = () => server.database.selectFrom('chatBurst').selectAll().execute();
  await sendMessage(testEvent, 'Committed');

  await runTransaction(server.context, async (scope) => {
    await lockEvents(scope, [testEvent.eventId], []);
    await server.runPendingJobs();
  });
  expect(guest.listPushBodies()).toEqual(['Alex: Committed']);
  expect(await listChatBursts()).toEqual([{ eventId: testEvent.eventId, firstSequenceNumber: 2 }]);
  await server.runPendingJobs();
  expect(await listChatBursts()).toEqual([]);
});
