import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

let generatedImageCount = 0;

/** Starts a sharp pipeline on an image of one colour. */
export function createSolidImage(width, height, background = '#bc3e1c') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns a small JPEG whose bytes differ from those of every earlier call. */
export function createTestImage({ width = 64, height = 48, background } = {}) {
  return createSolidImage(width, height, background)
    .withExif({ IFD0: { ImageDescription: `test image ${generatedImageCount++}` } })
    .jpeg()
    .toBuffer();
}

/** A 96x64 HEIC of the sRGB colour (200, 60, 40), stored in Display P3 as an iPhone does. */
export function readHeicImage() {
  return readFile(new URL('./display-p3.heic', import.meta.url));
}

export function createUploadForm(content, fileName = 'IMG_0001.JPG') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}

/** Starts a sharp pipeline on random pixels, which compress to a large file. */
export function createNoiseImage(width, height) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

export async function uploadTestPhoto(client, eventId, imageOptions) {
  const body = createUploadForm(await createTestImage(imageOptions));
  return (await client.callApi('uploadPhoto', { eventId, body })).photo;
}

/** Adds `copyCount` rows that share the files and the timestamp of `photo`. */
export async function insertPhotoCopies({ database }, photo, copyCount) {
  const row = await database
    .selectFrom('photo')
    .selectAll()
    .where('id', '=', photo.id)
    .executeTakeFirstOrThrow();
  const { version } = await database
    .updateTable('event')
    .set((builder) => ({ version: builder('version', '+', copyCount) }))
    .where('id', '=', row.eventId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const copies = Array.from({ length: copyCount }, (_element, index) => ({
    ...row,
    id: randomUUID(),
    contentHash: randomUUID(),
    sequenceNumber: version - index,
  }));
  await database.insertInto('photo').values(copies).execute();
}
