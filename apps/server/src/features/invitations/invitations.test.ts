import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '../../../testing/test-data';
import { createTestItem } from '../../../testing/test-items';
import { listParticipants } from '../../../testing/test-participants';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';

const server = await createTestServer();

async function inviteGuests({ eventId, host }, invitees, options = {}) {
  const response = await host.callApi('createInvitations', {
    eventId,
    body: { invitees, ...options },
  });
  return response.invitationResults;
}

function generateNamedInvitees(length) {
  return Array.from({ length }, (_value, index) => ({ contactName: `Guest ${index}` }));
}

function setRole({ eventId, host }, { participantId }, role) {
  return host.getOutcome('setParticipantRole', { eventId, participantId, body: { role } });
}

describe('createInvitations', () => {
  test('invites each number once and gives a reason for each skipped entry', async () => {
    const testEvent = await createTestEvent(server);
    const phones = [
      '(202) 555-0143',
      '\u202D+1 202 555 0143\u202C',
      testEvent.host.phone,
      '202.555.0144',
      '555-0123',
    ];
    const results = await inviteGuests(
      testEvent,
      phones.map((phone) => ({ phone })),
    );

    expect(results).toMatchObject([
      { invitationStatus: 'invited', phone: '+12025550143' },
      { invitationStatus: 'alreadyInvited', participantId: results[0].participantId },
      { invitationStatus: 'ownNumber' },
      { invitationStatus: 'invited', phone: '+12025550144' },
      { invitationStatus: 'invalidNumber', phone: null, reason: 'tooShort' },
    ]);
    expect((await listParticipants(testEvent)).map(({ rsvp }) => rsvp)).toEqual([
      'going',
      'pending',
      'pending',
    ]);
    await server.runPendingJobs();
    expect(server.smsSender.listEventSmsBodies('+12025550143')).toEqual([
      expect.stringContaining('/i/'),
    ]);
  });

  test("reads national numbers in defaultRegion, else in the host's region", async () => {
    const testEvent = await createTestEvent(server, {
      host: await signInUser(server, 'Ada', '+447400123456'),
    });
    expect(await inviteGuests(testEvent, [{ phone: '07400 123457' }])).toMatchObject([
      { phone: '+447400123457' },
    ]);
    expect(
      await inviteGuests(testEvent, [{ phone: '06 12 34 56 78' }], { defaultRegion: 'fr' }),
    ).toMatchObject([{ phone: '+33612345678' }]);
  });

  test('shows neither the profile name nor contactName of an invited number as displayName', async () => {
    const testEvent = await createTestEvent(server);
    const { phone } = await signInUser(server, 'Profile Name');
    await inviteGuests(testEvent, [{ phone, contactName: 'Noor (dentist)' }]);
    expect((await listParticipants(testEvent))[1]).toMatchObject({
      displayName: 'Guest',
      hasAccountActed: false,
    });
  });

  test('adds a guest by name alone, and refuses an invitee with neither name nor phone', async () => {
    const testEvent = await createTestEvent(server);
    await inviteGuests(testEvent, [{ contactName: 'Grandma June' }]);
    await expect(inviteGuests(testEvent, [{ contactName: ' ' }])).rejects.toThrow('INVALID_INPUT');
    await expect(inviteGuests(testEvent, [null])).rejects.toThrow('INVALID_INPUT');
    expect((await listParticipants(testEvent)).slice(1)).toMatchObject([
      { displayName: 'Grandma June', phone: null, deliveryStatus: 'none' },
    ]);
  });

  test('sends no SMS when shouldSendSms is false', async () => {
    const phone = generatePhone();
    await inviteGuests(await createTestEvent(server), [{ phone }], { shouldSendSms: false });
    await server.runPendingJobs();
    expect(server.smsSender.listEventSmsBodies(phone)).toEqual([]);
  });

  test('repeats the first response for an idempotency key without storing the number', async () => {
    const { eventId, host } = await createTestEvent(server);
    const phone = generatePhone();
    const request = {
      eventId,
      headers: { 'idempotency-key': randomUUID() },
      body: { invitees: [{ phone }, { contactName: 'June' }] },
    };
    const firstResponse = await host.callApi('createInvitations', request);
    expect(await host.callApi('createInvitations', request)).toEqual(firstResponse);
    const records = await server.database.selectFrom('idempotencyRecord').selectAll().execute();
    expect(JSON.stringify(records)).not.toContain(phone);
  });

  test('accepts 1,000 participants with a constant query count, and refuses one more', async () => {
    const testEvent = await createTestEvent(server);
    const singleQueryCount = await server.countQueries(() =>
      inviteGuests(testEvent, generateNamedInvitees(1)),
    );
    const batchQueryCount = await server.countQueries(() =>
      inviteGuests(testEvent, generateNamedInvitees(998)),
    );
    expect(batchQueryCount).toBe(singleQueryCount);
    await expect(inviteGuests(testEvent, generateNamedInvitees(1))).rejects.toThrow(
      'PARTICIPANT_LIMIT_REACHED',
    );
    expect(await listParticipants(testEvent)).toHaveLength(1000);
  });
});

describe('removal', () => {
  test('releases claims, revokes links, closes link sockets and allows a new invitation', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guests = [await addTestGuest(server, testEvent), await addLinkGuest(server, testEvent)];
    await createTestItem(
      guests[0],
      { eventId },
      { name: 'Pie', quantityNeeded: 1, claimQuantity: 1 },
    );
    const linkSocket = await openTestSocket(server, guests[1], `?eventId=${eventId}`);

    await host.callApi('removeParticipants', {
      eventId,
      body: { participantIds: guests.map(({ participantId }) => participantId) },
    });

    expect(await host.callApi('getEvent', { eventId })).toMatchObject({
      participants: [{ role: 'host' }],
      items: [{ claims: [] }],
    });
    expect(await guests[0].getOutcome('getEvent', { eventId })).toBe('EVENT_NOT_FOUND');
    expect(await guests[1].getOutcome('getEvent', { eventId })).toBe('UNAUTHENTICATED');
    expect(await linkSocket.closeCode).toBe(4401);
    expect(await inviteGuests(testEvent, [{ phone: guests[0].phone }])).toMatchObject([
      { invitationStatus: 'invited' },
    ]);
    expect((await guests[0].callApi('getEvent', { eventId })).viewer.rsvp).toBe('pending');
  });

  test('removes nobody when the batch names the host or a participant of another event', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addLinkGuest(server, testEvent);
    const foreignGuest = await addLinkGuest(server, await createTestEvent(server));
    const removeWithGuest = ({ participantId }) =>
      host.getOutcome('removeParticipants', {
        eventId,
        body: { participantIds: [guest.participantId, participantId] },
      });
    expect(await removeWithGuest(host)).toBe('FORBIDDEN');
    expect(await removeWithGuest(foreignGuest)).toBe('NOT_FOUND');
    expect(await listParticipants(testEvent)).toHaveLength(2);
  });

  test('a guest added by name keeps their RSVP when given a number, and links to its account', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const { invitationResults } = await host.callApi('createInvitations', {
      eventId,
      body: { invitees: [{ contactName: 'Grandma June' }] },
    });
    const params = { eventId, participantId: invitationResults[0].participantId };
    await host.callApi('setRsvp', { ...params, body: { rsvp: 'going' } });
    const addPhone = (phone) =>
      host.getOutcome('correctParticipantPhone', { ...params, body: { phone } });
    const user = await signInUser(server);

    expect(await addPhone(host.phone)).toBe('PHONE_ALREADY_INVITED');
    expect(await addPhone(user.phone)).toBe('OK');

    expect((await listParticipants(testEvent)).slice(1)).toMatchObject([
      { id: params.participantId, phone: user.phone, displayName: 'Grandma June', rsvp: 'going' },
    ]);
    expect((await user.callApi('getEvent', { eventId })).viewerParticipantId).toBe(
      params.participantId,
    );
    await server.runPendingJobs();
    expect(server.smsSender.listEventSmsBodies(user.phone)).toHaveLength(1);
  });

  test('correcting a number replaces the invitation, or changes nothing when refused', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addLinkGuest(server, testEvent, { rsvp: 'declined' });
    const correctPhone = (phone) =>
      host.getOutcome('correctParticipantPhone', {
        eventId,
        participantId: guest.participantId,
        body: { phone },
      });

    expect(await correctPhone('555')).toBe('INVALID_PHONE_NUMBER');
    expect(await correctPhone(guest.phone)).toBe('PHONE_ALREADY_INVITED');
    expect(await correctPhone(host.phone)).toBe('PHONE_ALREADY_INVITED');
    expect(await guest.getOutcome('getEvent', { eventId })).toBe('OK');

    const phone = generatePhone();
    expect(await correctPhone(phone)).toBe('OK');
    expect(await guest.getOutcome('getEvent', { eventId })).toBe('UNAUTHENTICATED');
    expect((await listParticipants(testEvent)).slice(1)).toMatchObject([
      { phone, displayName: 'Iris', rsvp: 'pending' },
    ]);
    await server.runPendingJobs();
    expect(server.smsSender.listEventSmsBodies(phone)).toHaveLength(1);
    expect(server.smsSender.listEventSmsBodies(guest.phone)).toEqual([]);
  });
});

describe('setParticipantRole', () => {
  test('requires an account that has acted and has not declined', async () => {
    const testEvent = await createTestEvent(server);
    expect(await setRole(testEvent, await addLinkGuest(server, testEvent), 'cohost')).toBe(
      'ROLE_REQUIRES_ACCOUNT',
    );
    expect(
      await setRole(
        testEvent,
        await addTestGuest(server, testEvent, { rsvp: 'pending' }),
        'cohost',
      ),
    ).toBe('ROLE_REQUIRES_ACCOUNT');
    expect(
      await setRole(testEvent, await addTestGuest(server, testEvent, { rsvp: 'declined' }), 'host'),
    ).toBe('ROLE_RECIPIENT_DECLINED');
    expect(await setRole(testEvent, testEvent.host, 'guest')).toBe('FORBIDDEN');
  });

  test('a co-host invites and removes guests, but neither appoints nor removes co-hosts', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId } = testEvent;
    const cohost = await addTestGuest(server, testEvent);
    const secondCohost = await addTestGuest(server, testEvent);
    await setRole(testEvent, cohost, 'cohost');
    expect(await setRole({ eventId, host: cohost }, secondCohost, 'cohost')).toBe('FORBIDDEN');
    await setRole(testEvent, secondCohost, 'cohost');

    const [{ participantId }] = await inviteGuests({ eventId, host: cohost }, [
      { phone: generatePhone() },
    ]);
    expect(await cohost.getOutcome('removeParticipant', { eventId, participantId })).toBe('OK');
    expect(
      await cohost.getOutcome('removeParticipant', {
        eventId,
        participantId: secondCohost.participantId,
      }),
    ).toBe('FORBIDDEN');
  });

  test('a handover makes the recipient a going host and the previous host a co-host', async () => {
    const testEvent = await createTestEvent(server);
    const recipient = await addTestGuest(server, testEvent, { rsvp: 'maybe' });
    expect(await setRole(testEvent, recipient, 'host')).toBe('OK');

    expect(await listParticipants(testEvent)).toMatchObject([
      { id: recipient.participantId, role: 'host', rsvp: 'going' },
      { role: 'cohost' },
    ]);
    const event = await server.database
      .selectFrom('event')
      .select('hostId')
      .where('id', '=', testEvent.eventId)
      .executeTakeFirst();
    expect(event.hostId).toBe(recipient.userId);
  });
});

test('the numbers of invitees without an account are erased 180 days after the event', async () => {
  const testEvent = await createTestEvent(server, { startsAt: '2027-06-02T00:00:00Z' });
  const { eventId, host } = testEvent;
  const accountGuest = await addTestGuest(server, testEvent);
  const linkGuest = await addLinkGuest(server, testEvent);
  const removedGuest = await addLinkGuest(server, testEvent);
  await host.callApi('removeParticipant', { eventId, participantId: removedGuest.participantId });

  async function listPhonesAt(instant) {
    server.clock.setTime(instant.toISOString());
    await server.runScheduledTasks();
    const guests = await server.database
      .selectFrom('participant')
      .select('phone')
      .where('eventId', '=', eventId)
      .where('role', '=', 'guest')
      .execute();
    return guests.flatMap(({ phone }) => phone ?? []).sort();
  }
  const expiry = dayjs('2027-06-02T06:00:00Z').add(180 * 24, 'hour');
  expect(await listPhonesAt(expiry.subtract(1, 'second'))).toEqual(
    [accountGuest.phone, linkGuest.phone, removedGuest.phone].sort(),
  );
  expect(await listPhonesAt(expiry)).toEqual([accountGuest.phone]);
});
