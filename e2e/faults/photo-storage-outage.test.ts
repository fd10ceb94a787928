import { FakeImages } from '@potluck/dev-app/src/fake-images';
import { createPhotoOutboxDefinition } from '@potluck/mobile/src/features/photos/upload/photo-outbox';
import { createTestEvent } from '@potluck/server/testing/test-data';
import {
  createNoiseImage,
  createTestImage,
  createUploadForm,
} from '@potluck/server/testing/test-images';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { listMessageBodies, openDevice, verifyPhotoFiles } from './support/event-actions';
import { startFakeBucket } from './support/fake-bucket';

/** Adds `content` to the app's own photo outbox. */
async function enqueuePhoto({ syncClient, eventId }, content) {
  const images = new FakeImages();
  images.storedFileIds.add('file-1');
  images.uploadStoredImage = async (_fileId, { url, method, headers }) => {
    const response = await fetch(url, { method, headers, body: createUploadForm(content) });
    return { status: response.status, body: await response.text() };
  };
  const outbox = syncClient.outboxes.getOutbox(createPhotoOutboxDefinition(images));
  await outbox.enqueueWrites(eventId, [{ fileId: 'file-1', byteCount: content.length }]);
  return { outbox, storedFileIds: images.storedFileIds };
}

async function verifyUploadOutlastsFault(server, content, clearFault) {
  const { eventId, host } = await createTestEvent(server);
  const device = await openDevice(server, host, eventId);
  const { outbox, storedFileIds } = await enqueuePhoto(device, content);
  expect(
    await host.sendRequest('uploadPhoto', { eventId, body: createUploadForm(content) }),
  ).toMatchObject({
    statusCode: 503,
    body: { code: 'PHOTO_STORAGE_UNAVAILABLE' },
  });
  await device.sendMessage('Hello');
  await waitUntilPassing(() => {
    expect(outbox.entries.getValue()[0].failedAttemptCount).toBeGreaterThan(0);
    expect(listMessageBodies(device.getView())).toEqual(['Hello']);
  });
  expect(outbox.entries.getValue()).toMatchObject([{ status: 'pending' }]);
  expect(storedFileIds.size).toBe(1);
  expect(await verifyPhotoFiles(host, eventId)).toEqual([]);

  await clearFault();
  await waitUntilPassing(async () => {
    // Skips the 10 seconds of `Retry-After`.
    outbox.flushEntries();
    expect(await verifyPhotoFiles(host, eventId)).toHaveLength(1);
  });
}

// The upload has under 16 KiB at quality 10, and grows past that when the server encodes it again.
test.each([
  ['receiving', 90],
  ['storing', 10],
])('a photo stays queued when the disk fills up while %s it', async (step, quality) => {
  const maxFileKibibytes = 16;
  const content = await createNoiseImage(320, 320).jpeg({ quality }).toBuffer();
  expect(content.length > maxFileKibibytes * 1024).toBe(step === 'receiving');
  const server = await (await createCluster()).startServer();
  async function restartServer(options) {
    await server.process.stop('SIGTERM');
    await server.process.start(options);
  }
  await restartServer({ maxFileKibibytes });
  await verifyUploadOutlastsFault(server, content, restartServer);
});

test.each([
  ['refuses connections', 'refuseConnections'],
  ['drops every packet', 'silenceConnections'],
])('a photo stays queued while the bucket %s', async (_title, methodName) => {
  const { proxy, settings } = await startFakeBucket();
  const cluster = await createCluster({
    ...settings,
    PHOTO_DIRECTORY: '',
    PROVIDER_TIMEOUT_MS: '3000',
  });
  const server = await cluster.startServer();
  proxy[methodName]();
  await verifyUploadOutlastsFault(server, await createTestImage(), proxy.clearFaults);
});
