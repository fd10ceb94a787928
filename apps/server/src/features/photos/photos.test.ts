import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '../../../testing/test-data';
import {
  createTestImage,
  createUploadForm,
  insertPhotoCopies,
  uploadTestPhoto,
} from '../../../testing/test-images';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';
import { createZipStream } from './create-zip-stream';

const server = await createTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterEach(() => vi.restoreAllMocks());

async function listStoredFiles(pathFragment) {
  const filePaths = await readdir(server.photoDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(pathFragment) && path.extname(filePath));
}

async function listPhotoIds(client, eventId) {
  return (await client.callApi('listPhotos', { eventId })).photos.map(({ id }) => id);
}

async function runTasksAnHourLater() {
  server.clock.advanceTime({ hours: 1 });
  await server.runScheduledTasks();
}

describe('album', () => {
  test("announces a link guest's upload and lists it first", async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addLinkGuest(server, testEvent);
    const hostPhoto = await uploadTestPhoto(host, eventId);
    const socket = await openTestSocket(server, host);
    const guestPhoto = await uploadTestPhoto(guest, eventId);

    const frame = await socket.waitForFrame(
      ({ eventVersion }) => eventVersion === guestPhoto.sequenceNumber,
    );
    expect(frame.changedResourceTypes).toContain('photos');
    expect(guestPhoto.uploaderName).toBe('Iris');
    expect((await host.callApi('listPhotos', { eventId })).photos).toEqual([guestPhoto, hostPhoto]);
    expect(await listStoredFiles(path.join('events', eventId))).toHaveLength(4);
  });

  test('stores simultaneous and later uploads of one file once', async () => {
    const { eventId, host } = await createTestEvent(server);
    const image = await createTestImage();
    const sendUpload = () =>
      host.callApi('uploadPhoto', { eventId, body: createUploadForm(image) });
    const responses = [
      ...(await Promise.all([sendUpload(), sendUpload(), sendUpload()])),
      await sendUpload(),
    ];
    await runTasksAnHourLater();

    expect(new Set(responses.map(({ photo }) => photo.id)).size).toBe(1);
    expect(await listStoredFiles(eventId)).toHaveLength(2);
  });

  test('a retried upload returns its first response after the uploader has declined', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId } = testEvent;
    const guest = await addTestGuest(server, testEvent);
    const body = createUploadForm(await createTestImage());
    const request = { eventId, body, headers: { 'idempotency-key': 'first' } };
    const firstResponse = await guest.callApi('uploadPhoto', request);
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
    expect(await guest.callApi('uploadPhoto', request)).toEqual(firstResponse);
  });

  test('a retried upload does not restore a photo that was deleted since', async () => {
    const { eventId, host } = await createTestEvent(server);
    const request = {
      eventId,
      body: createUploadForm(await createTestImage()),
      headers: { 'idempotency-key': 'upload-1' },
    };
    const { photo } = await host.callApi('uploadPhoto', request);
    await host.callApi('deletePhoto', { eventId, photoId: photo.id });

    expect((await host.callApi('uploadPhoto', request)).photo).toEqual(photo);
    expect(await listPhotoIds(host, eventId)).toEqual([]);
  });

  test("an event's summary has its first photo as the cover, and the two newest others", async () => {
    const { eventId, host } = await createTestEvent(server);
    const getSummary = async () => (await host.callApi('listEvents')).events[0];
    const addPhoto = async () => ({ url: (await uploadTestPhoto(host, eventId)).url });
    expect(await getSummary()).toMatchObject({ coverPhoto: null, recentPhotos: [] });
    const coverPhoto = await addPhoto();
    expect(await getSummary()).toMatchObject({ coverPhoto, recentPhotos: [] });

    await addPhoto();
    const recentPhotos = [await addPhoto(), await addPhoto()].reverse();
    expect(await getSummary()).toMatchObject({ photoCount: 4, coverPhoto, recentPhotos });
  });

  test('pages 120 photos with one timestamp in a stable order and a constant query count', async () => {
    const { eventId, host } = await createTestEvent(server);
    const photo = await uploadTestPhoto(host, eventId);
    const initialQueryCount = await server.countQueries(() => listPhotoIds(host, eventId));
    await insertPhotoCopies(server, photo, 119);

    const photos = [];
    for (const expectedLength of [50, 50, 20, 0]) {
      const query = { pageSize: 50, beforeSequenceNumber: photos.at(-1)?.sequenceNumber };
      const page = await host.callApi('listPhotos', { eventId, query });
      expect(page.photos).toHaveLength(expectedLength);
      photos.push(...page.photos);
    }
    expect([...new Set(photos.map(({ id }) => id))]).toEqual(await listPhotoIds(host, eventId));
    expect(await server.countQueries(() => listPhotoIds(host, eventId))).toBe(initialQueryCount);
  });

  test('accepts photo 500 and refuses 501 under simultaneous uploads', async () => {
    const { eventId, host } = await createTestEvent(server);
    await insertPhotoCopies(server, await uploadTestPhoto(host, eventId), 497);
    const outcomes = await Promise.all(
      Array.from({ length: 8 }, async () =>
        host.getOutcome('uploadPhoto', {
          eventId,
          body: createUploadForm(await createTestImage()),
        }),
      ),
    );
    await runTasksAnHourLater();

    expect(outcomes.sort()).toEqual(['OK', 'OK', ...Array(6).fill('PHOTO_LIMIT_REACHED')]);
    expect(await listPhotoIds(host, eventId)).toHaveLength(500);
    expect(await listStoredFiles(eventId)).toHaveLength(6);
  });

  test('only the uploader or a host deletes a photo', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const uploader = await addTestGuest(server, testEvent);
    const otherGuest = await addTestGuest(server, testEvent);
    for (const client of [uploader, host]) {
      const request = { eventId, photoId: (await uploadTestPhoto(uploader, eventId)).id };
      expect(await otherGuest.getOutcome('deletePhoto', request)).toBe('FORBIDDEN');
      expect(await client.getOutcome('deletePhoto', request)).toBe('OK');
      expect(await client.getOutcome('getPhotoFile', request)).toBe('NOT_FOUND');
    }
  });

  test.each(['getPhotoFile', 'getPhotoThumbnail'])(
    '%s checks membership on every request',
    async (endpointName) => {
      const testEvent = await createTestEvent(server);
      const otherEvent = await createTestEvent(server);
      const { eventId, host } = testEvent;
      const guest = await addTestGuest(server, testEvent);
      const { id: photoId } = await uploadTestPhoto(host, eventId);

      const { headers } = await guest.sendRequest(endpointName, { eventId, photoId });
      expect(headers).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': expect.stringMatching(/^private/),
      });
      await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
      expect(await guest.sendRequest(endpointName, { eventId, photoId })).toMatchObject({
        statusCode: 403,
        headers: { 'cache-control': 'no-store' },
      });
      expect(
        await otherEvent.host.getOutcome(endpointName, { eventId: otherEvent.eventId, photoId }),
      ).toBe('NOT_FOUND');
    },
  );

  test("hides a blocked person's photos from the list and the archive", async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addTestGuest(server, testEvent);
    await uploadTestPhoto(guest, eventId);
    await host.callApi('blockParticipant', { eventId, participantId: guest.participantId });

    expect(await listPhotoIds(host, eventId)).toEqual([]);
    expect(unzipSync(await host.callApi('getPhotoArchive', { eventId }))).toEqual({});
    expect(await listPhotoIds(guest, eventId)).toHaveLength(1);
  });
});

describe('archive', () => {
  test('gives three files named IMG_0001.JPG three entries with plain names', async () => {
    const { eventId, host } = await createTestEvent(server, {
      host: await signInUser(server, '../Zoë\\نور: "🥧"'),
    });
    const photos = [];
    for (const background of ['red', 'green', 'blue'])
      photos.push(await uploadTestPhoto(host, eventId, { background }));

    const entries = unzipSync(await host.callApi('getPhotoArchive', { eventId }));
    expect(Object.keys(entries)).toEqual(
      ['001', '002', '003'].map((prefix) => `${prefix} .. Zoë نور 🥧.jpg`),
    );
    expect(Object.values(entries).map((content) => Buffer.from(content))).toEqual(
      await Promise.all(
        photos.map(({ id }) => host.callApi('getPhotoFile', { eventId, photoId: id })),
      ),
    );
  });

  test('reads files only as fast as the client downloads', async () => {
    const readContent = vi.fn(async () => Buffer.alloc(500_000));
    const entry = { name: 'photo.jpg', modifiedAt: new Date(), readContent };
    let receivedByteCount = 0;
    for await (const chunk of createZipStream(Array(100).fill(entry))) {
      receivedByteCount += chunk.length;
      expect(readContent.mock.calls.length).toBeLessThan(receivedByteCount / 500_000 + 10);
      await readdir(server.photoDirectory);
    }
    expect(readContent).toHaveBeenCalledTimes(100);
  });

  test('a storage failure ends the stream with an error instead of a shorter archive', async () => {
    const readContent = () => Promise.reject(new Error('storage is unreachable'));
    const [error] = await once(createZipStream([{ name: 'photo.jpg', readContent }]), 'error');
    expect(error.message).toBe('storage is unreachable');
  });
});

describe('file lifetime', () => {
  test.each(['deletePhoto', 'deleteEvent', 'deleteProfile'])(
    '%s deletes the files, also after a failed attempt',
    async (endpointName) => {
      const { eventId, host } = await createTestEvent(server);
      const photo = await uploadTestPhoto(host, eventId);
      await host.callApi(endpointName, { eventId, photoId: photo.id });
      const deleteFile = vi
        .spyOn(server.photoStorage, 'deleteFile')
        .mockRejectedValue(new Error('EIO'));
      await expect(server.runScheduledTasks()).rejects.toThrow('EIO');
      expect(await listStoredFiles(eventId)).toHaveLength(2);

      deleteFile.mockRestore();
      await runTasksAnHourLater();
      expect(await listStoredFiles(eventId)).toEqual([]);
    },
  );

  test('full storage gives a retryable error and no row', async () => {
    const { eventId, host } = await createTestEvent(server);
    const request = { eventId, body: createUploadForm(await createTestImage()) };
    vi.spyOn(server.photoStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await host.getOutcome('uploadPhoto', request)).toBe('PHOTO_STORAGE_UNAVAILABLE');
    expect(await listPhotoIds(host, eventId)).toEqual([]);

    await host.callApi('uploadPhoto', request);
    await runTasksAnHourLater();
    expect(await listStoredFiles(eventId)).toHaveLength(2);
  });
});

describe('avatars', () => {
  async function uploadAvatar(user) {
    const { profile } = await user.callApi('uploadAvatar', {
      body: createUploadForm(await createTestImage()),
    });
    return profile.avatarUrl.split('/').at(-1);
  }

  test('appear in an event only after their account has acted in it', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    const declinedGuest = await addTestGuest(server, testEvent, { rsvp: 'declined' });
    const request = { eventId, avatarId: await uploadAvatar(guest) };
    expect(await host.getOutcome('getParticipantAvatar', request)).toBe('NOT_FOUND');

    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
    expect(await host.getOutcome('getParticipantAvatar', request)).toBe('OK');
    expect(await host.getOutcome('getOwnAvatar', request)).toBe('NOT_FOUND');
    expect(await declinedGuest.getOutcome('getParticipantAvatar', request)).toBe(
      'PARTICIPANT_DECLINED',
    );
  });

  test.each([
    ['replacing the avatar', uploadAvatar],
    ['removing the avatar', (user) => user.callApi('deleteAvatar')],
    ['deleting the account', (user) => user.callApi('deleteProfile')],
  ])('%s deletes the file', async (_description, runAction) => {
    const user = await signInUser(server);
    const avatarId = await uploadAvatar(user);
    await runTasksAnHourLater();
    expect(await listStoredFiles(avatarId)).toHaveLength(1);

    await runAction(user);
    await server.runScheduledTasks();
    expect(await listStoredFiles(avatarId)).toEqual([]);
  });
});
