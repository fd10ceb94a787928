import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { testPhotoStorageContract } from '../../testing/photo-storage-contract';
import { startFakeHttpProvider } from '../../testing/providers/fake-http-provider';
import { createPhotoStorage } from './create-photo-storage';
import { S3PhotoStorage } from './s3-photo-storage';

const directory = await mkdtemp(path.join(tmpdir(), 'potluck-storage-'));
afterAll(() => rm(directory, { recursive: true }));
const diskStorage = await createPhotoStorage({ PHOTO_DIRECTORY: path.join(directory, 'photos') });

describe('DiskPhotoStorage', () => testPhotoStorageContract(diskStorage));

test("a write succeeds while its directory's last file is being deleted", async () => {
  const content = Buffer.from('image');
  for (let index = 0; index < 30; index += 1) {
    await diskStorage.writeFile('contended/old.jpg', content);
    const deletion = diskStorage.deleteFile('contended/old.jpg');
    for (let tickIndex = 0; tickIndex < index; tickIndex += 1) await setImmediate();
    await Promise.all([deletion, diskStorage.writeFile('contended/new.jpg', content)]);
    expect(await diskStorage.readFile('contended/new.jpg')).toEqual(content);
    await diskStorage.deleteFile('contended/new.jpg');
  }
});

async function createFailingS3Storage(fault, timeoutMs = 60_000) {
  const provider = Object.assign(await startFakeHttpProvider(), { fault });
  onTestFinished(() => provider.close());
  const storage = new S3PhotoStorage({
    bucketUrl: `${provider.url}/photos`,
    region: 'us-east-1',
    accessKeyId: 'test-access-key',
    secretAccessKey: 'test-secret-key',
    timeoutMs,
  });
  return { provider, storage };
}

test('a throttled S3 request is attempted four times', async () => {
  const { provider, storage } = await createFailingS3Storage({ status: 429, body: '' });
  await expect(storage.readFile('avatars/missing.jpg')).rejects.toThrow('status 429');
  expect(provider.requestCount).toBe(4);
});

test('an S3 request without a response times out', async () => {
  const { storage } = await createFailingS3Storage('hang', 50);
  await expect(storage.readFile('avatars/missing.jpg')).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test.each([
  ['exactly one of PHOTO_DIRECTORY', {}],
  [
    'exactly one of PHOTO_DIRECTORY',
    { PHOTO_DIRECTORY: directory, S3_BUCKET_URL: 'http://127.0.0.1/photos' },
  ],
  ['PHOTO_DIRECTORY must be a writable directory', { PHOTO_DIRECTORY: import.meta.filename }],
  ['S3_BUCKET_URL must be', { S3_BUCKET_URL: 's3://photos' }],
  ['S3_SECRET_ACCESS_KEY', { S3_BUCKET_URL: 'http://127.0.0.1/photos', S3_ACCESS_KEY_ID: 'key' }],
])('invalid settings stop the start with "%s"', async (expectedMessage, environment) => {
  await expect(createPhotoStorage(environment)).rejects.toThrow(expectedMessage);
});
