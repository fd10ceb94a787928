import { crc32 } from 'node:zlib';
import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestEvent } from '../../../../testing/test-data';
import {
  createNoiseImage,
  createSolidImage,
  createTestImage,
  createUploadForm,
  readHeicImage,
} from '../../../../testing/test-images';
import { createTestServer } from '../../../../testing/test-server';

const server = await createTestServer();
const { eventId, host } = await createTestEvent(server);

function sendUpload(content, fileName) {
  return host.sendRequest('uploadPhoto', { eventId, body: createUploadForm(content, fileName) });
}

async function storeImage(content) {
  const { photo } = await host.callApi('uploadPhoto', { eventId, body: createUploadForm(content) });
  return {
    photo,
    full: await host.callApi('getPhotoFile', { eventId, photoId: photo.id }),
    thumbnail: await host.callApi('getPhotoThumbnail', { eventId, photoId: photo.id }),
  };
}

async function expectPixelColor(content, expectedColor, { left = 8, top = 8 } = {}) {
  const color = await sharp(content).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const channelErrors = expectedColor.map((value, index) => Math.abs(value - color[index]));
  expect(Math.max(...channelErrors), `actual colour ${[...color]}`).toBeLessThanOrEqual(4);
}

test('stores 4032x3024 with EXIF orientation 6 upright at 1536x2048', async () => {
  const leftHalf = await createSolidImage(2016, 3024, 'blue').jpeg().toBuffer();
  const { photo, full, thumbnail } = await storeImage(
    await createSolidImage(4032, 3024, 'red')
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );
  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  await expectPixelColor(full, [0, 0, 255], { left: 1500, top: 8 });
  await expectPixelColor(full, [255, 0, 0], { left: 8, top: 2000 });
});

test('removes GPS and all other metadata from photos, thumbnails and avatars', async () => {
  const original = await createSolidImage(800, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withIccProfile('p3')
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">14 Alder Lane</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const { full, thumbnail } = await storeImage(original);
  const { profile } = await host.callApi('uploadAvatar', { body: createUploadForm(original) });
  const avatar = await host.callApi('getOwnAvatar', {
    avatarId: profile.avatarUrl.split('/').at(-1),
  });

  async function listMetadataTypes(content) {
    const metadata = await sharp(content).metadata();
    return ['exif', 'icc', 'xmp'].filter((type) => type in metadata);
  }
  expect(await listMetadataTypes(original)).toEqual(['exif', 'icc', 'xmp']);
  for (const content of [full, thumbnail, avatar])
    expect(await listMetadataTypes(content)).toEqual([]);
});

const createSmallImage = () => createSolidImage(96, 64, 'rgb(200, 60, 40)');

test.each([
  ['PNG', () => createSmallImage().png().toBuffer()],
  ['16-bit PNG', () => createSmallImage().toColourspace('rgb16').png().toBuffer()],
  ['WebP', () => createSmallImage().webp({ lossless: true }).toBuffer()],
  ['Display P3 JPEG', () => createSmallImage().withIccProfile('p3').jpeg().toBuffer()],
  ['Display P3 HEIC', readHeicImage],
])(
  'converts a %s named .JPG to an sRGB JPEG without enlarging it',
  async (_format, createContent) => {
    const { full, thumbnail } = await storeImage(await createContent());
    for (const content of [full, thumbnail]) {
      expect(await sharp(content).metadata()).toMatchObject({
        format: 'jpeg',
        width: 96,
        height: 64,
        hasProfile: false,
      });
    }
    await expectPixelColor(full, [200, 60, 40]);
  },
);

test.each(['png', 'webp'])('shows transparent %s pixels as white', async (format) => {
  const { full } = await storeImage(
    await createSmallImage().ensureAlpha(0).toFormat(format).toBuffer(),
  );
  await expectPixelColor(full, [255, 255, 255]);
});

const truncateContent = (content) => content.subarray(0, content.length * 0.6);

test.each([
  ['empty.jpg', 415, 'UNSUPPORTED_IMAGE', () => ''],
  ['notes.jpg', 415, 'UNSUPPORTED_IMAGE', () => 'eggs, flour, sugar'],
  [
    'vector.svg',
    415,
    'UNSUPPORTED_IMAGE',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['animation.gif', 415, 'UNSUPPORTED_IMAGE', () => createSmallImage().gif().toBuffer()],
  ['header.jpg', 400, 'IMAGE_CORRUPT', async () => (await createTestImage()).subarray(0, 30)],
  [
    'truncated.jpg',
    400,
    'IMAGE_CORRUPT',
    () => createNoiseImage(400, 300).jpeg().toBuffer().then(truncateContent),
  ],
  [
    'truncated.png',
    400,
    'IMAGE_CORRUPT',
    () => createNoiseImage(400, 300).png().toBuffer().then(truncateContent),
  ],
  ['truncated.heic', 400, 'IMAGE_CORRUPT', () => readHeicImage().then(truncateContent)],
])(
  'refuses %s with %i %s and names the file',
  async (fileName, statusCode, code, createContent) => {
    expect(await sendUpload(await createContent(), fileName)).toMatchObject({
      statusCode,
      body: { code, message: expect.stringContaining(fileName) },
    });
  },
);

test('accepts 20 MiB and refuses more, over a real connection', async () => {
  const image = await createTestImage();
  async function uploadPaddedImage(byteCount) {
    const response = await fetch(`${server.address}/api/events/${eventId}/photos`, {
      method: 'POST',
      headers: host.credentialHeaders,
      body: createUploadForm(Buffer.concat([image], byteCount)),
    });
    return [response.status, (await response.json()).details?.limitName];
  }
  expect(await uploadPaddedImage(MAX_IMAGE_BYTES + 1)).toEqual([413, 'bytes']);
  expect(await uploadPaddedImage(MAX_IMAGE_BYTES * 1.5)).toEqual([413, 'bytes']);
  expect(await uploadPaddedImage(MAX_IMAGE_BYTES)).toEqual([200, undefined]);
});

test('accepts 110 megapixels and refuses one more row from the header alone', async () => {
  const image = await createSolidImage(11_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer();
  expect((await sendUpload(image)).body.photo).toMatchObject({ width: 2048 });

  const png = await createSolidImage(11_000, 1).png().toBuffer();
  const [chunkTypeOffset, heightOffset, checksumOffset] = [12, 20, 29];
  png.writeUInt32BE(10_001, heightOffset);
  png.writeUInt32BE(crc32(png.subarray(chunkTypeOffset, checksumOffset)), checksumOffset);
  expect(await sendUpload(png)).toMatchObject({
    statusCode: 413,
    body: { details: { limitName: 'pixels' } },
  });
});

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

test.each([
  ['JSON', 'application/json', '{}'],
  ['a form without a boundary', 'multipart/form-data', PART_HEADER],
  ['an empty form', 'multipart/form-data; boundary=boundary', '--boundary--\r\n'],
  ['an unfinished form', 'multipart/form-data; boundary=boundary', `${PART_HEADER}content`],
])('answers %s with INVALID_INPUT', async (_description, contentType, body) => {
  const headers = { 'content-type': contentType };
  expect(await host.getOutcome('uploadPhoto', { eventId, body, headers })).toBe('INVALID_INPUT');
});
