import { createTestEvent, signInUser } from '@potluck/server/testing/test-data';
import { buildItemInput } from '@potluck/server/testing/test-items';
import { registerTestDevice } from '@potluck/server/testing/test-notifications';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';

const ROUND_COUNT = 500;
// Simultaneous rounds make commands on different events share transactions.
const SIMULTANEOUS_ROUND_COUNT = 4;

// User 0 is the host.
const COMMANDS = [
  ...[1, 2, 3, 4].map((userIndex) => [
    userIndex,
    'setItemClaim',
    { quantity: 1 + (userIndex % 2) },
  ]),
  [1, 'setRsvp', { rsvp: 'declined' }],
  [2, 'setRsvp', { rsvp: 'declined' }],
  [0, 'updateItem', { quantityNeeded: 2 }],
  [0, 'updateEvent', { locationText: '2 Birch Road' }],
  [0, 'cancelEvent'],
];

function sumQuantities(quantities) {
  return quantities.reduce((sum, quantity) => sum + quantity, 0);
}

/** Replays the acknowledged commands in commit order. Each must have been valid at its turn. */
function replayCommands(results) {
  const state = { quantityNeeded: 3, quantityByUserIndex: [0, 0, 0, 0, 0] };
  const declinedUserIndexes = [];
  const committedResults = results
    .filter(({ response }) => response.statusCode < 300)
    .sort((first, second) => first.response.body.eventVersion - second.response.body.eventVersion);
  for (const { userIndex, endpointName, body } of committedResults) {
    expect(declinedUserIndexes).not.toContain(userIndex);
    if (endpointName === 'setRsvp') declinedUserIndexes.push(userIndex);
    state.quantityByUserIndex[userIndex] = body?.quantity ?? 0;
    state.quantityNeeded = body?.quantityNeeded ?? state.quantityNeeded;
    expect(sumQuantities(state.quantityByUserIndex)).toBeLessThanOrEqual(state.quantityNeeded);
  }
  expect(committedResults.at(-1).endpointName).toBe('cancelEvent');
  return state;
}

/** Sends `commands` at once on a new event, alternating between the servers, and returns their outcomes. */
async function runRound(servers, users, commands) {
  const { eventId, host } = await createTestEvent(servers[0], { host: users[0] });
  const invitees = users.slice(1).map(({ phone }) => ({ phone, contactName: 'Noor' }));
  const { invitationResults } = await host.callApi('createInvitations', {
    eventId,
    body: { invitees },
  });
  const itemInput = buildItemInput({ quantityNeeded: 3 });
  await host.callApi('createItem', { eventId, body: itemInput });

  const results = await Promise.all(
    commands.map(async ([userIndex, endpointName, body], index) => {
      const client = servers[index % servers.length].createClient(users[userIndex]);
      const response = await client.sendRequest(endpointName, {
        eventId,
        itemId: itemInput.id,
        body,
      });
      expect(response.statusCode, `${endpointName}: ${response.body.message}`).toBeLessThan(500);
      return { userIndex, endpointName, body, response };
    }),
  );

  const [{ quantityNeeded, claims }] = (await host.callApi('getEvent', { eventId })).items;
  const quantityByUserIndex = [host, ...invitationResults].map(
    ({ participantId }) =>
      claims.find((claim) => claim.participantId === participantId)?.quantity ?? 0,
  );
  expect({ quantityNeeded, quantityByUserIndex }).toEqual(replayCommands(results));
  return results.map(({ response }) => response.body.code ?? 'OK');
}

test(`${ROUND_COUNT} rounds of claims, declines, edits and cancels on two servers stay consistent`, async () => {
  const servers = await (await createCluster({ MAX_WRITES_PER_MINUTE: '100000' })).startServers(2);
  const users = await Promise.all(Array.from({ length: 5 }, () => signInUser(servers[0])));
  await Promise.all(users.map((user) => registerTestDevice(user)));

  const commandOrders = fastCheck.sample(
    fastCheck.shuffledSubarray(COMMANDS, { minLength: COMMANDS.length }),
    { seed: 1, numRuns: ROUND_COUNT },
  );
  const outcomes = [];
  await Promise.all(
    Array.from({ length: SIMULTANEOUS_ROUND_COUNT }, async () => {
      while (commandOrders.length > 0)
        outcomes.push(...(await runRound(servers, users, commandOrders.pop())));
    }),
  );
  expect(new Set(outcomes)).toEqual(
    new Set([
      'OK',
      'CLAIM_EXCEEDS_REMAINING',
      'EVENT_CANCELLED',
      'PARTICIPANT_DECLINED',
      'QUANTITY_BELOW_CLAIMED',
    ]),
  );

  // A backend reports its counters when it exits. Background work can deadlock without any 5xx.
  await Promise.all(servers.map((server) => server.process.stop('SIGTERM')));
  await waitUntilPassing(async () => {
    const { pool } = servers[0].database;
    const { rows } = await pool.query(
      'select numbackends, deadlocks::integer from pg_stat_database where datname = current_database()',
    );
    expect(rows).toEqual([{ numbackends: pool.totalCount, deadlocks: 0 }]);
  });
});
