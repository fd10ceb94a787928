import { expect, test } from 'vitest';
import { sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { uploadTestPhoto } from '../../../testing/test-images';
import { createTestItem } from '../../../testing/test-items';
import { joinByName } from '../../../testing/test-links';
import { listGuests } from '../../../testing/test-participants';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer();

function linkToAccount(user, { participantId, linkToken }) {
  return user.getOutcome('linkParticipantToAccount', {
    body: { participantId, tokens: [linkToken] },
  });
}

async function listLinkableNames(user, tokens) {
  const { participants } = await user.callApi('listLinkableParticipants', { body: { tokens } });
  return participants.map(({ displayName }) => displayName);
}

/** Adds an item with a claim of 2 out of 5, a message and a photo. Returns the item's id. */
async function addContributions(guest, { eventId }) {
  const itemId = await createTestItem(guest, { eventId }, { quantityNeeded: 5 });
  await guest.callApi('setItemClaim', {
    eventId,
    itemId,
    body: { quantity: 2, dishName: 'Pecan pie' },
  });
  await sendTestMessage(guest, { eventId }, 'Hello');
  await uploadTestPhoto(guest, eventId);
  return itemId;
}

async function expectOwnContributions(user, testEvent, quantity) {
  const { viewerParticipantId: participantId, items } = await user.callApi('getEvent', testEvent);
  expect(items).toMatchObject([
    {
      createdByParticipantId: participantId,
      claims: [{ participantId, quantity, dishName: 'Pecan pie' }],
    },
  ]);
  expect((await user.callApi('listMessages', testEvent)).messages).toMatchObject([
    { authorParticipantId: participantId, isViaLink: true },
  ]);
  expect((await user.callApi('listPhotos', testEvent)).photos).toMatchObject([
    { uploaderParticipantId: participantId },
  ]);
  expect(await listGuests(testEvent)).toHaveLength(1);
}

test('a guest who signs in with the invited number finds what they did through the link', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  await addContributions(guest, testEvent);
  await expectOwnContributions(await signInUser(server, 'Iris', guest.phone), testEvent, 2);
});

test('a guest without a number moves to an account, after which the link loses the chat', async () => {
  const testEvent = await createTestEvent(server);
  const visitor = await joinByName(server, testEvent);
  await addContributions(visitor, testEvent);
  const user = await signInUser(server, 'Sam Ortiz');
  expect(await listLinkableNames(user, [visitor.linkToken])).toEqual(['Sam']);

  expect([await linkToAccount(user, visitor), await linkToAccount(user, visitor)]).toEqual([
    'OK',
    'OK',
  ]);

  await expectOwnContributions(user, testEvent, 2);
  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'Sam Ortiz', rsvp: 'going' }]);
  expect(await visitor.getOutcome('listMessages', testEvent)).toBe('SIGN_IN_REQUIRED');
  expect(await linkToAccount(await signInUser(server), visitor)).toBe('ACCOUNT_LINK_REFUSED');
});

test('merging keeps the latest RSVP, adds up claims and keeps stated allergies', async () => {
  const testEvent = await createTestEvent(server);
  const user = await addTestGuest(server, testEvent);
  await user.callApi('setRsvp', {
    ...testEvent,
    body: { rsvp: 'going', childCount: 2, dietaryNeedCounts: { peanut: 1 } },
  });
  server.clock.advanceTime({ minutes: 1 });
  const visitor = await joinByName(server, testEvent, { rsvp: 'maybe' });
  const itemId = await addContributions(visitor, testEvent);
  await user.callApi('setItemClaim', { ...testEvent, itemId, body: { quantity: 1 } });
  await testEvent.host.callApi('blockParticipant', {
    ...testEvent,
    participantId: visitor.participantId,
  });

  expect(await linkToAccount(user, visitor)).toBe('OK');

  await expectOwnContributions(user, testEvent, 3);
  expect(await listGuests(testEvent)).toMatchObject([
    { id: user.participantId, rsvp: 'maybe', childCount: 2, dietaryNeedCounts: { peanut: 1 } },
  ]);
  expect(await visitor.getOutcome('getEvent', testEvent)).toBe('UNAUTHENTICATED');
  expect((await testEvent.host.callApi('listPhotos', testEvent)).photos).toEqual([]);
});

test('a later decline by the account releases the merged claims', async () => {
  const testEvent = await createTestEvent(server);
  const visitor = await joinByName(server, testEvent);
  await addContributions(visitor, testEvent);
  server.clock.advanceTime({ minutes: 1 });

  await linkToAccount(await addTestGuest(server, testEvent, { rsvp: 'declined' }), visitor);

  expect(await listGuests(testEvent)).toMatchObject([{ rsvp: 'declined' }]);
  expect((await testEvent.host.callApi('getEvent', testEvent)).items).toMatchObject([
    { claims: [] },
  ]);
});

test('the removal of the account also removes the link guest', async () => {
  const testEvent = await createTestEvent(server);
  const user = await addTestGuest(server, testEvent);
  await testEvent.host.callApi('removeParticipant', {
    ...testEvent,
    participantId: user.participantId,
  });

  await linkToAccount(user, await joinByName(server, testEvent));

  expect(await listGuests(testEvent)).toEqual([]);
  expect(await user.getOutcome('getEvent', testEvent)).toBe('EVENT_NOT_FOUND');
});

test('linking is refused to a host, for a guest with a number, and without the token', async () => {
  const testEvent = await createTestEvent(server);
  const visitor = await joinByName(server, testEvent);
  const { participantId, sharedLinkToken: linkToken } = await addLinkGuest(server, testEvent);
  const stranger = await signInUser(server);

  expect(await listLinkableNames(testEvent.host, [visitor.linkToken])).toEqual([]);
  expect(await linkToAccount(testEvent.host, visitor)).toBe('ACCOUNT_LINK_REFUSED');
  expect(await listLinkableNames(stranger, [linkToken])).toEqual([]);
  expect(await linkToAccount(stranger, { participantId, linkToken })).toBe('ACCOUNT_LINK_REFUSED');
  expect(await linkToAccount(stranger, { ...visitor, linkToken })).toBe('LINK_NOT_FOUND');
});
