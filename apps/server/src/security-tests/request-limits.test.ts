import { createItemsSchema } from '@potluck/contract/items';
import { expect, test } from 'vitest';
import { createItemScenario } from '../../testing/test-items';
import { createTestServer } from '../../testing/test-server';

const server = await createTestServer();
const { host, eventId, itemId } = await createItemScenario(server);

// The tests of these counters lower them, so that the boundary is a few requests away.
test('the configurable limits have their documented defaults', () => {
  expect(server.config.limits).toEqual({
    requestsPerIpPerHour: 200,
    requestsPerIpPerDay: 500,
    newNumberCodesPerDay: 5000,
    eventSmsPerHostPerDay: 500,
    eventSmsPerNumberPerDay: 10,
    eventSmsPerDay: 10_000,
    writesPerMinute: 600,
  });
});

test('a JSON body of 256 KiB is accepted, and one more byte is refused with the limit', async () => {
  const headers = { 'content-type': 'application/json' };
  const body = '{"name":"Brunch"}'.padEnd(256 * 1024);
  expect(await host.getOutcome('updateEvent', { eventId, headers, body })).toBe('OK');
  expect(
    await host.sendRequest('updateEvent', { eventId, headers, body: `${body} ` }),
  ).toMatchObject({
    statusCode: 413,
    body: { code: 'PAYLOAD_TOO_LARGE', details: { limit: 262_144 } },
  });
});

test.each([
  [
    'contactName',
    100,
    'createInvitations',
    (contactName) => ({ body: { invitees: [{ contactName }] } }),
  ],
  [
    'displayName',
    40,
    'createInvitations',
    (displayName) => ({ body: { invitees: [{ displayName }] } }),
  ],
  ['dietaryNote', 200, 'setRsvp', (dietaryNote) => ({ body: { rsvp: 'going', dietaryNote } })],
  ['dishName', 60, 'setItemClaim', (dishName) => ({ body: { quantity: 1, dishName } })],
  ['Idempotency-Key', 128, 'updateEvent', (key) => ({ headers: { 'idempotency-key': key } })],
])(
  '%s takes %i characters, and its refusal names that limit',
  async (name, limit, endpointName, buildRequest) => {
    const sendText = (text) =>
      host.sendRequest(endpointName, { eventId, itemId, ...buildRequest(text) });
    expect((await sendText('é'.repeat(limit))).statusCode).toBe(200);
    expect(await sendText('é'.repeat(limit + 1))).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(`${name} must be at most ${limit} characters`) },
    });
  },
);

test('a list of more invitees than an event can hold is refused with the limit', async () => {
  const body = { invitees: Array(1001).fill({ displayName: 'June' }) };
  expect(await host.sendRequest('createInvitations', { eventId, body })).toMatchObject({
    statusCode: 400,
    body: { message: expect.stringMatching(/^invitees .* 1000 items$/) },
  });
});

test('the elements of a list past its limit are not processed', () => {
  const { items } = createItemsSchema.cast({ items: Array(80_000).fill({}) }, { assert: false });
  expect(items).toHaveLength(501);
});
