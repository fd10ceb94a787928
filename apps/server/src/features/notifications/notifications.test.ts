import { NOTIFICATION_PAGE_SIZE } from '@potluck/contract/notifications';
import { describe, expect, test } from 'vitest';
import { sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestCohost,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '../../../testing/test-data';
import { claimNewItem } from '../../../testing/test-items';
import {
  listNotifications,
  listPushBodies,
  registerTestDevice,
} from '../../../testing/test-notifications';
import { getGuestRow } from '../../../testing/test-participants';
import { createTestServer, TEST_PUBLIC_URL } from '../../../testing/test-server';

const server = await createTestServer();
const listSmsBodies = ({ phone }) => server.smsSender.listEventSmsBodies(phone);

describe('invitations', () => {
  test('go by push to a device and by SMS to everyone else, and both show as sent', async () => {
    const testEvent = await createTestEvent(server);
    const user = await signInUser(server, 'Noor');
    const token = await registerTestDevice(user);
    const phoneGuest = await addTestGuest(server, testEvent, { user, rsvp: 'pending' });
    const browserGuest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    const linkGuest = await addLinkGuest(server, testEvent);
    expect((await getGuestRow(testEvent, linkGuest)).deliveryStatus).toBe('queued');
    await server.runPendingJobs();

    expect(server.pushSender.listPushMessages(token)).toEqual([
      {
        token,
        title: 'Saturday Supper',
        body: 'Alex invited you. Tue, Jun 8 · 8:00 AM EDT. Can you come?',
        channelId: 'events',
        data: { type: 'invitation-received', eventId: testEvent.eventId, isEventDeleted: false },
      },
    ]);
    expect(listSmsBodies(phoneGuest)).toEqual([]);
    expect(listSmsBodies(browserGuest)).toHaveLength(1);
    expect(listSmsBodies(linkGuest)).toEqual([
      expect.stringContaining(`${TEST_PUBLIC_URL}/i/${linkGuest.smsLinkToken}`),
    ]);
    for (const guest of [phoneGuest, browserGuest, linkGuest]) {
      expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('sent');
    }
  });

  test('count as read once they are answered', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    expect(await listNotifications(guest)).toMatchObject([{ isRead: false }]);
    await guest.callApi('setRsvp', { eventId: testEvent.eventId, body: { rsvp: 'maybe' } });
    expect(await listNotifications(guest)).toMatchObject([{ isRead: true }]);
  });

  test('appear in the Activity of an account that is created later', async () => {
    const { phone } = await addLinkGuest(server, await createTestEvent(server));
    expect(await listNotifications(await signInUser(server, 'Iris', phone))).toMatchObject([
      {
        type: 'invitation-received',
        actorName: 'Alex',
        eventName: 'Saturday Supper',
        isRead: false,
      },
    ]);
  });

  test('send no SMS when the host passes the links on, and do not reveal an account', async () => {
    const testEvent = await createTestEvent(server);
    const user = await signInUser(server, 'Noor');
    const token = await registerTestDevice(user);
    const { invitationResults } = await testEvent.host.callApi('createInvitations', {
      eventId: testEvent.eventId,
      body: { invitees: [{ phone: user.phone }, { phone: generatePhone() }], shouldSendSms: false },
    });
    await server.runPendingJobs();

    expect(listPushBodies(server, token)).toHaveLength(1);
    for (const guest of invitationResults) {
      expect(listSmsBodies(guest)).toEqual([]);
      expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('none');
    }
  });

  test('from a blocked host silently do not arrive, nor does anything that follows', async () => {
    const firstEvent = await createTestEvent(server);
    const { host } = firstEvent;
    const user = await addTestGuest(server, firstEvent);
    await server.runPendingJobs();
    await user.callApi('blockParticipant', {
      eventId: firstEvent.eventId,
      participantId: host.participantId,
    });

    const secondEvent = await createTestEvent(server, { host });
    const guest = await addTestGuest(server, secondEvent, { user, rsvp: 'pending' });
    await host.callApi('sendReminders', { eventId: secondEvent.eventId, body: {} });
    await server.runPendingJobs();
    expect((await getGuestRow(secondEvent, guest)).deliveryStatus).toBe('sent');
    await host.callApi('deleteEvent', { eventId: secondEvent.eventId });
    await server.runPendingJobs();

    expect(listSmsBodies(user)).toHaveLength(1);
    expect(await listNotifications(user)).toMatchObject([{ eventId: firstEvent.eventId }]);
  });
});

describe('RSVPs', () => {
  test('Going, Going, Maybe gives the host 2 notifications and 2 pushes', async () => {
    const testEvent = await createTestEvent(server);
    const token = await registerTestDevice(testEvent.host);
    const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    for (const rsvp of ['going', 'going', 'maybe']) {
      await guest.callApi('setRsvp', { eventId: testEvent.eventId, body: { rsvp } });
    }
    await server.runPendingJobs();

    expect(await listNotifications(testEvent.host)).toMatchObject([
      { rsvp: 'maybe' },
      { rsvp: 'going' },
    ]);
    expect(listPushBodies(server, token)).toEqual(['Noor is going.', 'Noor might come.']);
  });

  test('a decline tells the host and a co-host which items were released, never by SMS', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addTestGuest(server, testEvent);
    const cohost = await addTestCohost(server, testEvent, { displayName: 'Sam' });
    await claimNewItem(guest, eventId, 'Pies', 2);
    const token = await registerTestDevice(cohost);
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
    await server.runPendingJobs();

    expect(listPushBodies(server, token)).toEqual([
      'Noor is not going. No longer bringing Pies (2).',
    ]);
    expect(server.pushSender.listPushMessages(token)[0].data.hasReleasedClaims).toBe(true);
    expect((await listNotifications(host))[0].releasedClaims).toEqual([
      { itemName: 'Pies', quantity: 2 },
    ]);
    expect(listSmsBodies(host)).toEqual([]);
  });
});

test('moving 16:00 to 14:00 sends 4 notices with both times, and a description edit none', async () => {
  const testEvent = await createTestEvent(server, { startsAt: '2027-06-12T20:00:00.000Z' });
  const { eventId, host } = testEvent;
  const guests = [await addLinkGuest(server, testEvent)];
  for (const rsvp of ['going', 'going', 'maybe', 'declined']) {
    guests.push(await addTestGuest(server, testEvent, { rsvp }));
  }
  await host.callApi('updateEvent', { eventId, body: { description: 'Bring a chair' } });
  await host.callApi('updateEvent', { eventId, body: { startsAt: '2027-06-12T18:00:00.000Z' } });
  await server.runPendingJobs();

  const notices = guests.map((guest) =>
    listSmsBodies(guest).filter((body) => body.includes('changed')),
  );
  expect(notices.map(({ length }) => length)).toEqual([1, 1, 1, 1, 0]);
  for (const notice of notices.flat())
    expect(notice).toMatch(/2:00 PM EDT \(was Sat 12 June, 4:00 PM EDT\)/);
  expect(await listNotifications(host, 'event-changed')).toEqual([]);
});

describe('cancellations', () => {
  test.each(
    [['cancelEvent'], ['deleteEvent'], ['cancelEvent', 'deleteEvent']].map((names) => [names]),
  )('%j notifies each guest once', async (endpointNames) => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addTestGuest(server, testEvent);
    const linkGuest = await addLinkGuest(server, testEvent);
    await server.runPendingJobs();
    const token = await registerTestDevice(guest);
    for (const endpointName of endpointNames) await host.callApi(endpointName, { eventId });
    await server.runPendingJobs();

    const isEventDeleted = endpointNames.includes('deleteEvent');
    const linkText = isEventDeleted
      ? ''
      : ` Details: ${TEST_PUBLIC_URL}/i/${linkGuest.smsLinkToken}`;
    expect(listSmsBodies(linkGuest).slice(1)).toEqual([
      `Alex cancelled Saturday Supper on Tue 8 June, 8:00 AM EDT.${linkText}`,
    ]);
    expect(listPushBodies(server, token)).toEqual([expect.stringContaining('Alex cancelled')]);
    expect(await listNotifications(guest, 'event-cancelled')).toMatchObject([
      { eventId, eventName: 'Saturday Supper', isEventDeleted },
    ]);
    const rows = await server.database.selectFrom('notification').selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(/Alex|Noor|Iris|\+1/);
  });

  test('deleting a past event notifies nobody', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addTestGuest(server, testEvent);
    server.clock.advanceTime({ days: 8 });
    await testEvent.host.callApi('deleteEvent', { eventId: testEvent.eventId });
    expect(await listNotifications(guest)).toEqual([]);
  });
});

test('Activity pages from the newest, and marking it read affects only the caller', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const pendingGuest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  for (let index = 0; index < NOTIFICATION_PAGE_SIZE; index += 1) {
    await guest.callApi('setRsvp', { eventId, body: { rsvp: index % 2 ? 'going' : 'maybe' } });
  }
  const [, secondNewest] = await listNotifications(host);
  await host.callApi('markNotificationsRead', { body: { throughId: secondNewest.id } });

  const firstPage = await host.callApi('listNotifications');
  expect(firstPage.hasMore).toBe(true);
  expect(firstPage.notifications.map(({ isRead }) => isRead)).toEqual([
    false,
    ...Array(NOTIFICATION_PAGE_SIZE - 1).fill(true),
  ]);
  expect(
    await host.callApi('listNotifications', {
      query: { beforeId: firstPage.notifications.at(-1).id },
    }),
  ).toMatchObject({
    hasMore: false,
    notifications: [{ rsvp: 'going', isRead: true }],
  });
  expect(await listNotifications(pendingGuest)).toMatchObject([{ isRead: false }]);
});

test('the statements of a notifying write do not depend on the guest count', async () => {
  async function countWriteQueries(guestCount) {
    const { eventId, host } = await createTestEvent(server);
    const invitees = Array.from({ length: guestCount }, () => ({ phone: generatePhone() }));
    return server.countQueries(async () => {
      await host.callApi('createInvitations', { eventId, body: { invitees } });
      await host.callApi('sendReminders', { eventId, body: {} });
      await sendTestMessage(host, { eventId }, 'Hello');
      await host.callApi('updateEvent', { eventId, body: { locationText: 'The park' } });
      await host.callApi('cancelEvent', { eventId });
    });
  }
  expect(await countWriteQueries(30)).toBe(await countWriteQueries(1));
});

test("notifications are pruned after 90 days, and an invitee's number 180 days after the event", async () => {
  const testEvent = await createTestEvent(server, { endsAt: '2027-06-08T14:00:00.000Z' });
  const guest = await addTestGuest(server, testEvent);
  const linkGuest = await addLinkGuest(server, testEvent);
  const pendingGuest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  async function pruneAt(instant) {
    server.clock.setTime(instant);
    await server.runScheduledTasks();
  }
  async function listPhones() {
    const host = await signInUser(server, 'Alex', testEvent.host.phone);
    const guestRows = await Promise.all(
      [guest, linkGuest].map((participant) => getGuestRow({ ...testEvent, host }, participant)),
    );
    return guestRows.map(({ phone }) => phone);
  }

  await pruneAt('2027-08-30T11:59:00.000Z');
  for (const user of [guest, pendingGuest]) expect(await listNotifications(user)).toHaveLength(1);
  await pruneAt('2027-08-30T12:00:00.000Z');
  expect(await listNotifications(guest)).toEqual([]);
  expect(await listNotifications(pendingGuest)).toHaveLength(1);
  await pruneAt('2027-09-06T12:00:00.000Z');
  expect(await listNotifications(pendingGuest)).toEqual([]);

  await pruneAt('2027-12-05T13:59:00.000Z');
  expect(await listPhones()).toEqual([guest.phone, linkGuest.phone]);
  await pruneAt('2027-12-05T14:00:00.000Z');
  expect(await listPhones()).toEqual([guest.phone, null]);
});
