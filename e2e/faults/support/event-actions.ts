import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TestDevice, waitUntilPassing } from '../../sync/test-device';

const DEVICE_TIMING = { requestTimeoutMs: 10_000, minRetryDelayMs: 100, maxRetryDelayMs: 500 };
const JPEG_END_MARKER = 'ffd9';

export function buildMessageRequest(eventId, body) {
  return { eventId, body: { id: randomUUID(), body } };
}

/** Starts the app's sync layer, and resolves when it has loaded the event and opened its socket. */
export async function openDevice(server, user, eventId) {
  const device = await new TestDevice(server, user, eventId, { timing: DEVICE_TIMING }).start();
  device.openEvent();
  await waitUntilPassing(() => {
    expect(device.network.hasOpenSocket()).toBe(true);
    expect(device.getView()).toMatchObject({
      detail: expect.any(Object),
      messages: expect.any(Array),
    });
  });
  return device;
}

export function listMessageBodies({ messages }) {
  return messages.map(({ body }) => body);
}

/** Downloads both files of every photo, and returns the ids of the photos. */
export async function verifyPhotoFiles(client, eventId) {
  const { photos } = await client.callApi('listPhotos', { eventId });
  for (const { id: photoId } of photos) {
    for (const endpointName of ['getPhotoFile', 'getPhotoThumbnail']) {
      const content = await client.callApi(endpointName, { eventId, photoId });
      expect(content.subarray(-2).toString('hex')).toBe(JPEG_END_MARKER);
    }
  }
  return photos.map(({ id }) => id);
}
