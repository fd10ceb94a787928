import { describe, expect, test } from 'vitest';
import { addLinkGuest, addTestGuest, createTestEvent } from '../../../testing/test-data';
import { claimNewItem } from '../../../testing/test-items';
import { listPushBodies, registerTestDevice } from '../../../testing/test-notifications';
import { getGuestRow } from '../../../testing/test-participants';
import { createTestServer, TEST_START_TIME } from '../../../testing/test-server';
import { setSmsOptOut } from '../notifications/sms/sms-opt-out';

const server = await createTestServer();

function listSmsBodies({ phone }, expectedText) {
  return server.smsSender.listEventSmsBodies(phone).filter((body) => body.includes(expectedText));
}

describe('reminding pending guests', () => {
  const countReminders = (guest) => listSmsBodies(guest, 'Reminder: Alex invited you').length;

  /** Returns `remindedCount`, or the error code. */
  async function sendReminders({ eventId, host }, { participantId } = {}) {
    const { body } = await host.sendRequest('sendReminders', { eventId, body: { participantId } });
    await server.runPendingJobs();
    return body.remindedCount ?? body.code;
  }

  test('reaches only pending guests who are due and have a number', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    await host.callApi('createInvitations', {
      eventId,
      body: { invitees: [{ displayName: 'June' }] },
    });
    const goingGuest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
    expect(await sendReminders(testEvent)).toBe(0);

    const guests = [await addLinkGuest(server, testEvent), await addLinkGuest(server, testEvent)];
    expect(await sendReminders(testEvent, guests[0])).toBe(1);
    expect(await sendReminders(testEvent, guests[0])).toBe('ALREADY_REMINDED');
    expect(await sendReminders(testEvent, goingGuest)).toBe(0);
    expect(await sendReminders(testEvent)).toBe(1);
    expect([...guests, goingGuest].map(countReminders)).toEqual([1, 1, 0]);
    expect(await getGuestRow(testEvent, guests[0])).toMatchObject({
      lastRemindedAt: TEST_START_TIME,
      reminderCount: 1,
    });
  });

  test('refuses a participant of another event', async () => {
    const otherGuest = await addLinkGuest(server, await createTestEvent(server));
    expect(await sendReminders(await createTestEvent(server), otherGuest)).toBe('NOT_FOUND');
  });

  test('is possible once in 12 hours and 3 times in all', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    const outcomes = [];
    for (const duration of [
      {},
      { hours: 12, seconds: -1 },
      { seconds: 1 },
      { hours: 12 },
      { hours: 12 },
    ]) {
      server.clock.advanceTime(duration);
      outcomes.push(await sendReminders(testEvent));
    }
    expect(outcomes).toEqual([1, 'ALREADY_REMINDED', 1, 1, 'REMINDER_LIMIT_REACHED']);
    expect(countReminders(guest)).toBe(3);
  });

  test('sends one SMS for two simultaneous requests', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    const outcomes = await Promise.all([sendReminders(testEvent), sendReminders(testEvent)]);
    expect(outcomes.sort()).toEqual([1, 'ALREADY_REMINDED']);
    expect(countReminders(guest)).toBe(1);
  });

  test('does not use up a reminder whose send fails', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    await sendReminders(testEvent);
    server.clock.advanceTime({ hours: 12 });
    server.smsSender.failureKindByPhone.set(guest.phone, 'permanent');
    await sendReminders(testEvent);
    expect(await getGuestRow(testEvent, guest)).toMatchObject({
      deliveryStatus: 'failed',
      lastRemindedAt: TEST_START_TIME,
      reminderCount: 1,
    });

    server.smsSender.failureKindByPhone.clear();
    expect(await sendReminders(testEvent)).toBe(1);
    expect(await getGuestRow(testEvent, guest)).toMatchObject({
      deliveryStatus: 'sent',
      reminderCount: 2,
    });
  });

  test('drops a queued reminder once the guest has responded', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addLinkGuest(server, testEvent);
    await host.callApi('sendReminders', { eventId, body: {} });
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
    await server.runPendingJobs();
    expect(countReminders(guest)).toBe(0);
    expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('sent');
  });

  test('sends neither a push nor an SMS when the toggle is off, and does not tell the host', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    await guest.callApi('updateProfile', { body: { isReminderNotificationEnabled: false } });
    await sendReminders(testEvent);
    const token = await registerTestDevice(guest);
    server.clock.advanceTime({ hours: 12 });
    await sendReminders(testEvent);

    expect(countReminders(guest)).toBe(0);
    expect(listPushBodies(server, token)).toEqual([]);
    expect(await getGuestRow(testEvent, guest)).toMatchObject({
      deliveryStatus: 'sent',
      reminderCount: 2,
    });
  });
});

describe('the day-before reminder', () => {
  const listReminders = (guest) => listSmsBodies(guest, 'is tomorrow');

  function createAucklandEvent() {
    return createTestEvent(server, {
      startsAt: '2027-06-12T09:00+12:00',
      timeZone: 'Pacific/Auckland',
    });
  }

  async function deliverAt(aucklandTime) {
    server.clock.setTime(`${aucklandTime}+12:00`);
    await Promise.all([server.runScheduledTasks(), server.runScheduledTasks()]);
    await server.runPendingJobs();
  }

  test("is sent once, in daytime in the event's zone, and names the claims", async () => {
    const testEvent = await createAucklandEvent();
    const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
    await claimNewItem(guest, testEvent.eventId, 'Pies', 2);
    await claimNewItem(guest, testEvent.eventId, 'Cider');
    const token = await registerTestDevice(await addTestGuest(server, testEvent));

    for (const time of ['2027-06-10T12:00', '2027-06-11T09:59']) await deliverAt(time);
    expect(listReminders(guest)).toEqual([]);
    for (const time of ['2027-06-11T10:00', '2027-06-11T15:00']) await deliverAt(time);
    expect(listReminders(guest)).toEqual([
      expect.stringContaining("You're bringing Pies (2) and Cider."),
    ]);
    expect(listPushBodies(server, token)).toEqual([
      expect.stringContaining('Sat, Jun 12 · 9:00 AM'),
    ]);
  });

  test('is not sent at night when the server has missed the daytime', async () => {
    const guest = await addLinkGuest(server, await createAucklandEvent(), { rsvp: 'going' });
    await deliverAt('2027-06-11T20:00');
    expect(listReminders(guest)).toEqual([]);
  });

  test('is dropped when an outage delays it into the day of the event', async () => {
    const guest = await addLinkGuest(server, await createAucklandEvent(), { rsvp: 'going' });
    server.smsSender.failureKindByPhone.set(guest.phone, 'retryable');
    await deliverAt('2027-06-11T19:00');
    server.smsSender.failureKindByPhone.clear();
    await deliverAt('2027-06-12T00:00');
    expect(listReminders(guest)).toEqual([]);
  });

  test('follows a start that moves to another day, and is not repeated for another hour', async () => {
    const testEvent = await createAucklandEvent();
    const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
    const moveStart = (startsAt) =>
      testEvent.host.callApi('updateEvent', { eventId: testEvent.eventId, body: { startsAt } });

    await moveStart('2027-06-14T09:00+12:00');
    await deliverAt('2027-06-11T12:00');
    await deliverAt('2027-06-13T12:00');
    await moveStart('2027-06-14T18:00+12:00');
    await deliverAt('2027-06-13T13:00');
    await moveStart('2027-06-20T18:00+12:00');
    await deliverAt('2027-06-19T12:00');
    expect(listReminders(guest)).toEqual([
      expect.stringContaining('Mon 14 June'),
      expect.stringContaining('Sun 20 June'),
    ]);
  });

  test('skips other RSVPs, a toggle that is off, an opt-out and a cancelled event', async () => {
    const testEvent = await createAucklandEvent();
    const toggledGuest = await addTestGuest(server, testEvent);
    await toggledGuest.callApi('updateProfile', { body: { isReminderNotificationEnabled: false } });
    const optedOutGuest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
    await setSmsOptOut(server.context, optedOutGuest.phone, true);
    const cancelledEvent = await createAucklandEvent();
    const guests = [toggledGuest, optedOutGuest, await addTestGuest(server, cancelledEvent)];
    await cancelledEvent.host.callApi('cancelEvent', { eventId: cancelledEvent.eventId });
    for (const rsvp of ['pending', 'maybe', 'declined'])
      guests.push(await addLinkGuest(server, testEvent, { rsvp }));

    await deliverAt('2027-06-11T12:00');
    expect(guests.flatMap(listReminders)).toEqual([]);
  });
});
