import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestCohost,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { createTestItem } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const server = await createTestServer();

function buildEventBody(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Friendsgiving',
    startsAt: '2027-10-31T18:00:00-07:00',
    timeZone: 'America/Los_Angeles',
    ...fields,
  };
}

async function listEvents(user, period = 'upcoming') {
  return (await user.callApi('listEvents', { query: { period } })).events;
}

async function listNotificationTypes(user) {
  return (await user.callApi('listNotifications')).notifications.map(({ type }) => type);
}

function createClaimedItem(user, eventId, name) {
  return createTestItem(user, { eventId }, { name, course: 'dessert', claimQuantity: 2 });
}

test('a new event stores its instant in UTC, a cover for its name and its host as going', async () => {
  const host = await signInUser(server, 'Iris');
  const { eventId } = await host.callApi('createEvent', {
    body: buildEventBody({ name: ' Friendsgiving\n' }),
  });
  expect(await host.callApi('getEvent', { eventId })).toMatchObject({
    event: {
      name: 'Friendsgiving',
      startsAt: '2027-11-01T01:00:00.000Z',
      coverTheme: 'harvest',
      hostName: 'Iris',
    },
    participants: [{ role: 'host', rsvp: 'going' }],
  });

  const guest = await addLinkGuest(server, { eventId, host });
  await server.runPendingJobs();
  expect(server.smsSender.listEventSmsBodies(guest.phone)).toEqual([
    expect.stringContaining('31 October'),
  ]);
});

test.each([
  ['a start later that day', {}, 'OK'],
  ['a start one minute ago', { startsAt: '2027-10-31T11:59:00-07:00' }, 'START_NOT_IN_FUTURE'],
  ['an end equal to the start', { endsAt: '2027-11-01T01:00:00Z' }, 'END_NOT_AFTER_START'],
  ['an unknown time zone', { timeZone: 'Pacific Time' }, 'INVALID_INPUT'],
  ['a blank name', { name: ' \u200B' }, 'INVALID_INPUT'],
  [
    'text at each limit',
    { name: '🥧'.repeat(80), description: 'a'.repeat(2000), locationText: 'a'.repeat(200) },
    'OK',
  ],
  ['a name past the limit', { name: 'a'.repeat(81) }, 'INVALID_INPUT'],
  ['a description past the limit', { description: 'a'.repeat(2001) }, 'INVALID_INPUT'],
  ['a location past the limit', { locationText: 'a'.repeat(201) }, 'INVALID_INPUT'],
])('creating with %s', async (_title, fields, expectedOutcome) => {
  server.clock.setTime('2027-10-31T12:00:00-07:00');
  const host = await signInUser(server);
  expect(await host.getOutcome('createEvent', { body: buildEventBody(fields) })).toBe(
    expectedOutcome,
  );
  expect(await listEvents(host)).toHaveLength(expectedOutcome === 'OK' ? 1 : 0);
});

test('a repeated id creates one event, and another account cannot use it', async () => {
  const [host, stranger] = [await signInUser(server), await signInUser(server)];
  const body = buildEventBody();
  const outcomes = await Promise.all([1, 2, 3].map(() => host.getOutcome('createEvent', { body })));
  expect(outcomes).toEqual(['OK', 'OK', 'OK']);
  expect(await listEvents(host)).toHaveLength(1);
  expect(await stranger.getOutcome('createEvent', { body })).toBe('ID_CONFLICT');
});

test('the list is sorted by start and shows a declined guest no content', async () => {
  const laterEvent = await createTestEvent(server, { name: 'Later' });
  const { eventId, host } = laterEvent;
  const guest = await addTestGuest(server, laterEvent);
  const singleEventQueryCount = await server.countQueries(() => listEvents(guest));
  await createTestEvent(server, { host: guest, name: 'Sooner', startsAt: '2027-06-02T12:00Z' });
  await createClaimedItem(guest, eventId, 'Pies');
  await sendTestMessage(host, { eventId }, 'Hello');

  expect(await listEvents(guest)).toMatchObject([
    { name: 'Sooner', viewerRole: 'host' },
    {
      name: 'Later',
      hostName: 'Alex',
      viewerRsvp: 'going',
      goingPersonCount: 2,
      unreadMessageCount: 1,
      viewerClaims: [{ itemName: 'Pies', quantity: 2 }],
    },
  ]);
  expect(await server.countQueries(() => listEvents(guest))).toBe(singleEventQueryCount);

  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  expect((await listEvents(guest))[1]).toMatchObject({
    viewerRsvp: 'declined',
    goingPersonCount: 0,
    unreadMessageCount: 0,
    viewerClaims: [],
  });
});

test('six hours after its start an event is past, for the host and the guests who went', async () => {
  const testEvent = await createTestEvent(server, { startsAt: '2027-06-02T12:00Z' });
  const { host } = testEvent;
  const users = [
    host,
    await addTestGuest(server, testEvent),
    await addTestGuest(server, testEvent, { rsvp: 'maybe' }),
  ];
  const cancelledEvent = await createTestEvent(server, { host, startsAt: '2027-06-01T13:00Z' });
  await host.callApi('cancelEvent', { eventId: cancelledEvent.eventId });
  const countEvents = (period) =>
    Promise.all(users.map(async (user) => (await listEvents(user, period)).length));

  server.clock.setTime('2027-06-02T17:59:59Z');
  expect(await countEvents('upcoming')).toEqual([1, 1, 1]);
  expect(await countEvents('past')).toEqual([0, 0, 0]);
  server.clock.setTime('2027-06-02T18:00:00Z');
  expect(await countEvents('upcoming')).toEqual([0, 0, 0]);
  expect(await countEvents('past')).toEqual([1, 1, 0]);
  expect(await host.getOutcome('cancelEvent', { eventId: testEvent.eventId })).toBe('EVENT_ENDED');
});

test('the list leaves out an invitation from a blocked host or co-host', async () => {
  const ownEvent = await createTestEvent(server);
  const cohostedEvent = await createTestEvent(server);
  const cohost = await addTestCohost(server, cohostedEvent, { user: ownEvent.host });
  const user = await signInUser(server);
  await server.database
    .insertInto('block')
    .values({
      blockerUserId: user.userId,
      blockedUserId: cohost.userId,
      displayName: 'Alex',
      createdAt: server.clock.getNow(),
    })
    .execute();

  await addTestGuest(server, ownEvent, { user, rsvp: 'pending' });
  await addTestGuest(server, { ...cohostedEvent, host: cohost }, { user, rsvp: 'pending' });
  expect(await listEvents(user)).toEqual([]);
});

test('cancelling notifies once and locks RSVPs and edits', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await host.callApi('cancelEvent', { eventId });

  expect([
    await host.getOutcome('cancelEvent', { eventId }),
    await host.getOutcome('updateEvent', { eventId, body: { name: 'Renamed' } }),
    await guest.getOutcome('setRsvp', { eventId, body: { rsvp: 'maybe' } }),
  ]).toEqual(Array(3).fill('EVENT_CANCELLED'));
  expect((await listNotificationTypes(guest)).sort()).toEqual([
    'event-cancelled',
    'invitation-received',
  ]);
  expect(await listEvents(guest)).toMatchObject([{ status: 'cancelled' }]);
});

test('deleting removes the children, tells open sockets and leaves a notice', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await createClaimedItem(guest, eventId, 'Pies');
  const socket = await openTestSocket(server, guest);

  const { eventVersion } = await host.callApi('deleteEvent', { eventId });
  await socket.waitForFrame((frame) => frame.eventVersion === eventVersion);
  expect(await guest.getOutcome('getEvent', { eventId })).toBe('EVENT_NOT_FOUND');
  expect(await listNotificationTypes(guest)).toEqual(['event-cancelled']);
  for (const tableName of ['participant', 'item']) {
    expect(
      await server.database
        .selectFrom(tableName)
        .select('id')
        .where('eventId', '=', eventId)
        .execute(),
    ).toEqual([]);
  }
});

test('a copy has the items and the chosen guests, without RSVPs, claims or new numbers', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const linkGuest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  const joinedGuest = await addTestGuest(server, testEvent);
  const omittedGuest = await addTestGuest(server, testEvent, { displayName: 'Theo' });
  const foreignGuest = await addTestGuest(server, await createTestEvent(server));
  await server.database
    .updateTable('participant')
    .set({ phone: null })
    .where('id', '=', joinedGuest.participantId)
    .execute();
  await createClaimedItem(linkGuest, eventId, 'Pies');
  await createClaimedItem(host, eventId, 'Cake');

  const participantIds = [host, linkGuest, joinedGuest, foreignGuest].map(
    ({ participantId }) => participantId,
  );
  const body = buildEventBody({ participantIds });
  expect(await omittedGuest.getOutcome('copyEvent', { eventId, body })).toBe('FORBIDDEN');
  await host.callApi('copyEvent', { eventId, body });
  await host.callApi('copyEvent', { eventId, body });

  const { items, participants } = await host.callApi('getEvent', { eventId: body.id });
  expect(items).toMatchObject(
    ['Pies', 'Cake'].map((name) => ({ name, course: 'dessert', remainingQuantity: 3, claims: [] })),
  );
  expect(
    participants.map(({ displayName, rsvp, phone }) => [displayName, rsvp, phone]).sort(),
  ).toEqual([
    ['Alex', 'going', host.phone],
    ['Iris', 'pending', linkGuest.phone],
    ['Noor', 'pending', null],
  ]);
  expect(await listNotificationTypes(joinedGuest)).toEqual(Array(2).fill('invitation-received'));
});

test.each([
  [true, 1],
  [false, 0],
])('a copy with shouldSendSms %s sends %i SMS', async (shouldSendSms, expectedCount) => {
  const testEvent = await createTestEvent(server);
  const { participantId, phone } = await addLinkGuest(server, testEvent);
  const body = buildEventBody({
    name: 'Next supper',
    participantIds: [participantId],
    shouldSendSms,
  });
  await testEvent.host.callApi('copyEvent', { eventId: testEvent.eventId, body });
  await server.runPendingJobs();
  const smsBodies = server.smsSender.listEventSmsBodies(phone);
  expect(smsBodies.filter((text) => text.includes('Next supper'))).toHaveLength(expectedCount);
});
