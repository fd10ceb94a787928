import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { testPhotoStorageContract } from '../../testing/photo-storage-contract';
import { createPhotoStorage } from './create-photo-storage';
import { S3PhotoStorage } from './s3-photo-storage';

const directory = await mkdtemp(path.join(tmpdir(), 'potluck-storage-'));
afterAll(() => rm(directory, { recursive: true }));
const diskStorage = await createPhotoStorage({ PHOTO_DIRECTORY: path.join(directory, 'photos') });

describe('DiskPhotoStorage', () => testPhotoStorageContract(diskStorage));

test('an S3 request without a response times out', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  onTestFinished(() => silentServer.close().closeAllConnections());
  const storage = new S3PhotoStorage({
    bucketUrl: `http://127.0.0.1:${silentServer.address().port}/photos`,
    region: 'us-east-1',
    accessKeyId: 'test-access-key',
    secretAccessKey: 'test-secret-key',
    timeoutMs: 50,
  });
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
