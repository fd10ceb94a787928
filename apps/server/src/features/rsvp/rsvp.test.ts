import { computeHeadcount } from '@potluck/domain/headcount';
import { describe, expect, test } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createLinkClient,
  createTestEvent,
} from '../../../testing/test-data';
import { createTestItem } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer();

async function createRsvpFixture(eventFields = {}) {
  const testEvent = await createTestEvent(server, eventFields);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const getDetail = () => host.callApi('getEvent', { eventId });
  return {
    ...testEvent,
    testEvent,
    guest,
    getDetail,
    getGuestRow: async () =>
      (await getDetail()).participants.find(({ id }) => id === guest.participantId),
    setRsvp: (client, body, participantId = 'me') =>
      client.getOutcome('setRsvp', { eventId, participantId, body }),
  };
}

describe('setRsvp', () => {
  test('going, going, maybe notifies the host twice', async () => {
    const { host, guest, setRsvp } = await createRsvpFixture();
    for (const rsvp of ['going', 'going', 'maybe']) await setRsvp(guest, { rsvp });
    const { notifications } = await host.callApi('listNotifications');
    expect(notifications).toMatchObject([
      { type: 'rsvp-received', rsvp: 'maybe' },
      { type: 'rsvp-received', rsvp: 'going' },
    ]);
  });

  test('only a decline releases claims, and it tells the host which', async () => {
    const { eventId, host, guest, setRsvp, getDetail } = await createRsvpFixture();
    await createTestItem(
      guest,
      { eventId },
      { name: 'Stuffing', quantityNeeded: 1, claimQuantity: 1 },
    );
    const claimCounts = [];
    for (const rsvp of ['going', 'maybe', 'declined', 'going']) {
      await setRsvp(guest, { rsvp });
      claimCounts.push((await getDetail()).items[0].claims.length);
    }
    expect(claimCounts).toEqual([1, 1, 0, 0]);
    const { notifications } = await host.callApi('listNotifications');
    expect(notifications[1]).toMatchObject({
      rsvp: 'declined',
      releasedClaims: [{ itemName: 'Stuffing', quantity: 1 }],
    });
  });

  test("a guest cannot set another guest's RSVP, and the host cannot decline", async () => {
    const { testEvent, host, guest, setRsvp, getGuestRow } = await createRsvpFixture();
    const otherGuest = await addTestGuest(server, testEvent);
    expect(await setRsvp(otherGuest, { rsvp: 'declined' }, guest.participantId)).toBe('FORBIDDEN');
    expect(await setRsvp(host, { rsvp: 'declined' })).toBe('HOST_RSVP_FIXED');
    expect(await getGuestRow()).toMatchObject({ rsvp: 'pending', respondedAt: null });
  });

  test('an RSVP is marked as entered by the host until the guest confirms it', async () => {
    const { host, guest, setRsvp, getGuestRow } = await createRsvpFixture();
    await setRsvp(host, { rsvp: 'going' }, guest.participantId);
    expect(await getGuestRow()).toMatchObject({
      rsvp: 'going',
      isRsvpEnteredByHost: true,
      hasAccountActed: false,
    });
    await setRsvp(guest, { rsvp: 'going' });
    await setRsvp(host, { rsvp: 'going', adultCount: 2 }, guest.participantId);
    expect(await getGuestRow()).toMatchObject({ adultCount: 2, isRsvpEnteredByHost: false });
  });

  test('from the start on, only a host changes an RSVP', async () => {
    const { host, guest, setRsvp } = await createRsvpFixture({ startsAt: '2027-06-02T18:00:00Z' });
    server.clock.setTime('2027-06-02T17:59:59Z');
    expect(await setRsvp(guest, { rsvp: 'maybe' })).toBe('OK');
    server.clock.setTime('2027-06-02T18:00:00Z');
    expect(await setRsvp(guest, { rsvp: 'going' })).toBe('EVENT_STARTED');
    expect(await setRsvp(host, { rsvp: 'going' }, guest.participantId)).toBe('OK');
  });
});

describe('party', () => {
  test('the headcount includes the host and keeps maybe apart', async () => {
    const { testEvent, guest, setRsvp, getDetail } = await createRsvpFixture();
    await setRsvp(guest, { rsvp: 'going', adultCount: 2, childCount: 3 });
    await setRsvp(await addLinkGuest(server, testEvent), { rsvp: 'maybe', adultCount: 2 });
    expect(computeHeadcount((await getDetail()).participants)).toMatchObject({
      going: { adultCount: 3, childCount: 3, personCount: 6, invitationCount: 2 },
      maybe: { personCount: 2, invitationCount: 1 },
    });
  });

  test('a party has 1 to 20 people, and no need count exceeds its size', async () => {
    const { guest, setRsvp, getGuestRow } = await createRsvpFixture();
    expect(await setRsvp(guest, { rsvp: 'going', adultCount: 12, childCount: 8 })).toBe('OK');
    for (const partyFields of [
      { childCount: 9 },
      { adultCount: 0, childCount: 0 },
      { adultCount: 1, dietaryNeedCounts: { vegan: 10 } },
      { dietaryNeedCounts: { peanuts: 1 } },
    ]) {
      expect(await setRsvp(guest, { rsvp: 'maybe', ...partyFields })).toBe('INVALID_INPUT');
    }
    expect(await getGuestRow()).toMatchObject({ rsvp: 'going', adultCount: 12, childCount: 8 });
  });

  test('absent fields keep their values, and stored need counts shrink with the party', async () => {
    const { guest, setRsvp, getGuestRow } = await createRsvpFixture();
    await setRsvp(guest, {
      rsvp: 'going',
      adultCount: 3,
      dietaryNeedCounts: { vegan: 3, egg: 0 },
      dietaryNote: 'No cilantro',
    });
    await setRsvp(guest, { rsvp: 'maybe', adultCount: 2 });
    const { dietaryNeedCounts, dietaryNote } = await getGuestRow();
    expect([dietaryNeedCounts, dietaryNote]).toEqual([{ vegan: 2 }, 'No cilantro']);
  });

  test('only the signed-in guest changes the party saved in their profile', async () => {
    const { host, guest, setRsvp } = await createRsvpFixture();
    const party = {
      adultCount: 2,
      childCount: 1,
      dietaryNeedCounts: { peanut: 1 },
      dietaryNote: '',
    };
    await setRsvp(guest, { rsvp: 'going', ...party });
    await setRsvp(host, { rsvp: 'going', adultCount: 5 }, guest.participantId);
    await setRsvp(await createLinkClient(server, guest.participantId), {
      rsvp: 'going',
      adultCount: 6,
    });
    expect((await guest.callApi('getProfile')).profile.savedParty).toEqual(party);
  });
});

test('a link guest or a host renames a participant, unless the name comes from a profile', async () => {
  const { testEvent, eventId, host, guest, setRsvp, getDetail } = await createRsvpFixture();
  const linkGuest = await addLinkGuest(server, testEvent);
  const renameParticipant = (client, participantId, displayName) =>
    client.getOutcome('renameParticipant', { eventId, participantId, body: { displayName } });
  await setRsvp(guest, { rsvp: 'going' });

  expect(await renameParticipant(host, linkGuest.participantId, 'Iris N')).toBe('OK');
  expect(await renameParticipant(linkGuest, 'me', ' Iris Novak ')).toBe('OK');
  expect(await renameParticipant(guest, linkGuest.participantId, 'Other')).toBe('FORBIDDEN');
  expect(await renameParticipant(host, guest.participantId, 'Other')).toBe('FORBIDDEN');
  expect((await getDetail()).participants.map(({ displayName }) => displayName).sort()).toEqual([
    'Alex',
    'Iris Novak',
    'Noor',
  ]);
});
