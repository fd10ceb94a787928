import { randomUUID } from 'node:crypto';
import { addLinkGuest, addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { buildItemInput } from '@potluck/server/testing/test-items';
import { createTestServer } from '@potluck/server/testing/test-server';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { TestDevice, waitUntilPassing } from './test-device';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270601);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 5);
const DEVICE_COUNT = 4;
const RUN_TIMEOUT_MS = 60_000;

const server = await createTestServer();

function createWeightedChoice(weightsByValue) {
  return fastCheck.constantFrom(
    ...Object.entries(weightsByValue).flatMap(([value, weight]) => Array(weight).fill(value)),
  );
}

const scenarioArbitrary = fastCheck.record({
  steps: fastCheck.array(
    fastCheck.record({
      deviceIndex: fastCheck.nat(DEVICE_COUNT - 1),
      operand: fastCheck.nat(59),
      actionName: createWeightedChoice({
        sendMessage: 5,
        setItemClaim: 5,
        createItem: 2,
        updateItem: 1,
        deleteItem: 1,
        setRsvp: 2,
        deleteMessage: 1,
        restartApp: 2,
        disconnectNetwork: 1,
        drainOutbox: 4,
      }),
    }),
    { minLength: 30, maxLength: 40 },
  ),
  requestFaults: fastCheck.infiniteStream(
    createWeightedChoice({ '': 14, dropRequest: 2, dropResponse: 3, unavailable: 1 }),
  ),
  frameDrops: fastCheck.infiniteStream(fastCheck.constantFrom(false, false, false, true)),
});

function selectItemId({ itemIds }, operand) {
  return itemIds[operand % itemIds.length];
}

/** An action that queues a write resolves with the id of its outbox entry. */
const ACTIONS = {
  sendMessage: (device, operand) => device.sendMessage(`message ${operand}`),
  setRsvp: (device, operand) =>
    device.enqueueWrite('setRsvp', { body: { rsvp: ['going', 'maybe', 'declined'][operand % 3] } }),
  setItemClaim: (device, operand, fixture) =>
    device.enqueueWrite('setItemClaim', {
      itemId: selectItemId(fixture, operand),
      body: { quantity: Math.floor(operand / 20) },
    }),
  createItem(device, operand, { itemIds }) {
    const body = { ...buildItemInput(), claimQuantity: operand % 2 };
    itemIds.push(body.id);
    return device.enqueueWrite('createItem', { body });
  },
  updateItem: (device, operand, fixture) =>
    device.enqueueWrite('updateItem', {
      itemId: selectItemId(fixture, operand),
      body: { name: `Dish ${operand}` },
    }),
  deleteItem: (device, operand, fixture) =>
    device.enqueueWrite('deleteItem', { itemId: selectItemId(fixture, operand) }),
  async deleteMessage(_device, operand, { host, eventId }) {
    const { messages } = await host.callApi('listMessages', { eventId });
    const messageId = messages[operand % messages.length]?.id;
    if (messageId)
      await host.callApi('deleteMessage', { eventId, messageId, headers: createKeyHeader() });
  },
  async restartApp(device) {
    await device.restart();
    if (device.isEventOpen) device.openEvent();
  },
  disconnectNetwork: (device) => device.network.disconnect(),
  async drainOutbox(device) {
    device.network.isOffline = false;
    await waitUntilPassing(() => {
      const pendingIds = device.listEntries('pending').map(({ id }) => id);
      expect(device.entryIds.filter((id) => pendingIds.includes(id))).toEqual([]);
    });
  },
};

function createKeyHeader() {
  return { 'idempotency-key': randomUUID() };
}

/** The host's app relies on prefetching alone. One guest has two tabs, and one has only a link. */
async function createFixture() {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const linkGuest = await addLinkGuest(server, testEvent);
  const item = buildItemInput();
  const { eventVersion } = await host.callApi('createItem', { eventId, body: item });

  const firstTab = new TestDevice(server, guest, eventId);
  const devices = [
    new TestDevice(server, host, eventId),
    firstTab,
    new TestDevice(server, guest, eventId, { storage: firstTab.storage.createSharedInstance() }),
    new TestDevice(server, linkGuest, eventId),
  ];
  for (const device of devices) {
    Object.assign(await device.start(), { entryIds: [], isEventOpen: device.user !== host });
    if (device.isEventOpen) device.openEvent();
  }
  return { eventId, host, devices, itemIds: [item.id], initialEventVersion: eventVersion };
}

/** Each command that takes effect advances the event's version by one and records its key. */
async function expectExactlyOnceInOrder({ eventId, host, devices, initialEventVersion }) {
  const allRecords = await server.database
    .selectFrom('idempotencyRecord')
    .select(['idempotencyKey', 'response'])
    .where('eventId', '=', eventId)
    .execute();
  const records = allRecords.filter(({ response }) => response.eventVersion);
  const versionsByKey = new Map(
    records.map((row) => [row.idempotencyKey, row.response.eventVersion]),
  );
  const { eventVersion } = await host.callApi('getEvent', { eventId });
  expect(eventVersion).toBe(initialEventVersion + records.length);

  for (const device of devices) {
    const rejectedIds = device.listEntries('rejected').map(({ id }) => id);
    expect(device.entryIds.filter((id) => rejectedIds.includes(id))).toEqual(
      device.entryIds.filter((id) => !versionsByKey.has(id)),
    );
    const versions = device.entryIds.flatMap((id) => versionsByKey.get(id) ?? []);
    expect(versions).toEqual(versions.toSorted((left, right) => left - right));
  }
}

/** A message advances the version without any frame to a declined guest, whose data it does not change. */
function ignoreVersion(response) {
  return { ...response, eventVersion: expect.any(Number) };
}

async function expectFreshView(device) {
  const { user, eventId } = device;
  const detail = await user.callApi('getEvent', { eventId });
  // A declined guest gets an error here, and must hold no messages either.
  const { messages } = (await user.sendRequest('listMessages', { eventId })).body;
  const { events = [] } = (await user.sendRequest('listEvents')).body;
  await waitUntilPassing(() => {
    expect(device.getView()).toEqual({
      detail: ignoreVersion(detail),
      messages,
      queuedMessages: [],
    });
    expect(device.syncClient.cache.listUpcomingEvents()).toEqual(events.map(ignoreVersion));
    expect(device.listEntries('acknowledged')).toEqual([]);
  });
}

async function runScenario({ steps, requestFaults, frameDrops }) {
  const fixture = await createFixture();
  const { devices } = fixture;
  try {
    for (const { network } of devices) {
      network.selectRequestFault = () => requestFaults.next().value;
      network.shouldDropFrame = () => frameDrops.next().value;
    }
    for (const { actionName, deviceIndex, operand } of steps) {
      const entryId = await ACTIONS[actionName](devices[deviceIndex], operand, fixture);
      if (entryId) devices[deviceIndex].entryIds.push(entryId);
    }
    for (const { network } of devices) network.clearFaults();
    await Promise.all(devices.map(ACTIONS.drainOutbox));

    await expectExactlyOnceInOrder(fixture);
    await Promise.all(devices.map(expectFreshView));
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
  }
}

test(
  'every write takes effect once and in order or is visibly rejected, and all clients converge',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  // The seed fixes the steps and faults but not their interleaving, so shrinking would be unreliable.
  () =>
    fastCheck.assert(fastCheck.asyncProperty(scenarioArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    }),
);
