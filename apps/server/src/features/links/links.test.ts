import { randomUUID } from 'node:crypto';
import { MAX_PARTICIPANTS_PER_EVENT } from '@potluck/domain/limits';
import { expect, test } from 'vitest';
import {
  addLinkGuest,
  addTestCohost,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { enableTestGroupLink, getLinkToken, joinByName } from '../../../testing/test-links';
import { listGuests } from '../../../testing/test-participants';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const JOINS_PER_HOUR = 12;
const JOINS_PER_DAY = 15;
const server = await createTestServer({
  environment: {
    MAX_REQUESTS_PER_IP_PER_HOUR: String(JOINS_PER_HOUR),
    MAX_REQUESTS_PER_IP_PER_DAY: String(JOINS_PER_DAY),
  },
});

function getJoinOutcome(token, remoteAddress = undefined) {
  return server.anonymous.getOutcome('joinEventWithName', {
    body: { token, displayName: 'Sam', rsvp: 'going' },
    remoteAddress,
  });
}

function getResolveOutcome(token) {
  return server.anonymous.getOutcome('resolvePersonalLink', { body: { token } });
}

test('a host sees only the shared link, and revoking ends both links and their sockets', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  const params = { eventId: testEvent.eventId, participantId: guest.participantId };
  const getSharedToken = async () =>
    getLinkToken(await testEvent.host.callApi('getSharedLink', params));
  expect(await getSharedToken()).toBe(guest.sharedLinkToken);
  const { closeCode } = await openTestSocket(server, guest);

  await testEvent.host.callApi('revokePersonalLinks', params);

  await closeCode;
  expect(await getResolveOutcome(guest.smsLinkToken)).toBe('LINK_NOT_FOUND');
  expect(await getResolveOutcome(guest.sharedLinkToken)).toBe('LINK_NOT_FOUND');
  expect(await getResolveOutcome(await getSharedToken())).toBe('OK');
  expect(await listGuests(testEvent)).toMatchObject([{ rsvp: 'going' }]);
});

test("a co-host cannot obtain the host's link", async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const cohost = await addTestCohost(server, testEvent);
  expect(
    await cohost.getOutcome('getSharedLink', { eventId, participantId: host.participantId }),
  ).toBe('FORBIDDEN');
});

test('a link resolves to the session only when that account takes part', async () => {
  const testEvent = await createTestEvent(server);
  const body = { token: (await addLinkGuest(server, testEvent)).sharedLinkToken };
  const stranger = await signInUser(server);
  expect((await testEvent.host.callApi('resolvePersonalLink', { body })).principal.type).toBe(
    'session',
  );
  expect((await stranger.callApi('resolvePersonalLink', { body })).principal.type).toBe('link');
});

test('the group link is off until enabled, and replacing or disabling it keeps those who joined', async () => {
  const testEvent = await createTestEvent(server);
  const { host } = testEvent;
  expect((await host.callApi('getGroupLink', testEvent)).url).toBeNull();
  const firstToken = await enableTestGroupLink(testEvent);
  expect(await enableTestGroupLink(testEvent)).toBe(firstToken);
  const guest = await joinByName(server, testEvent);

  const secondToken = getLinkToken(await host.callApi('replaceGroupLink', testEvent));
  expect(await getJoinOutcome(firstToken)).toBe('LINK_NOT_FOUND');
  expect(await getJoinOutcome(secondToken)).toBe('OK');

  await host.callApi('disableGroupLink', testEvent);
  expect(await getJoinOutcome(secondToken)).toBe('LINK_NOT_FOUND');
  expect(await guest.getOutcome('getEvent', testEvent)).toBe('OK');
});

test("typing a guest's name adds a separate participant and notifies the host", async () => {
  const testEvent = await createTestEvent(server);
  const invitedGuest = await addLinkGuest(server, testEvent, { displayName: 'Iris' });
  const visitor = await joinByName(server, testEvent, { displayName: 'Iris' });

  expect(visitor.participantId).not.toBe(invitedGuest.participantId);
  expect((await invitedGuest.callApi('getEvent', testEvent)).viewer.rsvp).toBe('pending');
  const { notifications } = await testEvent.host.callApi('listNotifications');
  expect(notifications).toMatchObject([{ type: 'rsvp-received' }]);
});

test('simultaneous joins with one idempotency key give one participant and one link', async () => {
  const testEvent = await createTestEvent(server);
  const body = {
    token: await enableTestGroupLink(testEvent),
    displayName: 'Sam',
    rsvp: 'maybe',
    idempotencyKey: randomUUID(),
  };
  const responses = await Promise.all(
    [1, 2].map(() => server.anonymous.callApi('joinEventWithName', { body })),
  );
  expect(responses[0]).toEqual(responses[1]);
  expect(await listGuests(testEvent)).toHaveLength(1);
});

test('an account joins once, without revealing its number, and not after its removal', async () => {
  const testEvent = await createTestEvent(server);
  const token = await enableTestGroupLink(testEvent);
  const user = await signInUser(server, 'Mei');
  for (const rsvp of ['going', 'maybe'])
    await user.callApi('joinEventWithAccount', { body: { token, rsvp } });
  const guests = await listGuests(testEvent);
  expect(guests).toMatchObject([{ displayName: 'Mei', rsvp: 'maybe', phone: null }]);

  await testEvent.host.callApi('removeParticipant', { ...testEvent, participantId: guests[0].id });
  expect(await user.getOutcome('joinEventWithAccount', { body: { token, rsvp: 'going' } })).toBe(
    'PARTICIPANT_REMOVED',
  );
});

test('joining closes at the start and on cancellation', async () => {
  const testEvent = await createTestEvent(server);
  const token = await enableTestGroupLink(testEvent);
  server.clock.advanceTime({ days: 7 });
  expect(await getJoinOutcome(token)).toBe('EVENT_STARTED');
  await testEvent.host.callApi('cancelEvent', testEvent);
  expect(await getJoinOutcome(token)).toBe('EVENT_CANCELLED');
});

test('of two simultaneous joins for the last free row, one is refused', async () => {
  const testEvent = await createTestEvent(server);
  const invitees = Array(MAX_PARTICIPANTS_PER_EVENT - 2).fill({ displayName: 'Member' });
  await testEvent.host.callApi('createInvitations', { ...testEvent, body: { invitees } });
  const token = await enableTestGroupLink(testEvent);
  const outcomes = await Promise.all([getJoinOutcome(token), getJoinOutcome(token)]);
  expect(outcomes.sort()).toEqual(['OK', 'PARTICIPANT_LIMIT_REACHED']);
});

test('joins are limited per IP address, by the hour and by the day', async () => {
  const token = await enableTestGroupLink(await createTestEvent(server));
  for (const allowedCount of [JOINS_PER_HOUR, JOINS_PER_DAY - JOINS_PER_HOUR]) {
    for (let joinIndex = 0; joinIndex < allowedCount; joinIndex += 1) {
      expect(await getJoinOutcome(token, '203.0.113.7')).toBe('OK');
    }
    expect(await getJoinOutcome(token, '203.0.113.7')).toBe('RATE_LIMITED');
    server.clock.advanceTime({ hours: 1 });
  }
  expect(await getJoinOutcome(token, '203.0.113.8')).toBe('OK');
});
