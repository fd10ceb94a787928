import { expect, test } from 'vitest';
import { addLinkGuest, addTestGuest, createTestEvent } from '../../../testing/test-data';
import { claimNewItem } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer();

async function addLinkGuests(testEvent, rsvps) {
  const guests = await Promise.all(rsvps.map((rsvp) => addLinkGuest(server, testEvent, { rsvp })));
  await server.runPendingJobs();
  return guests;
}

async function readCalendarProperties(user, eventId) {
  const fileText = (await user.callApi('getCalendarFile', { eventId })).toString();
  const lines = fileText.replaceAll('\r\n ', '').trim().split('\r\n');
  return Object.fromEntries(lines.map((line) => line.match(/^([^:]+):(.*)$/).slice(1)));
}

test('moving the start by a day keeps 5 RSVPs and 4 claims', async () => {
  const testEvent = await createTestEvent(server, { startsAt: '2027-06-05T20:00Z' });
  const { eventId, host } = testEvent;
  const guests = await addLinkGuests(testEvent, ['going', 'going', 'going', 'maybe', 'declined']);
  for (const guest of guests.slice(0, 4)) await claimNewItem(guest, eventId, 'Pie');
  const initialDetail = await host.callApi('getEvent', { eventId });
  await host.callApi('updateEvent', { eventId, body: { startsAt: '2027-06-06T20:00Z' } });

  const { event, participants, items } = await host.callApi('getEvent', { eventId });
  expect(event).toMatchObject({
    startsAt: '2027-06-06T20:00:00.000Z',
    locationText: '14 Alder Lane',
  });
  expect(participants).toMatchObject(
    initialDetail.participants.map(({ id, rsvp }) => ({ id, rsvp })),
  );
  expect(items.flatMap(({ claims }) => claims)).toHaveLength(4);
});

test('a new time sends one notice with both times to each guest who has not declined', async () => {
  const testEvent = await createTestEvent(server, { startsAt: '2027-06-05T16:00-04:00' });
  const { eventId, host } = testEvent;
  const guests = await addLinkGuests(testEvent, ['going', 'going', 'maybe', 'pending', 'declined']);
  async function collectNotices(body) {
    await host.callApi('updateEvent', { eventId, body });
    await server.runPendingJobs();
    return guests.flatMap(({ phone }) => server.smsSender.listEventSmsBodies(phone).slice(1));
  }

  expect(
    await collectNotices({ description: 'Bring a chair', startsAt: '2027-06-05T20:00Z' }),
  ).toEqual([]);
  const notices = await collectNotices({ startsAt: '2027-06-05T14:00-04:00' });
  expect(notices).toEqual(Array(4).fill(expect.stringMatching(/^(?=.*4:00 PM)(?=.*2:00 PM)/s)));
});

test('an event in progress keeps its start, and its end can move or be cleared', async () => {
  const times = { startsAt: '2027-06-02T12:00Z', endsAt: '2027-06-02T15:00Z' };
  const { eventId, host } = await createTestEvent(server, times);
  const submitChanges = (body) => host.getOutcome('updateEvent', { eventId, body });
  server.clock.setTime('2027-06-02T13:00Z');

  expect(await submitChanges({ ...times, name: 'Renamed' })).toBe('OK');
  expect(await submitChanges({ startsAt: '2027-06-02T12:30Z' })).toBe('START_NOT_IN_FUTURE');
  expect(await submitChanges({ startsAt: '2027-06-02T16:00Z' })).toBe('END_NOT_AFTER_START');
  expect(await submitChanges({ endsAt: null })).toBe('OK');
  expect((await host.callApi('getEvent', { eventId })).event).toMatchObject({
    name: 'Renamed',
    endsAt: null,
  });
});

test('a guest confirms only the revision that they saw', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  async function confirmRevision(scheduleRevision) {
    await guest.callApi('confirmScheduleChange', { eventId, body: { scheduleRevision } });
    const { participants } = await host.callApi('getEvent', { eventId });
    return participants.map((participant) => participant.confirmedScheduleRevision);
  }
  await host.callApi('updateEvent', { eventId, body: { locationText: 'The park' } });
  await host.callApi('updateEvent', { eventId, body: { locationText: 'The hall' } });

  expect((await guest.callApi('getEvent', { eventId })).event).toMatchObject({
    scheduleRevision: 2,
    previousSchedule: { locationText: 'The park' },
  });
  expect(await confirmRevision(1)).toEqual([2, 1]);
  expect(await confirmRevision(99)).toEqual([2, 2]);
  expect(await confirmRevision(0)).toEqual([2, 2]);
});

test('only a host confirms a change for another guest', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const { participantId } = await addTestGuest(server, testEvent);
  await host.callApi('updateEvent', { eventId, body: { locationText: 'The park' } });
  const request = { eventId, body: { scheduleRevision: 1, participantId } };

  expect(await guest.getOutcome('confirmScheduleChange', request)).toBe('FORBIDDEN');
  expect(await host.getOutcome('confirmScheduleChange', request)).toBe('OK');
  const { participants } = await host.callApi('getEvent', { eventId });
  expect(
    participants.filter((participant) => participant.confirmedScheduleRevision === 0),
  ).toMatchObject([{ id: guest.participantId }]);
});

test('a calendar file keeps its UID, raises its SEQUENCE and escapes user text', async () => {
  const { eventId, host } = await createTestEvent(server, {
    name: 'Soup; bread, pie\u0007',
    description: 'One\r\nATTENDEE:mailto:a@example.com',
  });
  const firstExport = await readCalendarProperties(host, eventId);
  await host.callApi('updateEvent', { eventId, body: { startsAt: '2027-07-01T22:00Z' } });
  const secondExport = await readCalendarProperties(host, eventId);

  expect(secondExport).toMatchObject({
    UID: firstExport.UID,
    DTSTART: '20270701T220000Z',
    SUMMARY: 'Soup\\; bread\\, pie',
    DESCRIPTION: 'One\\nATTENDEE:mailto:a@example.com',
    STATUS: 'CONFIRMED',
  });
  expect(Number(secondExport.SEQUENCE)).toBeGreaterThan(Number(firstExport.SEQUENCE));
  await host.callApi('cancelEvent', { eventId });
  expect((await readCalendarProperties(host, eventId)).STATUS).toBe('CANCELLED');
});
