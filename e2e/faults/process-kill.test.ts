import { randomUUID } from 'node:crypto';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '@potluck/server/testing/test-data';
import { createTestImage, createUploadForm } from '@potluck/server/testing/test-images';
import { buildItemInput } from '@potluck/server/testing/test-items';
import { registerTestDevice } from '@potluck/server/testing/test-notifications';
import { expect, test, vi } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { buildMessageRequest, openDevice, verifyPhotoFiles } from './support/event-actions';

const KILL_COUNT = 10;
const DELIVERY_WAIT_OPTIONS = { timeout: 60_000, interval: 250 };

/** Writes to `target`, kills it at the given acknowledgement, and retries on `survivor` as the app would. */
function createFailoverWriter(target, survivor, fatalWriteCount) {
  let writeCount = 0;
  const writer = {
    interruptedWriteCount: 0,
    async sendWrite(user, endpointName, options) {
      const request = { ...options, headers: { 'idempotency-key': randomUUID() } };
      const isSentBeforeKill = writeCount < fatalWriteCount;
      try {
        const response = await target.createClient(user).callApi(endpointName, request);
        if (++writeCount === fatalWriteCount) await target.process.stop('SIGKILL');
        return response;
      } catch (error) {
        // `fetch` reports a network failure as a TypeError. An error response fails the test.
        if (!(error instanceof TypeError)) throw error;
        if (isSentBeforeKill) writer.interruptedWriteCount += 1;
        return survivor.createClient(user).callApi(endpointName, request);
      }
    },
  };
  return writer;
}

/** Runs one guest's four kinds of writes at once, and records each acknowledgement. */
function runGuestLoad({ sendWrite }, guest, eventId, acknowledged) {
  async function sendMessages() {
    for (let index = 0; index < 10; index += 1) {
      const { messages } = await sendWrite(
        guest,
        'sendMessage',
        buildMessageRequest(eventId, `Message ${index}`),
      );
      acknowledged.messages.push(...messages);
    }
  }
  async function claimItems() {
    for (const quantity of [1, 2, 3]) {
      const item = buildItemInput();
      await sendWrite(guest, 'createItem', { eventId, body: item });
      await sendWrite(guest, 'setItemClaim', { eventId, itemId: item.id, body: { quantity } });
      acknowledged.claimsByItemId[item.id] = [{ participantId: guest.participantId, quantity }];
    }
  }
  async function uploadPhotos() {
    for (let index = 0; index < 2; index += 1) {
      const body = createUploadForm(await createTestImage());
      const { photo } = await sendWrite(guest, 'uploadPhoto', { eventId, body });
      acknowledged.photoIds.push(photo.id);
    }
  }
  async function changeRsvp() {
    for (const rsvp of ['maybe', 'going']) {
      await sendWrite(guest, 'setRsvp', { eventId, body: { rsvp } });
      acknowledged.rsvpCount += 1;
    }
  }
  return Promise.all([sendMessages(), claimItems(), uploadPhotos(), changeRsvp()]);
}

async function listAllMessages(client, eventId, afterSequenceNumber = 0) {
  const { messages } = await client.callApi('listMessages', {
    eventId,
    query: { afterSequenceNumber },
  });
  if (messages.length === 0) return [];
  return [...messages, ...(await listAllMessages(client, eventId, messages.at(-1).sequenceNumber))];
}

function waitForDelivery(acceptedMessages, fields) {
  return vi.waitFor(
    () => expect(acceptedMessages).toContainEqual(expect.objectContaining(fields)),
    DELIVERY_WAIT_OPTIONS,
  );
}

test(`${KILL_COUNT} SIGKILLs during chat, claims and uploads lose and double nothing`, async () => {
  const { smsProvider, pushProvider, startServer } = await createCluster();
  const firstServer = await startServer();
  const testEvent = await createTestEvent(firstServer);
  const { eventId, host } = testEvent;
  const guests = await Promise.all(
    [1, 2, 3, 4].map(() => addTestGuest(firstServer, testEvent, { rsvp: 'pending' })),
  );
  await registerTestDevice(host);
  const notificationQuery = firstServer.database.selectFrom('notification').select('outcome');

  // The first process dies while it holds the lease of this invitation.
  smsProvider.fault = 'hang';
  const invitee = await addLinkGuest(firstServer, testEvent);
  const deliveries = [waitForDelivery(smsProvider.acceptedForms, { To: invitee.phone })];
  await waitUntilPassing(() =>
    notificationQuery
      .where('channel', '=', 'sms')
      .where('leasedUntil', 'is not', null)
      .executeTakeFirstOrThrow(),
  );
  const servers = [firstServer, await startServer()];
  smsProvider.fault = null;
  const device = await openDevice(servers[1], host, eventId);

  const acknowledged = { messages: [], claimsByItemId: {}, photoIds: [], rsvpCount: 0 };
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const [target, survivor] = killIndex % 2 === 0 ? servers : servers.toReversed();
    const writer = createFailoverWriter(target, survivor, 5 + killIndex * 6);
    const pushInvitee = await signInUser(survivor);
    const pushToken = await registerTestDevice(pushInvitee);
    const invitees = [generatePhone(), pushInvitee.phone].map((phone) => ({
      phone,
      contactName: 'Iris',
    }));
    deliveries.push(
      waitForDelivery(smsProvider.acceptedForms, { To: invitees[0].phone }),
      waitForDelivery(pushProvider.acceptedMessages, { to: pushToken, channelId: 'events' }),
    );
    await Promise.all([
      writer.sendWrite(host, 'createInvitations', { eventId, body: { invitees } }),
      ...guests.map((guest) => runGuestLoad(writer, guest, eventId, acknowledged)),
    ]);
    expect(writer.interruptedWriteCount).toBeGreaterThan(0);
    await target.process.start();
  }

  const messages = await listAllMessages(host, eventId);
  expect(messages).toMatchObject(
    acknowledged.messages.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
  );
  expect(messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual(
    messages.map((_message, index) => index + 1),
  );
  await waitUntilPassing(() => {
    const shownMessages = device.getView().messages;
    expect(shownMessages).toEqual(messages.slice(-shownMessages.length));
  });

  const { items } = await host.callApi('getEvent', { eventId });
  expect(items).toHaveLength(Object.keys(acknowledged.claimsByItemId).length);
  for (const { id, claims } of items) expect(claims).toMatchObject(acknowledged.claimsByItemId[id]);
  expect((await verifyPhotoFiles(host, eventId)).sort()).toEqual(acknowledged.photoIds.sort());

  await Promise.all(deliveries);
  await vi.waitFor(async () => {
    expect(await notificationQuery.where('outcome', 'is', null).execute()).toEqual([]);
  }, DELIVERY_WAIT_OPTIONS);
  expect(await notificationQuery.where('type', '=', 'rsvp-received').execute()).toEqual(
    Array(acknowledged.rsvpCount).fill({ outcome: 'sent' }),
  );
});
