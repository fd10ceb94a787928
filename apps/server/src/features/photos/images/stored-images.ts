import { randomUUID } from 'node:crypto';
import { ApiError } from '@potluck/contract/errors';
import dayjs from 'dayjs';
import type { Transaction } from '../../../database/database';
import type { ServerContext } from '../../../infrastructure/server-context';
import { throwStorageUnavailable } from './image-errors';

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

const UNCOMMITTED_IMAGE_LIFETIME_MINUTES = 10;

export interface ImageLocation {
  /** `null` for an avatar. */
  eventId: string | null;
  storageId: string;
}

export function buildStorageKey(
  { eventId, storageId }: ImageLocation,
  variant: ImageVariant,
): string {
  const directory = eventId ? `events/${eventId}` : 'avatars';
  return `${directory}/${storageId}${variant === 'thumbnail' ? '.thumbnail' : ''}.jpg`;
}

/**
 * Writes the files of a new image and returns its `storageId`. They are recorded for deletion
 * first, so they remain only if a transaction that calls `retainImage` commits.
 */
export async function writeImage(
  context: ServerContext,
  eventId: string | null,
  variants: Partial<Record<ImageVariant, Buffer>>,
): Promise<string> {
  const location = { eventId, storageId: randomUUID() };
  const deleteAfter = dayjs(context.clock.getNow())
    .add(UNCOMMITTED_IMAGE_LIFETIME_MINUTES, 'minute')
    .toDate();
  await context.database
    .insertInto('unreferencedImage')
    .values({ ...location, deleteAfter })
    .execute();
  await Promise.all(
    IMAGE_VARIANTS.map(async (variant) => {
      const content = variants[variant];
      if (content)
        await context.photoStorage.writeFile(buildStorageKey(location, variant), content);
    }),
  ).catch((error: unknown) => throwStorageUnavailable(context.logger, error));
  return location.storageId;
}

export async function retainImage(transaction: Transaction, storageId: string): Promise<void> {
  await transaction
    .deleteFrom('unreferencedImage')
    .where('storageId', '=', storageId)
    .where('hasDeletionStarted', '=', false)
    .returning('storageId')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'SERVICE_UNAVAILABLE',
          `image ${storageId} expired before its upload committed`,
        ),
    );
}

export function readImage(
  context: ServerContext,
  location: ImageLocation,
  variant: ImageVariant,
): Promise<Buffer | null> {
  return context.photoStorage
    .readFile(buildStorageKey(location, variant))
    .catch((error: unknown) => throwStorageUnavailable(context.logger, error));
}

/** `location` is the result of a lookup, and `undefined` when that found no row. */
export async function requireImage(
  context: ServerContext,
  location: ImageLocation | undefined,
  variant: ImageVariant,
): Promise<Buffer> {
  const content = location && (await readImage(context, location, variant));
  if (!content) throw new ApiError('NOT_FOUND', 'the image does not exist');
  return content;
}
