import { isMessageFrame } from '@potluck/server/testing/test-chat';
import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { uploadTestPhoto } from '@potluck/server/testing/test-images';
import { openTestSocket } from '@potluck/server/testing/test-socket';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { buildMessageRequest, listMessageBodies, openDevice } from './support/event-actions';

const SERVICE_RESTART_CLOSE_CODE = 1012;

/** The users' own clients call server A, and the guest has a socket on server B. */
async function createScenario() {
  const cluster = await createCluster({ RUN_JOBS: 'false' });
  const [serverA, serverB] = await cluster.startServers(2);
  const testEvent = await createTestEvent(serverA);
  const guest = await addTestGuest(serverA, testEvent);
  return {
    ...testEvent,
    serverA,
    serverB,
    guest,
    guestSocket: await openTestSocket(serverB, guest),
  };
}

test('a guest removed on A while the LISTEN connection of B is down gets no content from B', async () => {
  const { serverB, eventId, host, guest, guestSocket } = await createScenario();
  const { id: photoId } = await uploadTestPhoto(host, eventId);
  const listReadOutcomes = () =>
    Promise.all(
      ['getEvent', 'listMessages', 'listPhotos', 'getPhotoFile'].map((endpointName) =>
        serverB.createClient(guest).getOutcome(endpointName, { eventId, photoId }),
      ),
    );
  expect(await listReadOutcomes()).toEqual(Array(4).fill('OK'));

  const listenRefusal = serverB.databaseProxy.injectFaultOnText('reset', 'listen potluck_changes');
  await serverB.database.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'potluck_changes'`);
  await listenRefusal;
  await host.callApi('removeParticipant', { eventId, participantId: guest.participantId });
  await host.callApi('sendMessage', buildMessageRequest(eventId, 'During the outage'));
  expect(await listReadOutcomes()).toEqual(Array(4).fill('EVENT_NOT_FOUND'));

  await serverB.databaseProxy.clearFaults();
  expect(await guestSocket.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
  const reconnectedSocket = await openTestSocket(serverB, guest);
  const hostSocket = await openTestSocket(serverB, host);
  await host.callApi('sendMessage', buildMessageRequest(eventId, 'After the outage'));
  await hostSocket.waitForFrame(isMessageFrame);
  await reconnectedSocket.flushFrames();
  expect([...guestSocket.frames, ...reconnectedSocket.frames].filter(isMessageFrame)).toEqual([]);
});

test('B sends a removed guest no message even if it never receives the NOTIFY of the removal', async () => {
  const { serverA, serverB, eventId, host, guest, guestSocket } = await createScenario();
  const hostSocket = await openTestSocket(serverB, host);
  const notifyLoss = serverA.databaseProxy.injectFaultOnText('silence', 'accessEnded');
  await host.callApi('removeParticipant', { eventId, participantId: guest.participantId });
  await notifyLoss;

  await serverB.createClient(host).callApi('sendMessage', buildMessageRequest(eventId, 'Hello'));
  await hostSocket.waitForFrame(isMessageFrame);
  await guestSocket.flushFrames();
  expect(guestSocket.frames.filter(isMessageFrame)).toEqual([]);
});

test('clients of B catch up when A is killed between a commit and its NOTIFY', async () => {
  const { serverA, serverB, eventId, host, guest, guestSocket } = await createScenario();
  const device = await openDevice(serverB, guest, eventId);
  const notifyLoss = serverA.databaseProxy.injectFaultOnText('silence', 'messageAdded');
  await host.callApi('sendMessage', buildMessageRequest(eventId, 'Hello'));
  await notifyLoss;
  await serverA.process.stop('SIGKILL');

  expect(await guestSocket.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
  expect(guestSocket.frames.filter(isMessageFrame)).toEqual([]);
  await waitUntilPassing(() => expect(listMessageBodies(device.getView())).toEqual(['Hello']));
});

test('a commit whose reply is lost is published, and its retry has no second effect', async () => {
  const { serverA, eventId, host, guestSocket } = await createScenario();
  const request = { ...buildMessageRequest(eventId, 'Hello'), headers: { 'idempotency-key': '1' } };
  void serverA.databaseProxy.injectFaultOnText('reset', 'COMMIT');
  expect(await host.getOutcome('sendMessage', request)).toBe('SERVICE_UNAVAILABLE');
  expect(await guestSocket.waitForFrame(isMessageFrame)).toMatchObject({ message: request.body });

  await serverA.databaseProxy.clearFaults();
  await host.callApi('sendMessage', request);
  expect(listMessageBodies(await host.callApi('listMessages', { eventId }))).toEqual(['Hello']);
});
