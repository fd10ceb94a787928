import { randomUUID } from 'node:crypto';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '@potluck/server/testing/test-data';
import { createTestImage, createUploadForm } from '@potluck/server/testing/test-images';
import { joinByName } from '@potluck/server/testing/test-links';
import { getGuestRow } from '@potluck/server/testing/test-participants';
import { createTestServer } from '@potluck/server/testing/test-server';
import { expect, test, vi } from 'vitest';
import { TestDevice, waitUntilPassing } from './test-device';

const server = await createTestServer();
const WITHOUT_RETRIES = { timing: { minRetryDelayMs: 60_000, maxRetryDelayMs: 60_000 } };

async function createFixture() {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent);
  const device = await new TestDevice(server, guest, testEvent.eventId, WITHOUT_RETRIES).start();
  return { ...testEvent, guest, device };
}

/** Runs `enqueueWrite` and waits until its first attempt has ended with `fault`. */
async function failWrite(device, fault, enqueueWrite) {
  device.network.selectRequestFault = ({ method }) => (method === 'GET' ? undefined : fault);
  const entryId = await enqueueWrite();
  await waitUntilPassing(() => expect(device.listEntries('pending')[0].failedAttemptCount).toBe(1));
  return entryId;
}

/** Signs in after a restart outside the event, so the link's client is not running. */
async function signIn(device, user) {
  device.runtime.links.stop();
  device.linkClient = null;
  const { profile } = await user.callApi('getProfile');
  device.network.clearFaults();
  await device.runtime.account.signIn({ token: user.token, profile });
}

function waitUntilTransferred(device) {
  return waitUntilPassing(() => {
    expect(device.runtime.linkWriteTransfer.transferCount.getValue()).toBe(1);
    expect(device.listEntries().filter(({ status }) => status !== 'acknowledged')).toEqual([]);
    expect(device.getStoredText()).not.toContain('link:');
  });
}

async function listMessages({ host, eventId }) {
  return (await host.callApi('listMessages', { eventId })).messages;
}

test('queued writes, photos and drafts move to the account of the invited number, and to no other', async () => {
  const fixture = await createFixture();
  const { device, guest } = fixture;
  const photoEntries = JSON.stringify([{ id: randomUUID(), status: 'pending' }]);
  await failWrite(device, 'unavailable', () => device.sendMessage('First'));
  await device.sendMessage('Second');
  await device.syncClient.storage.setItem('outbox/photos', photoEntries);
  await device.syncClient.storage.setItem('drafts/message', '"Half a sentence"');

  await signIn(device, await addTestGuest(server, fixture));
  await device.runtime.linkWriteTransfer.transferWrites();
  expect(device.listEntries()).toEqual([]);
  expect(await device.syncClient.storage.getItem('drafts/message')).toBeNull();
  await device.runtime.account.signOut();

  await signIn(device, await signInUser(server, 'Iris Lee', guest.phone));
  await waitUntilTransferred(device);
  expect(await listMessages(fixture)).toMatchObject([
    { body: 'First', authorName: 'Iris Lee', isViaLink: false },
    { body: 'Second', authorName: 'Iris Lee', isViaLink: false },
  ]);
  expect(await device.syncClient.storage.getItem('outbox/photos')).toBe(photoEntries);
  expect(await device.syncClient.storage.getItem('drafts/message')).toBe('"Half a sentence"');
});

test("the account's own link and its cache do not outlast a sign-out, even with nothing to send", async () => {
  const { device, guest, eventId } = await createFixture();
  device.openEvent();
  await waitUntilPassing(() => expect(device.getStoredText()).toContain('Saturday Supper'));

  await signIn(device, await signInUser(server, 'Iris Lee', guest.phone));
  await device.runtime.linkWriteTransfer.transferWrites();
  await device.runtime.account.signOut();
  expect(await device.runtime.links.getLinkToken(eventId)).toBeNull();
  expect(device.getStoredText()).not.toContain('Saturday Supper');
});

test('a write whose response was lost is not applied again by the account', async () => {
  const fixture = await createFixture();
  const { device, guest, host, eventId } = fixture;
  const body = { rsvp: 'going' };
  const entryId = await failWrite(device, 'unavailable', () =>
    device.enqueueWrite('setRsvp', { body }),
  );
  await guest.callApi('setRsvp', { eventId, body, headers: { 'idempotency-key': entryId } });
  await host.callApi('setRsvp', {
    eventId,
    participantId: guest.participantId,
    body: { rsvp: 'maybe' },
  });

  await signIn(device, await signInUser(server, 'Iris', guest.phone));
  await waitUntilTransferred(device);
  expect((await getGuestRow(fixture, guest)).rsvp).toBe('maybe');
});

test("a link's request that arrives after the transfer has no effect", async () => {
  const fixture = await createFixture();
  const { device, guest, eventId } = fixture;
  const body = { rsvp: 'going' };
  const entryId = await failWrite(device, 'unavailable', () =>
    device.enqueueWrite('setRsvp', { body }),
  );
  await device.enqueueWrite('setRsvp', { body: { rsvp: 'maybe' } });
  await signIn(device, await signInUser(server, 'Iris', guest.phone));
  await waitUntilTransferred(device);

  const request = { eventId, headers: { 'idempotency-key': entryId } };
  const uploadForm = createUploadForm(await createTestImage());
  expect(await guest.getOutcome('setRsvp', { ...request, body })).toBe('UNAUTHENTICATED');
  expect(await guest.getOutcome('uploadPhoto', { ...request, body: uploadForm })).toBe(
    'UNAUTHENTICATED',
  );
  expect((await getGuestRow(fixture, guest)).rsvp).toBe('maybe');
});

test('a message that was refused for lack of a sign-in is sent once after an interrupted transfer', async () => {
  const fixture = await createFixture();
  const { device, guest, eventId } = fixture;
  const user = await signInUser(server, 'Iris', guest.phone);
  await user.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
  await device.sendMessage('Hello');
  await waitUntilPassing(() => expect(device.getStoredText()).toContain('SIGN_IN_REQUIRED'));

  const { removeItem } = Object.getPrototypeOf(device.storage);
  const removalSpy = vi
    .spyOn(device.storage, 'removeItem')
    .mockImplementation((key) =>
      key.includes('/outbox/')
        ? Promise.reject(new Error('injected fault'))
        : removeItem.call(device.storage, key),
    );
  await signIn(device, user);
  await device.runtime.linkWriteTransfer.transferWrites();
  await device.stop();
  await device.runtime.linkWriteTransfer.transferWrites();
  removalSpy.mockRestore();
  await device.start();

  await waitUntilTransferred(device);
  expect(await listMessages(fixture)).toMatchObject([{ body: 'Hello' }]);
});

test('the writes of a guest without a number move only once the rows have merged', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId } = testEvent;
  const user = await addTestGuest(server, testEvent);
  const { linkToken, participantId } = await joinByName(server, testEvent);
  const device = await new TestDevice(
    server,
    { smsLinkToken: linkToken },
    eventId,
    WITHOUT_RETRIES,
  ).start();
  await failWrite(device, 'unavailable', () => device.sendMessage('Hello'));
  await signIn(device, user);
  await device.runtime.linkWriteTransfer.transferWrites();
  expect(device.listEntries()).toEqual([]);

  await user.callApi('linkParticipantToAccount', { body: { participantId, tokens: [linkToken] } });
  await device.runtime.replaceLinkWithAccount(eventId);
  await waitUntilTransferred(device);
  expect(await listMessages(testEvent)).toMatchObject([
    { body: 'Hello', authorParticipantId: user.participantId },
  ]);
});
