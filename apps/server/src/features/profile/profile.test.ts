import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { CREDENTIAL_REVOKED_CLOSE_CODE } from '@potluck/contract/socket';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createLinkClient,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { createTestImage, createUploadForm, uploadTestPhoto } from '../../../testing/test-images';
import { createTestItem } from '../../../testing/test-items';
import { enableTestGroupLink, joinByName } from '../../../testing/test-links';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const server = await createTestServer();

/** Searches every column of every table. */
async function listTablesContaining(text) {
  const tableNames = [];
  for (const { schema, name } of await server.database.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} as table_row where strpos(table_row::text, ${text}) > 0
    `.execute(server.database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function countImageFiles() {
  const filePaths = await readdir(server.photoDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.endsWith('.jpg')).length;
}

async function listDisplayNames({ host, eventId }) {
  const { participants } = await host.callApi('getEvent', { eventId });
  return participants.map(({ displayName }) => displayName).sort();
}

async function addContent(user, eventId) {
  await sendTestMessage(user, { eventId }, 'See you there');
  await uploadTestPhoto(user, eventId);
}

test('a display name has 1 to 40 characters after trimming', async () => {
  const user = await signInUser(server);
  const setName = (displayName) => user.getOutcome('updateProfile', { body: { displayName } });

  expect(await setName(` ${'🥧'.repeat(40)} `)).toBe('OK');
  for (const invalidName of ['a'.repeat(41), ' \u200B', null, 7]) {
    expect(await setName(invalidName)).toBe('INVALID_INPUT');
  }
  const { profile } = await user.callApi('updateProfile', { body: { phone: '+12025550199' } });
  expect(profile).toMatchObject({ displayName: '🥧'.repeat(40), phone: user.phone });
});

test('a new name appears only in the events in which the account has acted', async () => {
  const [respondedEvent, pendingEvent] = [
    await createTestEvent(server),
    await createTestEvent(server),
  ];
  const user = await addTestGuest(server, respondedEvent, { displayName: 'Noor' });
  await addTestGuest(server, pendingEvent, { user, rsvp: 'pending' });
  expect(await listDisplayNames(respondedEvent)).toEqual(['Alex', 'Noor']);

  const respondedSocket = await openTestSocket(server, respondedEvent.host);
  const pendingSocket = await openTestSocket(server, pendingEvent.host);
  const isProfileFrame = (frame) => frame.changedResourceTypes?.includes('photos');

  await user.callApi('updateProfile', { body: { displayName: 'Noor Haddad' } });

  await respondedSocket.waitForFrame(isProfileFrame);
  await pendingSocket.flushFrames();
  expect(pendingSocket.frames.filter(isProfileFrame)).toEqual([]);
  expect(await listDisplayNames(respondedEvent)).toEqual(['Alex', 'Noor Haddad']);
  expect(await listDisplayNames(pendingEvent)).toEqual(['Alex', 'Noor']);
});

test('a new name reaches an event that is created while the change waits for a lock', async () => {
  const { eventId, host } = await createTestEvent(server);
  const waitingQuery = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const { renaming, newEvent } = await server.database.runInTransaction(async (transaction) => {
    await sql`select from event where id = ${eventId} for update`.execute(transaction);
    const renaming = host.callApi('updateProfile', { body: { displayName: 'Alex Kim' } });
    await vi.waitUntil(
      async () => (await waitingQuery.execute(server.database)).rows.length,
      60_000,
    );
    return { renaming, newEvent: await createTestEvent(server, { host }) };
  });
  await renaming;
  expect(await listDisplayNames(newEvent)).toEqual(['Alex Kim']);
});

test('deletion erases the name and the number, and a new sign-up restores nothing', async () => {
  const user = await signInUser(server, 'Zephyrine');
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const { participantId } = await addTestGuest(server, testEvent, { user });
  const linkClient = await createLinkClient(server, participantId);
  await user.callApi('setRsvp', {
    eventId,
    headers: { 'idempotency-key': randomUUID() },
    body: { rsvp: 'going', dietaryNeedCounts: { vegan: 1 }, dietaryNote: 'Zephyrine avoids kiwi' },
  });
  const itemId = await createTestItem(user, testEvent, { quantityNeeded: 2 });
  await user.callApi('setItemClaim', { eventId, itemId, body: { quantity: 2 } });
  await addContent(user, eventId);
  await user.callApi('createReport', {
    eventId,
    body: { targetType: 'event', targetId: eventId, reason: `Call Zephyrine on ${user.phone}` },
  });

  const formerEvent = await createTestEvent(server);
  const { invitationResults } = await formerEvent.host.callApi('createInvitations', {
    eventId: formerEvent.eventId,
    headers: { 'idempotency-key': randomUUID() },
    body: { invitees: [{ phone: user.phone, contactName: 'Zephyrine', displayName: 'Zephyrine' }] },
  });
  const removal = {
    eventId: formerEvent.eventId,
    participantId: invitationResults[0].participantId,
  };
  await formerEvent.host.callApi('removeParticipant', removal);
  await formerEvent.host.callApi('blockParticipant', removal);
  await server.runPendingJobs();
  await addLinkGuest(server, await createTestEvent(server, { host: user }));
  const secondSession = await signInUser(server, 'Zephyrine', user.phone);
  const { closeCode } = await openTestSocket(server, secondSession);
  expect(await listTablesContaining('Zephyrine')).toEqual([
    'block',
    'participant',
    'profile',
    'report',
  ]);

  await user.callApi('deleteProfile');

  expect(await listTablesContaining('Zephyrine')).toEqual([]);
  expect(await listTablesContaining(user.phone.slice(2))).toEqual([]);
  expect(await listTablesContaining(`session:${user.userId}`)).toEqual([]);
  expect(await closeCode).toBe(CREDENTIAL_REVOKED_CLOSE_CODE);
  for (const client of [user, secondSession, linkClient]) {
    expect(await client.getOutcome('getEvent', { eventId })).toBe('UNAUTHENTICATED');
  }
  const detail = await host.callApi('getEvent', { eventId });
  expect(detail.participants).toMatchObject([{ role: 'host' }]);
  expect(detail.items).toMatchObject([{ name: 'Pies', remainingQuantity: 2 }]);
  expect((await host.callApi('listMessages', { eventId })).messages).toMatchObject([
    { authorName: 'Former member', body: 'See you there' },
  ]);
  expect((await host.callApi('listPhotos', { eventId })).photos).toMatchObject([
    { uploaderName: 'Former member' },
  ]);

  const newUser = await signInUser(server, 'Zoe', user.phone);
  expect(newUser.userId).not.toBe(user.userId);
  expect((await newUser.callApi('listEvents', { query: { period: 'upcoming' } })).events).toEqual(
    [],
  );
  expect((await newUser.callApi('listNotifications')).notifications).toEqual([]);
});

test('deletion removes hosted events and tells their guests, except after a handover', async () => {
  const deletedEvent = await createTestEvent(server, { name: 'Pie Swap' });
  const { host } = deletedEvent;
  const transferredEvent = await createTestEvent(server, { host });
  const guest = await addTestGuest(server, transferredEvent);
  await addTestGuest(server, deletedEvent, { user: guest });
  const linkGuest = await addLinkGuest(server, deletedEvent);
  await host.callApi('setParticipantRole', {
    eventId: transferredEvent.eventId,
    participantId: guest.participantId,
    body: { role: 'host' },
  });
  await server.runPendingJobs();

  await host.callApi('deleteProfile');
  await server.runPendingJobs();

  const { events } = await guest.callApi('listEvents', { query: { period: 'upcoming' } });
  expect(events).toMatchObject([{ id: transferredEvent.eventId, viewerRole: 'host' }]);
  expect((await guest.callApi('listNotifications')).notifications).toContainEqual(
    expect.objectContaining({ type: 'event-cancelled' }),
  );
  expect(server.smsSender.listEventSmsBodies(linkGuest.phone).at(-1)).toMatch(/cancelled/i);
});

test('deletion with shouldDeleteContent removes only that user’s messages and files', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await addContent(host, eventId);
  const initialFileCount = await countImageFiles();
  await addContent(guest, eventId);
  await guest.callApi('uploadAvatar', { body: createUploadForm(await createTestImage()) });
  expect(await countImageFiles()).toBeGreaterThan(initialFileCount);

  await guest.callApi('deleteProfile', { body: { shouldDeleteContent: true } });
  await server.runScheduledTasks();

  expect((await host.callApi('listMessages', { eventId })).messages).toMatchObject([
    { body: 'See you there', visibility: 'visible' },
    { body: '', visibility: 'deleted' },
  ]);
  expect((await host.callApi('listPhotos', { eventId })).photos).toMatchObject([
    { uploaderName: 'Alex' },
  ]);
  expect(await countImageFiles()).toBe(initialFileCount);
});

test('deletion with shouldDeleteContent leaves no preview of a photo that a link uploaded', async () => {
  const testEvent = await createTestEvent(server);
  const linkGuest = await addLinkGuest(server, testEvent);
  const { photo } = await linkGuest.callApi('uploadPhoto', {
    eventId: testEvent.eventId,
    headers: { 'idempotency-key': randomUUID() },
    body: createUploadForm(await createTestImage()),
  });
  expect(await listTablesContaining(photo.id)).toEqual(['idempotency_record', 'photo']);

  const user = await signInUser(server, 'Iris', linkGuest.phone);
  await user.callApi('deleteProfile', { body: { shouldDeleteContent: true } });
  expect(await listTablesContaining(photo.id)).toEqual([]);
});

test('deletion that races with the user’s own writes gives no server error and leaves no name', async () => {
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    const testEvent = await createTestEvent(server);
    const user = await signInUser(server, 'Guest');
    await addTestGuest(server, testEvent, { user, rsvp: 'pending' });
    await user.callApi('updateProfile', { body: { displayName: 'Quillon' } });
    const newEvent = {
      id: randomUUID(),
      name: 'Picnic',
      startsAt: '2027-07-01T12:00:00Z',
      timeZone: 'UTC',
    };

    const otherEvent = await createTestEvent(server);
    const { linkToken, participantId } = await joinByName(server, otherEvent);
    const token = await enableTestGroupLink(otherEvent);

    const responses = await Promise.all([
      user.sendRequest('deleteProfile'),
      user.sendRequest('deleteProfile'),
      user.sendRequest('setRsvp', { eventId: testEvent.eventId, body: { rsvp: 'going' } }),
      user.sendRequest('createEvent', { body: newEvent }),
      user.sendRequest('updateProfile', { body: { displayName: 'Quillon Marsh' } }),
      user.sendRequest('joinEventWithAccount', { body: { token, rsvp: 'going' } }),
      user.sendRequest('linkParticipantToAccount', {
        body: { tokens: [linkToken], participantId },
      }),
      user.sendRequest('registerPushDevice', { body: { token, platform: 'ios' } }),
    ]);
    expect(responses.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
  }
  expect(await listTablesContaining('Quillon')).toEqual([]);
});

test('the query count of a deletion does not depend on the number of events', async () => {
  async function countDeletionQueries(eventCount) {
    const user = await signInUser(server);
    for (let index = 0; index < eventCount; index += 1) {
      await addLinkGuest(server, await createTestEvent(server, { host: user }));
      await addTestGuest(server, await createTestEvent(server), { user });
    }
    return server.countQueries(() => user.callApi('deleteProfile'));
  }
  expect(await countDeletionQueries(4)).toBe(await countDeletionQueries(1));
});
