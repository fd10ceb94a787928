import { afterAll, expect, test } from 'vitest';
import { createPhotoStorage } from '../src/adapters/create-photo-storage';
import { testPhotoStorageContract } from './photo-storage-contract';
import { startSeaweedFs } from './start-seaweedfs';

const { bucketUrl, accessKeyId, secretAccessKey, stopServer } = await startSeaweedFs();
afterAll(stopServer);
const environment = {
  S3_BUCKET_URL: bucketUrl,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
};

testPhotoStorageContract(await createPhotoStorage(environment));

test.each([
  ['SignatureDoesNotMatch', { S3_SECRET_ACCESS_KEY: 'another-secret-key' }],
  ['NoSuchBucket', { S3_BUCKET_URL: `${bucketUrl}-missing` }],
])('reports %s as an error, not as a missing file', async (s3Code, overrides) => {
  const storage = await createPhotoStorage({ ...environment, ...overrides });
  await expect(storage.readFile('avatars/missing.jpg')).rejects.toThrow(s3Code);
});
