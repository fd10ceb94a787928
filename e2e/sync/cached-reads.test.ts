import { randomUUID } from 'node:crypto';
import { DEFAULT_MESSAGE_PAGE_SIZE } from '@potluck/contract/chat';
import { buildAlbumQuery } from '@potluck/mobile/src/sync/cache/album-query';
import { MAX_PERSISTED_PAST_QUERY_COUNT } from '@potluck/mobile/src/sync/cache/persist-query-cache';
import { buildQueryKey } from '@potluck/mobile/src/sync/cache/query-keys';
import { createSession } from '@potluck/server/features/auth/sessions';
import { addLinkGuest, addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { uploadTestPhoto } from '@potluck/server/testing/test-images';
import { createTestServer } from '@potluck/server/testing/test-server';
import { describe, expect, test } from 'vitest';
import { TestDevice, waitUntilPassing } from './test-device';

const server = await createTestServer();

async function createFixture(addGuest = addTestGuest) {
  const testEvent = await createTestEvent(server);
  const guest = await addGuest(server, testEvent);
  const device = await new TestDevice(server, guest, testEvent.eventId).start();
  device.openEvent();
  await waitUntilPassing(() =>
    expect(device.getView()).toMatchObject({ detail: {}, messages: [] }),
  );
  return { ...testEvent, guest, device };
}

async function sendMessages({ host, eventId }, messageCount) {
  const messageIds = Array.from({ length: messageCount }, () => randomUUID());
  for (const id of messageIds)
    await host.callApi('sendMessage', { eventId, body: { id, body: 'Hello' } });
  return messageIds;
}

function getSessionState(device) {
  return device.runtime.account.state.getValue();
}

describe('cache', () => {
  test('pages back through a long absence, applies an old deletion, and stores one page', async () => {
    const fixture = await createFixture();
    const { device, host, eventId } = fixture;
    const listMessageIds = () => device.getView().messages.map(({ id }) => id);
    device.network.disconnect();
    const messageIds = await sendMessages(fixture, DEFAULT_MESSAGE_PAGE_SIZE + 1);
    device.network.clearFaults();
    await waitUntilPassing(() => expect(listMessageIds()).toEqual(messageIds.slice(1)));

    await device.syncClient.cache.messages.loadOlderMessages(eventId);
    await host.callApi('deleteMessage', { eventId, messageId: messageIds[0] });
    await waitUntilPassing(() => {
      expect(device.getView().messages[0]).toMatchObject({ body: '', visibility: 'deleted' });
      expect(device.getStoredText()).toContain(messageIds.at(-1));
    });
    expect(listMessageIds()).toEqual(messageIds);

    device.network.disconnect();
    await device.restart();
    expect(listMessageIds()).toEqual(messageIds.slice(1));
  });

  test('a frame after a sequence gap fetches the missing message', async () => {
    const fixture = await createFixture();
    const { device } = fixture;
    await waitUntilPassing(() => expect(device.network.hasOpenSocket()).toBe(true));
    const frameDrops = [true];
    device.network.shouldDropFrame = () => frameDrops.shift();
    await sendMessages(fixture, 2);
    await waitUntilPassing(() => expect(device.getView().messages).toHaveLength(2));
  });

  test('a removed guest keeps nothing of the event', async () => {
    const fixture = await createFixture();
    const { device, host, guest, eventId } = fixture;
    await sendMessages(fixture, 1);
    await waitUntilPassing(() => expect(device.getStoredText()).toContain('Hello'));
    await host.callApi('removeParticipant', { eventId, participantId: guest.participantId });
    await waitUntilPassing(() => expect(device.getStoredText()).not.toContain(eventId));
  });

  test('refetches only the new photos of an album, and all of it after a deletion or a new name', async () => {
    const { device, host, guest, eventId } = await createFixture();
    const { cache, apiClient } = device.syncClient;
    async function expectRefetch({ isIncremental }) {
      const album = await cache.queryClient.fetchQuery({
        ...buildAlbumQuery(apiClient, eventId),
        staleTime: 0,
      });
      expect(album).toEqual({ ...(await guest.callApi('listPhotos', { eventId })), isIncremental });
    }
    const { id: photoId } = await uploadTestPhoto(host, eventId);
    await expectRefetch({ isIncremental: false });
    await expectRefetch({ isIncremental: true });
    await uploadTestPhoto(host, eventId);
    await expectRefetch({ isIncremental: true });

    await host.callApi('deletePhoto', { eventId, photoId });
    await uploadTestPhoto(guest, eventId);
    await expectRefetch({ isIncremental: false });
    await host.callApi('updateProfile', { body: { displayName: 'Alexandra' } });
    await expectRefetch({ isIncremental: false });
  });

  test('stores an event that has ended in the past list, which was never opened', async () => {
    const { device, eventId } = await createFixture();
    const listPastEvents = () =>
      device.syncClient.cache.getResponse('listEvents', { query: { period: 'past' } })?.events;
    await waitUntilPassing(() => expect(listPastEvents()).toEqual([]));

    server.clock.advanceTime({ days: 8 });
    device.connectivity.emitForeground();
    await waitUntilPassing(() => expect(listPastEvents()).toMatchObject([{ id: eventId }]));
  });

  test('stores every upcoming event, and a bounded number of other reads', async () => {
    const { device, eventId } = await createFixture();
    const pastEventIds = Array.from({ length: MAX_PERSISTED_PAST_QUERY_COUNT + 1 }, () =>
      randomUUID(),
    );
    for (const [index, pastEventId] of pastEventIds.entries()) {
      const queryKey = buildQueryKey('listPhotos', { params: { eventId: pastEventId } });
      const options = { updatedAt: Date.now() + index };
      device.syncClient.cache.queryClient.setQueryData(queryKey, { photos: [] }, options);
    }
    await waitUntilPassing(() => {
      const isStored = (id) => device.getStoredText().includes(`{"eventId":"${id}"}`);
      expect([eventId, ...pastEventIds].filter((id) => !isStored(id))).toEqual([pastEventIds[0]]);
    });
  });
});

describe('principals', () => {
  test("a revoked session's writes wait for the same account, and no other sends them", async () => {
    const { device, host, guest, eventId } = await createFixture();
    const { account } = device.runtime;
    device.network.disconnect();
    await device.sendMessage('From Noor');
    await guest.callApi('signOutEverywhere');
    device.network.clearFaults();
    await waitUntilPassing(() => expect(device.tokenStorage.tokens.size).toBe(0));
    expect(getSessionState(device)).toEqual({ status: 'signedOut', isRequestedByUser: false });
    expect([...device.storage.values.keys()]).toEqual([`session:${guest.userId}/outbox/writes`]);

    await account.signIn(await createSession(server.context, host.phone));
    expect(device.listEntries()).toEqual([]);
    await account.signOut();

    await account.signIn(await createSession(server.context, guest.phone));
    await waitUntilPassing(async () => {
      const { messages } = await host.callApi('listMessages', { eventId });
      expect(messages).toMatchObject([{ body: 'From Noor', authorName: 'Noor' }]);
    });
  });

  test('sign-out erases the cache, drafts and outbox offline, and revokes the session later', async () => {
    const { device, guest } = await createFixture();
    await device.syncClient.storage.setItem('drafts/event', '{}');
    device.network.disconnect();
    await device.sendMessage('Unsent');
    expect(device.syncClient.outboxes.pendingEntryCount.getValue()).toBe(1);

    await device.runtime.account.signOut();
    expect(getSessionState(device)).toEqual({ status: 'signedOut', isRequestedByUser: true });
    expect([...device.storage.values.keys()]).toEqual(['signed-out-user-id']);

    await device.restart();
    expect(getSessionState(device).status).toBe('signedOut');
    device.network.clearFaults();
    await waitUntilPassing(() => expect(device.tokenStorage.tokens.size).toBe(0));
    expect(device.getStoredText()).toBe('');
    expect(await guest.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
  });

  test('a personal link opens its event offline, and is forgotten once revoked', async () => {
    const { device, host, guest, eventId } = await createFixture(addLinkGuest);
    await waitUntilPassing(() => expect(device.getStoredText()).toContain('Saturday Supper'));
    device.network.disconnect();
    await device.restart();
    device.openEvent();
    expect(device.getView().detail.viewer.principalType).toBe('link');
    expect(await device.runtime.links.listLinkTokens()).toEqual([guest.smsLinkToken]);

    await host.callApi('revokePersonalLinks', { eventId, participantId: guest.participantId });
    device.network.clearFaults();
    await waitUntilPassing(() => expect(device.getStoredText()).toBe(''));
    expect(await device.runtime.findLinkClient(eventId)).toBeNull();
    expect(device.tokenStorage.tokens.size).toBe(0);
  });

  test('an account that takes part in the event has precedence over the link', async () => {
    const { device, guest, eventId } = await createFixture(addLinkGuest);
    await device.runtime.account.signIn(await createSession(server.context, guest.phone));
    expect(await device.runtime.findLinkClient(eventId)).toBeNull();
  });
});
