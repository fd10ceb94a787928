import { beforeEach, expect, test } from 'vitest';
import { createTestEvent, generatePhone } from '../../../../testing/test-data';
import { getGuestRow } from '../../../../testing/test-participants';
import { createTestServer } from '../../../../testing/test-server';

const server = await createTestServer({
  environment: { MAX_EVENT_SMS_PER_HOST_PER_DAY: '12', MAX_EVENT_SMS_PER_DAY: '20' },
});

beforeEach(async () => {
  await server.database.deleteFrom('rateLimitCounter').execute();
  server.smsSender.sentMessages.length = 0;
});

/** Returns the sorted delivery statuses of the new guests. */
async function invitePhones(testEvent, phones, options) {
  const { invitationResults } = await testEvent.host.callApi('createInvitations', {
    eventId: testEvent.eventId,
    body: { invitees: phones.map((phone) => ({ phone })), ...options },
  });
  await Promise.all([server.runPendingJobs(), server.runPendingJobs()]);
  const guestRows = await Promise.all(
    invitationResults.map((guest) => getGuestRow(testEvent, guest)),
  );
  return guestRows.map(({ deliveryStatus }) => deliveryStatus).sort();
}

function generatePhones(phoneCount) {
  return Array.from({ length: phoneCount }, () => generatePhone());
}

async function countCancellationSms({ eventId, host }) {
  const initialCount = server.smsSender.sentMessages.length;
  await host.callApi('cancelEvent', { eventId });
  await server.runPendingJobs();
  return server.smsSender.sentMessages.length - initialCount;
}

test("the guest past a host's daily limit is added without an SMS, until the next day", async () => {
  const testEvent = await createTestEvent(server);
  expect(await invitePhones(testEvent, generatePhones(13))).toEqual([
    'limitReached',
    ...Array(12).fill('sent'),
  ]);
  expect(server.smsSender.sentMessages).toHaveLength(12);
  server.clock.advanceTime({ days: 1 });
  expect(await invitePhones(testEvent, generatePhones(1))).toEqual(['sent']);
});

test('all hosts share one daily limit', async () => {
  await invitePhones(await createTestEvent(server), generatePhones(12));
  expect(await invitePhones(await createTestEvent(server), generatePhones(9))).toEqual([
    'limitReached',
    ...Array(8).fill('sent'),
  ]);
});

test('a number gets 10 event SMS a day across hosts, and a cancellation beyond them', async () => {
  const phone = generatePhone();
  const testEvents = [];
  const statuses = [];
  while (testEvents.length < 11) {
    testEvents.push(await createTestEvent(server));
    statuses.push(...(await invitePhones(testEvents.at(-1), [phone])));
  }
  expect(statuses).toEqual([...Array(10).fill('sent'), 'limitReached']);
  for (const testEvent of testEvents) expect(await countCancellationSms(testEvent)).toBe(1);
});

test('cancelling cannot text an unlimited count of numbers that were added silently', async () => {
  const testEvent = await createTestEvent(server);
  await invitePhones(testEvent, generatePhones(13), { shouldSendSms: false });
  expect(await countCancellationSms(testEvent)).toBe(12);
});
