import { Pool } from 'undici';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startFakeExpoPushServer } from '../../testing/providers/fake-expo-push-server';
import { ExpoPushSender } from './expo-push-sender';

const expo = await startFakeExpoPushServer();

beforeEach(() => {
  expo.fault = null;
  expo.acceptedMessages.length = 0;
});
afterAll(() => expo.close());

// A pool connects only to its own origin, whichever URL the SDK requests.
function createSender(poolOptions) {
  return new ExpoPushSender({
    accessToken: 'expo-token',
    httpAgent: new Pool(expo.url, poolOptions),
  });
}

function createMessage(deviceName, body = 'Noor is going.') {
  return {
    token: `ExponentPushToken[${deviceName}]`,
    title: 'Saturday Supper',
    body,
    channelId: 'rsvps',
    data: { type: 'rsvp-received', eventId: 'event-id' },
  };
}

function listOutcomes(tickets) {
  return tickets.map(({ status, failureKind }) => failureKind ?? status);
}

test('a message is sent with high priority, its channel, its data and the access token', async () => {
  const { token, ...fields } = createMessage('phone');
  await createSender().sendPushMessages([{ token, ...fields }]);
  expect(expo.acceptedMessages).toEqual([
    { ...fields, to: token, priority: 'high', sound: 'default' },
  ]);
  expect(expo.authorizationHeaders.at(-1)).toBe('Bearer expo-token');
});

test('250 messages go in batches, and each ticket keeps the index of its message', async () => {
  const messages = Array.from({ length: 250 }, (_value, index) => createMessage(`batch-${index}`));
  messages[3].token = 'not-a-token';
  expo.ticketErrorByToken.set(messages[120].token, 'DeviceNotRegistered');
  expo.ticketErrorByToken.set(messages[200].token, 'MessageRateExceeded');
  expo.ticketErrorByToken.set(messages[249].token, 'InvalidCredentials');

  const tickets = await createSender().sendPushMessages(messages);
  const expectedFailures = {
    3: 'deviceNotRegistered',
    120: 'deviceNotRegistered',
    200: 'retryable',
    249: 'permanent',
  };
  expect(listOutcomes(tickets)).toEqual(
    messages.map((_message, index) => expectedFailures[index] ?? 'accepted'),
  );
  expect(expo.acceptedMessages).toHaveLength(246);
  expect(JSON.stringify(tickets)).not.toContain('ExponentPushToken');
});

test('a token of another project does not fail the rest of its batch', async () => {
  const messages = ['first', 'foreign', 'last'].map((deviceName) => createMessage(deviceName));
  expo.projectByToken.set(messages[1].token, '@other/app');
  expo.ticketErrorByToken.set(messages[1].token, 'InvalidCredentials');
  const tickets = await createSender().sendPushMessages(messages);
  expect(listOutcomes(tickets)).toEqual(['accepted', 'permanent', 'accepted']);
});

test.each(['👨‍👩‍👧', '語', '\u0001'])(
  'a long body of %j is truncated by bytes between characters',
  async (character) => {
    await createSender().sendPushMessages([createMessage('phone', character.repeat(2000))]);
    expect(expo.acceptedMessages[0].body).toMatch(new RegExp(`^(${character}){50,}…$`));
  },
);

test.each([
  [{ status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } }, 'retryable'],
  [{ status: 503, body: 'upstream connect error' }, 'retryable'],
  ['reset', 'retryable'],
  [{ status: 401, body: { errors: [{ code: 'UNAUTHORIZED' }] } }, 'permanent'],
])('the fault %j gives a %s failure', async (fault, expectedKind) => {
  expo.fault = fault;
  const tickets = await createSender().sendPushMessages([createMessage('phone')]);
  expect(listOutcomes(tickets)).toEqual([expectedKind]);
});

test('a silent service times out as a retryable failure', async () => {
  expo.fault = 'hang';
  const tickets = await createSender({ headersTimeout: 50 }).sendPushMessages([
    createMessage('phone'),
  ]);
  expect(listOutcomes(tickets)).toEqual(['retryable']);
});

test('receipts report delivery and unregistered devices, and omit unknown tickets', async () => {
  const sender = createSender();
  const messages = [createMessage('working'), createMessage('uninstalled')];
  expo.receiptErrorByToken.set(messages[1].token, 'DeviceNotRegistered');
  const ticketIds = (await sender.sendPushMessages(messages)).map(({ ticketId }) => ticketId);
  const unknownIds = Array.from({ length: 1000 }, (_value, index) => `unknown-${index}`);

  const receipts = await sender.fetchPushReceipts([...unknownIds, ...ticketIds]);
  expect([...receipts.keys()]).toEqual(ticketIds);
  expect(listOutcomes([...receipts.values()])).toEqual(['delivered', 'deviceNotRegistered']);
});
