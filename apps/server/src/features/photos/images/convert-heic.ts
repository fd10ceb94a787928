import { MAX_IMAGE_PIXELS, MAX_PHOTO_EDGE_PIXELS } from '@potluck/domain/limits';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { createImageTooLargeError } from './image-errors';

const DECODE_TIMEOUT_MS = 60_000;
const JPEG_START_MARKER_LENGTH = 2;

interface DecodedImage {
  width: number;
  height: number;
  pixels?: Uint8ClampedArray;
}

// WebAssembly memory never shrinks, so an idle worker exits to return it.
const workerPool = new Piscina<{ content: Buffer; maxPixelCount: number }, DecodedImage>({
  filename: new URL('./heic-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2000,
});

/** sharp cannot assign a profile to raw pixels, but reads one from a JPEG's APP2 segment. */
function embedIccProfile(jpeg: Buffer, iccProfile: Buffer): Buffer {
  const segmentHeader = Buffer.from('\xFF\xE2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const segmentLength = segmentHeader.length - 2 + iccProfile.length;
  if (segmentLength > 0xffff) return jpeg;
  segmentHeader.writeUInt16BE(segmentLength, 2);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    segmentHeader,
    iccProfile,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}

/** Returns an upright, nearly lossless JPEG in the colour space of `iccProfile`. */
export async function convertHeicToJpeg(content: Buffer, iccProfile?: Buffer): Promise<Buffer> {
  const { width, height, pixels } = await workerPool.run(
    { content, maxPixelCount: MAX_IMAGE_PIXELS },
    { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) },
  );
  if (!pixels) throw createImageTooLargeError('pixels');
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return iccProfile ? embedIccProfile(jpeg, iccProfile) : jpeg;
}
