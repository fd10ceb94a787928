import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { isMessageFrame, sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import { uploadTestPhoto } from '../../../testing/test-images';
import { createItemScenario } from '../../../testing/test-items';
import { enableTestGroupLink, joinByName } from '../../../testing/test-links';
import { getGuestRow, listGuests } from '../../../testing/test-participants';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';
import { requireEventAccess } from '../../infrastructure/access/event-access';
import { getEventDetail } from '../event-detail/get-event-detail';
import { requirePersonalLink } from './personal-links';

const server = await createTestServer();

function mergeGuests({ host, eventId }, guest, duplicate) {
  return host.getOutcome('mergeGuests', {
    eventId,
    participantId: guest.participantId,
    body: { duplicateParticipantId: duplicate.participantId },
  });
}

test('an invitee who also joined by the group link becomes one guest with the data of both', async () => {
  const scenario = await createItemScenario(server);
  const { eventId, host } = scenario;
  const invitee = await addLinkGuest(server, scenario, { displayName: 'Sam' });
  await invitee.callApi('setRsvp', {
    eventId,
    body: { rsvp: 'maybe', adultCount: 2, dietaryNote: 'No kiwi' },
  });
  server.clock.advanceTime({ minutes: 1 });
  const visitor = await joinByName(server, scenario, { displayName: 'Sam Li' });
  await visitor.callApi('setRsvp', { eventId, body: { rsvp: 'going', dietaryNote: 'No pork' } });
  await scenario.setClaim(invitee, { quantity: 1 });
  await scenario.setClaim(visitor, { quantity: 2 });
  await sendTestMessage(visitor, scenario);

  expect(await mergeGuests(scenario, visitor, invitee)).toBe('OK');
  const { participantId, phone } = invitee;
  expect(await getGuestRow(scenario, visitor)).toBeUndefined();
  expect(await getGuestRow(scenario, invitee)).toMatchObject({
    phone,
    displayName: 'Sam Li',
    rsvp: 'going',
    adultCount: 2,
    dietaryNote: 'No pork; No kiwi',
  });
  expect(await scenario.listItems()).toMatchObject([{ claims: [{ participantId, quantity: 3 }] }]);
  expect((await host.callApi('listMessages', { eventId })).messages).toMatchObject([
    { authorParticipantId: participantId, isViaLink: true },
  ]);
});

test('a merge keeps two full notes, and the need counts of the whole party', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId } = testEvent;
  const [earlierNote, laterNote] = ['EpiPen', 'No pork'].map((note) => note.padStart(200, '.'));
  const setParty = (guest, party) =>
    guest.callApi('setRsvp', { eventId, body: { rsvp: 'going', ...party } });
  const invitee = await addLinkGuest(server, testEvent);
  await setParty(invitee, {
    adultCount: 3,
    dietaryNeedCounts: { vegan: 3 },
    dietaryNote: earlierNote,
  });
  server.clock.advanceTime({ minutes: 1 });
  const visitor = await joinByName(server, testEvent);
  await setParty(visitor, { dietaryNeedCounts: { vegan: 1, halal: 1 }, dietaryNote: laterNote });

  await mergeGuests(testEvent, invitee, visitor);
  await setParty(invitee, { childCount: 1 });
  expect(await getGuestRow(testEvent, invitee)).toMatchObject({
    dietaryNeedCounts: { vegan: 3, halal: 1 },
    dietaryNote: `${laterNote}; ${earlierNote}`,
  });
});

test("the visitor's link keeps its principal, page and socket, and never shows the number", async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const invitee = await addLinkGuest(server, testEvent);
  const visitor = await joinByName(server, testEvent);
  await mergeGuests(testEvent, invitee, visitor);

  const headers = { 'x-expected-principal': `link:${visitor.participantId}` };
  await visitor.callApi('setRsvp', { eventId, headers, body: { rsvp: 'maybe' } });
  expect((await invitee.callApi('getEvent', { eventId })).viewer.rsvp).toBe('maybe');
  const socket = await openTestSocket(server, visitor);
  await sendTestMessage(host, testEvent, 'Welcome');
  expect((await socket.waitForFrame(isMessageFrame)).message.body).toBe('Welcome');

  const page = await server.app.inject(`/i/${visitor.linkToken}`);
  expect(page.statusCode).toBe(200);
  const visibleText = JSON.stringify([
    page.body,
    page.headers,
    await visitor.callApi('getEvent', { eventId }),
  ]);
  for (const privateValue of [invitee.phone.slice(2), invitee.smsLinkToken, '(contact)'])
    expect(visibleText).not.toContain(privateValue);

  const { participants } = await invitee.callApi('getEvent', {
    eventId,
    headers: { authorization: `Link ${invitee.sharedLinkToken}` },
  });
  expect(participants.map(({ phone }) => phone)).toContain(invitee.phone);
});

test('an upload that is in progress during the merge is stored for the remaining row', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const invitee = await addLinkGuest(server, testEvent);
  const visitor = await joinByName(server, testEvent);
  vi.spyOn(server.photoStorage, 'writeFile').mockImplementationOnce(async (key, content) => {
    await mergeGuests(testEvent, invitee, visitor);
    await server.photoStorage.writeFile(key, content);
  });

  await uploadTestPhoto(visitor, eventId);
  expect((await host.callApi('listPhotos', { eventId })).photos).toMatchObject([
    { uploaderParticipantId: invitee.participantId },
  ]);
});

test('a link that was authenticated before the merge has the access of the remaining row', async () => {
  const testEvent = await createTestEvent(server);
  const invitee = await addLinkGuest(server, testEvent);
  const visitor = await joinByName(server, testEvent);
  const principal = await requirePersonalLink(server.context, visitor.linkToken);
  await mergeGuests(testEvent, invitee, visitor);

  const caller = { principal, eventId: testEvent.eventId };
  const { actor } = await requireEventAccess(server.context, caller, 'uploadPhoto');
  expect(actor.id).toBe(invitee.participantId);
  expect((await getEventDetail(server.context, caller)).viewerParticipantId).toBe(actor.id);
});

test.each(['revokePersonalLinks', 'removeParticipant'])(
  '%s ends the links of every merged row',
  async (endpointName) => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const invitee = await addLinkGuest(server, testEvent);
    const visitors = [await joinByName(server, testEvent), await joinByName(server, testEvent)];
    const listOutcomes = () =>
      Promise.all(visitors.map((visitor) => visitor.getOutcome('getEvent', { eventId })));
    await mergeGuests(testEvent, ...visitors);
    await mergeGuests(testEvent, visitors[0], invitee);
    expect(await listOutcomes()).toEqual(['OK', 'OK']);

    await host.callApi(endpointName, { eventId, participantId: invitee.participantId });
    expect(await listOutcomes()).toEqual(['UNAUTHENTICATED', 'UNAUTHENTICATED']);
  },
);

test('a merged link can bring a guest without a number into an account', async () => {
  const testEvent = await createTestEvent(server);
  const visitors = [await joinByName(server, testEvent), await joinByName(server, testEvent)];
  await mergeGuests(testEvent, ...visitors);
  const user = await signInUser(server);
  const { participantId } = visitors[0];
  await user.callApi('linkParticipantToAccount', {
    body: { participantId, tokens: [visitors[1].linkToken] },
  });
  expect((await user.callApi('getEvent', testEvent)).viewerParticipantId).toBe(participantId);
});

test('the merged link of a removed guest offers nobody to an account', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const visitors = [await joinByName(server, testEvent), await joinByName(server, testEvent)];
  await mergeGuests(testEvent, ...visitors);
  await host.callApi('removeParticipant', { eventId, participantId: visitors[0].participantId });

  const user = await signInUser(server);
  const body = { tokens: [visitors[1].linkToken] };
  expect(await user.callApi('listLinkableParticipants', { body })).toEqual({ participants: [] });
});

test("a merge into an account gives a link neither that account's chat nor its later role", async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const visitor = await joinByName(server, testEvent);
  await mergeGuests(testEvent, visitor, guest);
  await host.callApi('setParticipantRole', {
    eventId,
    participantId: guest.participantId,
    body: { role: 'cohost' },
  });

  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'Noor' }]);
  expect(await visitor.getOutcome('listMessages', { eventId })).toBe('SIGN_IN_REQUIRED');
  expect(await visitor.getOutcome('getGroupLink', { eventId })).toBe('FORBIDDEN');
  expect(await mergeGuests(testEvent, guest, await joinByName(server, testEvent))).toBe(
    'MERGE_REFUSED',
  );
});

test('a dropped number loses its text link, and its silent account does not change the outcome', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent);
  const numberOwner = await signInUser(server);
  const invitee = await addLinkGuest(server, testEvent, { phone: numberOwner.phone });

  expect(await mergeGuests(testEvent, invitee, guest)).toBe('OK');
  expect(await listGuests(testEvent)).toMatchObject([{ id: guest.participantId }]);
  expect(await invitee.getOutcome('getEvent', testEvent)).toBe('UNAUTHENTICATED');
  expect(await numberOwner.getOutcome('getEvent', testEvent)).toBe('EVENT_NOT_FOUND');
});

test('the host, two accounts, one row twice and a guest of another event are refused', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent);
  const visitor = await joinByName(server, testEvent);
  const stranger = await joinByName(server, await createTestEvent(server));

  expect(await mergeGuests(testEvent, visitor, testEvent.host)).toBe('MERGE_REFUSED');
  expect(await mergeGuests(testEvent, guest, await addTestGuest(server, testEvent))).toBe(
    'MERGE_REFUSED',
  );
  expect(await mergeGuests(testEvent, visitor, visitor)).toBe('MERGE_REFUSED');
  expect(await mergeGuests(testEvent, visitor, stranger)).toBe('NOT_FOUND');
});

test('an account that a copied event invited keeps its invitation when merged into a visitor', async () => {
  const { host, eventId: sourceEventId } = await createTestEvent(server);
  const user = await signInUser(server);
  const token = await enableTestGroupLink({ host, eventId: sourceEventId });
  await user.callApi('joinEventWithAccount', { body: { token, rsvp: 'going' } });
  const { event, viewerParticipantId } = await user.callApi('getEvent', { eventId: sourceEventId });
  const testEvent = { host, eventId: randomUUID() };
  await host.callApi('copyEvent', {
    eventId: sourceEventId,
    body: { ...event, id: testEvent.eventId, participantIds: [viewerParticipantId] },
  });
  const [{ id: participantId }] = await listGuests(testEvent);
  const visitor = await joinByName(server, testEvent);

  expect(await mergeGuests(testEvent, visitor, { participantId })).toBe('OK');
  expect((await user.callApi('getEvent', testEvent)).viewerParticipantId).toBe(
    visitor.participantId,
  );
});
