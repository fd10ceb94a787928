import { randomUUID } from 'node:crypto';
import { sendTestMessage } from '@potluck/server/testing/test-chat';
import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { registerTestDevice } from '@potluck/server/testing/test-notifications';
import { createTestServer } from '@potluck/server/testing/test-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { TestDevice, waitUntilPassing } from './test-device';

const server = await createTestServer();

/** Starts a guest's app and waits until it has stored the event, which it never opens. */
async function createFixture(deviceOptions = {}) {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const itemId = await createTestItem(host, testEvent, { name: 'Pie' });
  const device = await new TestDevice(server, guest, eventId, deviceOptions).start();
  await waitUntilPassing(() => expect(device.getStoredText()).toContain('messageHistory'));
  return { eventId, host, guest, itemId, device };
}

function waitUntilSent(device) {
  return waitUntilPassing(() => expect(device.listEntries('pending')).toEqual([]));
}

async function listMessageBodies({ host, eventId }) {
  return (await host.callApi('listMessages', { eventId })).messages.map(({ body }) => body);
}

function injectWriteFaults({ network }, faults) {
  network.selectRequestFault = ({ method }) => (method === 'GET' ? undefined : faults.shift());
}

test('three queued messages survive a restart and 48 hours offline, and arrive in order', async () => {
  const fixture = await createFixture();
  const { device } = fixture;
  device.network.disconnect();
  for (const body of ['one', 'two', 'three']) await device.sendMessage(body);

  await device.stop();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 48 * 3_600_000, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  server.clock.advanceTime({ hours: 48 });
  await device.start();
  expect(device.getView()).toMatchObject({
    detail: { items: [{ name: 'Pie' }] },
    queuedMessages: [{ body: 'one', isUnconfirmed: true }, { body: 'two' }, { body: 'three' }],
  });

  device.network.clearFaults();
  await waitUntilSent(device);
  expect(await listMessageBodies(fixture)).toEqual(['one', 'two', 'three']);
});

test('a retry after a lost response leaves one message and one push', async () => {
  const fixture = await createFixture();
  const { device, host } = fixture;
  await server.runPendingJobs();
  const pushToken = await registerTestDevice(host);

  injectWriteFaults(device, ['dropResponse']);
  await device.sendMessage('Hello');
  await waitUntilSent(device);
  await server.runPendingJobs();

  expect(device.network.deliveredRequests.filter(({ method }) => method === 'POST')).toHaveLength(
    2,
  );
  expect(await listMessageBodies(fixture)).toEqual(['Hello']);
  expect(server.pushSender.listPushMessages(pushToken)).toHaveLength(1);
});

test.each(['hangRequest', 'hangResponse'])(
  'a claim takes effect once after %s and a force-quit',
  async (fault) => {
    const { device, host, eventId, itemId } = await createFixture();
    const initialVersion = device.getView().detail.eventVersion;
    injectWriteFaults(device, [fault]);
    await device.enqueueWrite('setItemClaim', { itemId, body: { quantity: 1 } });
    expect(device.getView().detail.items[0].claims).toMatchObject([{ isUnconfirmed: true }]);

    await device.restart();
    await waitUntilSent(device);
    expect(await host.callApi('getEvent', { eventId })).toMatchObject({
      eventVersion: initialVersion + 1,
      items: [{ remainingQuantity: 2, claims: [{ quantity: 1 }] }],
    });
  },
);

test('a claim queued before a cancellation stays rejected until dismissed, and later writes go through', async () => {
  const fixture = await createFixture();
  const { device, host, eventId, itemId } = fixture;
  device.network.disconnect();
  const entryId = await device.enqueueWrite('setItemClaim', { itemId, body: { quantity: 1 } });
  await device.sendMessage('What a pity');
  await host.callApi('cancelEvent', { eventId });

  device.network.clearFaults();
  await waitUntilSent(device);
  await device.restart();
  expect(device.listEntries('rejected')).toMatchObject([
    {
      error: { code: 'EVENT_CANCELLED' },
      write: { itemName: 'Pie', eventName: 'Saturday Supper' },
    },
  ]);
  expect(device.getView().detail.items[0].claims).toEqual([]);
  expect(await listMessageBodies(fixture)).toEqual(['What a pity']);

  await device.outbox.discardEntry(entryId);
  expect(device.listEntries('rejected')).toEqual([]);
});

test('a delayed duplicate of a rejected write is rejected again, although it would now fit', async () => {
  const { device, host, guest, eventId, itemId } = await createFixture();
  const buildClaim = (quantity) => ({ eventId, itemId, body: { quantity } });
  await host.callApi('setItemClaim', buildClaim(3));
  const entryId = await device.enqueueWrite('setItemClaim', buildClaim(1));
  await waitUntilSent(device);

  await host.callApi('setItemClaim', buildClaim(0));
  const duplicate = { ...buildClaim(1), headers: { 'idempotency-key': entryId } };
  expect(await guest.getOutcome('setItemClaim', duplicate)).toBe('CLAIM_EXCEEDS_REMAINING');
});

test('a write that keeps failing holds back only its own event, until it is discarded', async () => {
  const fixture = await createFixture();
  const { device, guest, itemId } = fixture;
  const otherEvent = await createTestEvent(server, { host: guest });
  device.network.selectRequestFault = ({ method }) =>
    method === 'PUT' ? 'unavailable' : undefined;
  const entryId = await device.enqueueWrite('setItemClaim', { itemId, body: { quantity: 1 } });
  await device.sendMessage('Same event');
  await device.enqueueWrite('sendMessage', {
    eventId: otherEvent.eventId,
    body: { id: randomUUID(), body: 'Other event' },
  });

  await waitUntilPassing(async () => {
    expect(device.listEntries()[0].failedAttemptCount).toBeGreaterThan(2);
    expect(await listMessageBodies(otherEvent)).toEqual(['Other event']);
  });
  expect(await listMessageBodies(fixture)).toEqual([]);

  await device.outbox.discardEntry(entryId);
  await waitUntilSent(device);
  expect(await listMessageBodies(fixture)).toEqual(['Same event']);
});

test('a write that the device cannot store is refused and never sent', async () => {
  const fixture = await createFixture();
  const { device } = fixture;
  vi.spyOn(device.storage, 'updateItem').mockRejectedValueOnce(new Error('quota exceeded'));
  await expect(device.sendMessage('Unstored')).rejects.toThrow('quota exceeded');

  await device.sendMessage('Stored');
  await waitUntilSent(device);
  expect(await listMessageBodies(fixture)).toEqual(['Stored']);
});

test('a hanging connection counts as offline, and a silent socket is replaced', async () => {
  const { device } = await createFixture();
  const { network, timing } = device;
  const { isOnline } = device.runtime.connectionMonitor;
  await waitUntilPassing(() => expect(network.hasOpenSocket()).toBe(true));
  const [silentSocket] = network.sockets;
  const { requestTimeoutMs } = timing;

  timing.requestTimeoutMs = 20;
  network.selectRequestFault = () => 'hangRequest';
  network.shouldDropFrame = () => true;
  device.connectivity.emitForeground();
  await waitUntilPassing(() => {
    expect(isOnline.getValue()).toBe(false);
    expect(network.sockets.has(silentSocket)).toBe(false);
  });

  timing.requestTimeoutMs = requestTimeoutMs;
  network.clearFaults();
  await waitUntilPassing(() => expect(isOnline.getValue() && network.hasOpenSocket()).toBe(true));
});

test('while offline, an action that needs the server is sent only after a successful probe', async () => {
  const { device, guest, eventId } = await createFixture({
    timing: { minRetryDelayMs: 60_000, maxRetryDelayMs: 60_000 },
  });
  const muteChat = () =>
    device.syncClient.sendMutation('updateChatState', {
      params: { eventId },
      body: { isChatMuted: true },
    });
  device.network.disconnect();
  await device.restart();
  await device.runtime.connectionMonitor.probeServer();

  await expect(muteChat()).rejects.toThrow('/api/health');
  device.network.clearFaults();
  await muteChat();
  expect((await guest.callApi('getEvent', { eventId })).viewer.isChatMuted).toBe(true);
});

test('a chat that was read offline stays read after a restart, and then on the server', async () => {
  const { device, host, guest, eventId } = await createFixture();
  const listUnreadCounts = () =>
    [device.getView().detail.viewer, ...device.syncClient.cache.listUpcomingEvents()].map(
      ({ unreadMessageCount }) => unreadMessageCount,
    );
  await sendTestMessage(host, { eventId }, 'By the oak');
  await waitUntilPassing(() => {
    expect(listUnreadCounts()).toEqual([1, 1]);
    expect(device.syncClient.cache.queryClient.isFetching()).toBe(0);
    device.network.disconnect();
  });

  await device.syncClient.markChatRead(eventId, 1);
  await waitUntilPassing(() =>
    expect(device.getStoredText()).not.toContain('"unreadMessageCount":1'),
  );
  await device.restart();
  expect(listUnreadCounts()).toEqual([0, 0]);
  expect(device.syncClient.outboxes.pendingEntryCount.getValue()).toBe(0);

  device.network.clearFaults();
  await waitUntilPassing(async () =>
    expect((await guest.callApi('getEvent', { eventId })).viewer.unreadMessageCount).toBe(0),
  );
});

test('a message that was queued during the event arrives after its end', async () => {
  const fixture = await createFixture();
  const { device } = fixture;
  device.network.disconnect();
  server.clock.advanceTime({ days: 7, hours: 1 });
  vi.setSystemTime(server.clock.getNow());
  const storageWrite = device.sendMessage('By the oak');
  vi.useRealTimers();
  await storageWrite;

  server.clock.advanceTime({ days: 1 });
  device.network.clearFaults();
  await waitUntilSent(device);
  expect(await listMessageBodies(fixture)).toEqual(['By the oak']);
});
