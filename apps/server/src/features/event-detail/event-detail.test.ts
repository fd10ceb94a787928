import { expect, test } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { buildItemInput } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';
import { findSerializedSnapshot } from './event-snapshot';
import { getSnapshotReader } from './event-snapshot-cache';

const server = await createTestServer();

function createItem({ host, eventId }) {
  return host.callApi('createItem', { eventId, body: buildItemInput({ claimQuantity: 1 }) });
}

async function findParticipant(viewer, testEvent, { participantId }) {
  const { participants } = await viewer.callApi('getEvent', testEvent);
  return participants.find(({ id }) => id === participantId);
}

test('hosts see private fields, a guest sees their own without contactName, others see totals', async () => {
  const testEvent = await createTestEvent(server);
  const [guest, otherGuest] = [
    await addTestGuest(server, testEvent),
    await addTestGuest(server, testEvent),
  ];
  const personalFields = { dietaryNeedCounts: { peanut: 1 }, dietaryNote: 'Severe' };
  await guest.callApi('setRsvp', {
    eventId: testEvent.eventId,
    body: { rsvp: 'going', ...personalFields },
  });

  expect(await findParticipant(testEvent.host, testEvent, guest)).toMatchObject({
    ...personalFields,
    phone: guest.phone,
    contactName: 'Noor (contact)',
  });
  const ownRow = await findParticipant(guest, testEvent, guest);
  expect(ownRow).toMatchObject({ ...personalFields, phone: guest.phone });
  expect(ownRow).not.toHaveProperty('contactName');

  const otherView = await otherGuest.callApi('getEvent', testEvent);
  expect(otherView.dietaryNeedTotals).toEqual({ peanut: 1 });
  expect(JSON.stringify(otherView)).not.toMatch(
    new RegExp(`Severe|contact|deliveryStatus|${guest.phone.slice(1)}`),
  );
});

test('a declined guest gets the header and their own row only', async () => {
  const testEvent = await createTestEvent(server);
  await createItem(testEvent);
  const guest = await addTestGuest(server, testEvent, { rsvp: 'declined' });
  expect(await guest.callApi('getEvent', testEvent)).toMatchObject({
    event: { name: 'Saturday Supper', hostName: 'Alex' },
    participants: [{ id: guest.participantId }],
    items: [],
  });
});

test("a profile's name appears only after the account has acted in the event", async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const user = await signInUser(server, 'Private Name');
  const linkGuest = await addLinkGuest(server, testEvent, { phone: user.phone, rsvp: 'maybe' });
  await user.callApi('getEvent', testEvent);
  await user.callApi('updateChatState', { eventId, body: { isChatMuted: true } });
  expect(await findParticipant(host, testEvent, linkGuest)).toMatchObject({
    displayName: 'Iris',
    hasAccountActed: false,
  });

  await user.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
  expect(await findParticipant(host, testEvent, linkGuest)).toMatchObject({
    displayName: 'Private Name',
    hasAccountActed: true,
  });
});

test('a write tells the other participants its version and what changed', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent);
  const { waitForFrame } = await openTestSocket(server, guest);
  const { eventVersion } = await createItem(testEvent);

  const frame = await waitForFrame((candidate) =>
    candidate.changedResourceTypes?.includes('items'),
  );
  expect(frame).toMatchObject({ type: 'eventChanged', eventId: testEvent.eventId, eventVersion });
  expect(await guest.callApi('getEvent', testEvent)).toMatchObject({
    eventVersion,
    items: [{ remainingQuantity: 2 }],
  });
});

test('the query count does not depend on the number of guests or items', async () => {
  const testEvent = await createTestEvent(server);
  const queryCounts = [];
  for (const rowCount of [1, 10]) {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      await Promise.all([addLinkGuest(server, testEvent), createItem(testEvent)]);
    }
    queryCounts.push(
      await server.countQueries(() => testEvent.host.callApi('getEvent', testEvent)),
    );
  }
  expect(queryCounts[1]).toBe(queryCounts[0]);
});

test('simultaneous reads of a changed event share one load and one parsed snapshot', async () => {
  const testEvent = await createTestEvent(server);
  const { database } = server;
  await testEvent.host.callApi('getEvent', testEvent);
  const { eventVersion } = await createItem(testEvent);
  const { revision } = await findSerializedSnapshot(database, { eventId: testEvent.eventId });

  const queryCount = await server.countQueries(async () => {
    const readers = await Promise.all(
      Array.from({ length: 120 }, () => getSnapshotReader(database, testEvent.eventId, revision)),
    );
    expect([...new Set(readers.map((readSnapshot) => readSnapshot()))]).toMatchObject([
      { eventVersion },
    ]);
  });
  expect(queryCount).toBe(1);
});

test("a read includes the caller's write while other reads are loading older versions", async () => {
  const testEvent = await createTestEvent(server);
  async function alternateWritesAndReads() {
    for (let writeIndex = 0; writeIndex < 10; writeIndex += 1) {
      const { eventVersion } = await createItem(testEvent);
      const detail = await testEvent.host.callApi('getEvent', testEvent);
      expect(detail.eventVersion).toBeGreaterThanOrEqual(eventVersion);
    }
  }
  await Promise.all(Array.from({ length: 6 }, alternateWritesAndReads));
});
