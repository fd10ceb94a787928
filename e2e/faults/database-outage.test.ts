import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { MAX_WAITER_COUNT_PER_CONNECTION } from '@potluck/server/database/driver/connection-pool';
import { createTestEvent } from '@potluck/server/testing/test-data';
import { createItemScenario } from '@potluck/server/testing/test-items';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { buildMessageRequest, listMessageBodies, openDevice } from './support/event-actions';

const OUTAGE_DURATION_MS = 10_000;
const REQUEST_INTERVAL_MS = 200;

async function measureRequest(client, endpointName, options) {
  const startTime = performance.now();
  const response = await client.sendRequest(endpointName, options);
  return { ...response, durationMs: performance.now() - startTime };
}

/** Sends reads, writes and readiness checks at a fixed rate, without waiting for responses. */
async function sendRequestsDuringOutage(clients, eventId) {
  const responses = [];
  const endTime = performance.now() + OUTAGE_DURATION_MS;
  while (performance.now() < endTime) {
    for (const client of clients) {
      responses.push(
        measureRequest(client, 'getEvent', { eventId }),
        measureRequest(client, 'sendMessage', buildMessageRequest(eventId, 'Refused')),
        measureRequest(client, 'getReadiness'),
      );
    }
    await waitForTimeout(REQUEST_INTERVAL_MS);
  }
  return Promise.all(responses);
}

async function restoreDatabaseAccess({ databaseProxy, anonymous }) {
  await databaseProxy.clearFaults();
  await waitUntilPassing(() => anonymous.callApi('getReadiness'));
}

test.each([
  ['refuses connections', 'refuseConnections'],
  ['drops every packet', 'silenceConnections'],
])(
  'a database that %s for 10 s gives quick 503s, then clients catch up',
  async (_title, methodName) => {
    const servers = await (await createCluster()).startServers(2);
    const [serverA, serverB] = servers;
    const { eventId, itemId, host, guest } = await createItemScenario(serverA);
    const device = await openDevice(serverB, guest, eventId);

    for (const { databaseProxy } of servers) databaseProxy[methodName]();
    await device.sendMessage('Queued');
    const responses = await sendRequestsDuringOutage(
      servers.map((server) => server.createClient(host)),
      eventId,
    );
    for (const response of responses) {
      expect(response).toMatchObject({
        statusCode: 503,
        headers: { 'retry-after': '2' },
        body: { code: 'SERVICE_UNAVAILABLE' },
      });
      // Detecting silence takes up to 4 s; the app's own timeout is 10 s.
      expect(response.durationMs).toBeLessThan(8000);
    }
    const subsecondResponses = responses.filter(({ durationMs }) => durationMs < 1000);
    expect(subsecondResponses.length).toBeGreaterThan(responses.length / 2);
    for (const { anonymous } of servers) expect(await anonymous.getOutcome('getHealth')).toBe('OK');

    // The device's server receives no NOTIFY for these writes.
    await restoreDatabaseAccess(serverA);
    await host.callApi('sendMessage', buildMessageRequest(eventId, 'Missed'));
    await host.callApi('setItemClaim', { eventId, itemId, body: { quantity: 3 } });
    await restoreDatabaseAccess(serverB);
    await waitUntilPassing(() => {
      expect(listMessageBodies(device.getView())).toEqual(['Missed', 'Queued']);
      expect(device.getView().detail.items).toMatchObject([{ remainingQuantity: 0 }]);
    });
  },
);

test('a connection that goes silent inside a transaction does not keep its event locked', async () => {
  const cluster = await createCluster({ DATABASE_STATEMENT_TIMEOUT_MS: '4000', RUN_JOBS: 'false' });
  const [serverA, serverB] = await cluster.startServers(2);
  const { eventId, host } = await createTestEvent(serverA);
  const commitLoss = serverA.databaseProxy.injectFaultOnText('silence', 'commit');
  const abandonedOutcome = host.getOutcome(
    'sendMessage',
    buildMessageRequest(eventId, 'Abandoned'),
  );
  await commitLoss;

  await serverB.createClient(host).callApi('sendMessage', buildMessageRequest(eventId, 'Hello'));
  expect(await abandonedOutcome).toBe('SERVICE_UNAVAILABLE');
  expect(listMessageBodies(await host.callApi('listMessages', { eventId }))).toEqual(['Hello']);
});

test('blocked statements time out, excess requests are shed, and service resumes', async () => {
  const cluster = await createCluster({
    DATABASE_STATEMENT_TIMEOUT_MS: '8000',
    DATABASE_POOL_SIZE: '2',
  });
  const server = await cluster.startServer();
  const { eventId, host } = await createTestEvent(server);
  const sendMessage = () => host.getOutcome('sendMessage', buildMessageRequest(eventId, 'Hello'));

  await server.database.runInTransaction(async (transaction) => {
    await transaction.selectFrom('event').select('id').forUpdate().execute();
    const blockedOutcomes = [];
    for (const expectedRowCount of [1, 2]) {
      blockedOutcomes.push(sendMessage());
      await waitUntilPassing(async () => {
        const { rowCount } = await server.database.pool.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(rowCount).toBe(expectedRowCount);
      });
    }
    const requestCount = 2 * MAX_WAITER_COUNT_PER_CONNECTION + 1;
    await Promise.all(Array.from({ length: requestCount }, () => host.getOutcome('getReadiness')));
    expect(await Promise.all(blockedOutcomes)).toEqual(Array(2).fill('SERVICE_UNAVAILABLE'));
  });

  expect(await sendMessage()).toBe('OK');
  await waitUntilPassing(() => {
    expect(server.process.listErrorMessages()).toContain('400 callers wait for a connection');
    expect(server.process.listErrorMessages()).toContain(
      'canceling statement due to statement timeout',
    );
  });
});
