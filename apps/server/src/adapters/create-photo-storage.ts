import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { string } from 'yup';
import type { PhotoStorage } from '../infrastructure/adapter-interfaces/photo-storage';
import {
  createUrlSetting,
  readSettings,
  type Environment,
} from '../infrastructure/config/settings';
import { StartupError } from '../infrastructure/config/startup-error';
import { DiskPhotoStorage } from './disk-photo-storage';
import { readProviderTimeoutMs } from './provider-timeout';
import { S3PhotoStorage } from './s3-photo-storage';

async function createDiskStorage(directory: string): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true })
    .then(() => access(directory, constants.W_OK))
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`PHOTO_DIRECTORY must be a writable directory (${error.code})`);
    });
  return new DiskPhotoStorage(directory);
}

function createS3Storage(environment: Environment, bucketUrl: string): PhotoStorage {
  const settings = readSettings(environment, {
    S3_REGION: string().default('us-east-1'),
    S3_ACCESS_KEY_ID: string().required(),
    S3_SECRET_ACCESS_KEY: string().required(),
  });
  return new S3PhotoStorage({
    bucketUrl,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    timeoutMs: readProviderTimeoutMs(environment),
  });
}

export async function createPhotoStorage(environment: Environment): Promise<PhotoStorage> {
  const { PHOTO_DIRECTORY: directory, S3_BUCKET_URL: bucketUrl } = readSettings(environment, {
    PHOTO_DIRECTORY: string(),
    S3_BUCKET_URL: createUrlSetting('http'),
  });
  if (directory && !bucketUrl) return createDiskStorage(path.resolve(directory));
  if (bucketUrl && !directory) return createS3Storage(environment, bucketUrl);
  throw new StartupError('exactly one of PHOTO_DIRECTORY and S3_BUCKET_URL must be set');
}
