import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { ServerContext } from '../../../infrastructure/server-context';
import { buildStorageKey, IMAGE_VARIANTS, type ImageLocation } from './stored-images';

const BATCH_SIZE = 20;
const RETRY_DELAY_SECONDS = 30;

/** Postponing the rows keeps other processes off them, and retries them after a failure. */
async function leaseDueImages({ database, clock }: ServerContext): Promise<ImageLocation[]> {
  const now = clock.getNow();
  const { rows } = await sql<ImageLocation>`
    with due as materialized (
      select storage_id from unreferenced_image
      where delete_after <= ${now} limit ${BATCH_SIZE} for update skip locked
    )
    update unreferenced_image
    set has_deletion_started = true, delete_after = ${dayjs(now).add(RETRY_DELAY_SECONDS, 'second').toDate()}
    where storage_id in (select storage_id from due)
    returning storage_id, event_id
  `.execute(database);
  return rows;
}

async function deleteImage(
  { database, photoStorage }: ServerContext,
  location: ImageLocation,
): Promise<void> {
  for (const variant of IMAGE_VARIANTS)
    await photoStorage.deleteFile(buildStorageKey(location, variant));
  await database
    .deleteFrom('unreferencedImage')
    .where('storageId', '=', location.storageId)
    .execute();
}

export async function deleteUnreferencedImages(context: ServerContext): Promise<void> {
  let locations: ImageLocation[];
  do {
    locations = await leaseDueImages(context);
    await Promise.all(locations.map((location) => deleteImage(context, location)));
  } while (locations.length === BATCH_SIZE);
}
