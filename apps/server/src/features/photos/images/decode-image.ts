import { ApiError } from '@potluck/contract/errors';
import { MAX_IMAGE_PIXELS } from '@potluck/domain/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { convertHeicToJpeg } from './convert-heic';
import { createImageTooLargeError, createUnsupportedImageError } from './image-errors';
import type { UploadedFile } from './receive-upload';

const MAX_WAITING_IMAGE_COUNT = 100;
const MAX_CONCURRENT_FULL_DECODE_PIXELS = 13_000_000;
// JPEG, PNG, WebP and HEIF. No other content reaches sharp, which would also parse SVG and TIFF.
const SIGNATURE_PATTERN = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1))/s;
const SIGNATURE_LENGTH = 12;

// Each image occupies one of libuv's four threads, which file reads and DNS also need.
const limitImageWork = pLimit(2);
const limitMemoryIntensiveWork = pLimit(1);
// No image is processed twice, so libvips's operation cache would only retain memory.
sharp.cache(false);

/** libvips streams other images, but holds all pixels of these at once. */
function isMemoryIntensive({ format, isProgressive, width, height }: Metadata): boolean {
  if (format === 'heif') return true;
  return (isProgressive || format === 'webp') && width * height > MAX_CONCURRENT_FULL_DECODE_PIXELS;
}

async function readSupportedMetadata(content: Buffer): Promise<Metadata> {
  if (!SIGNATURE_PATTERN.test(content.toString('latin1', 0, SIGNATURE_LENGTH))) {
    throw createUnsupportedImageError();
  }
  const metadata = await sharp(content, { failOn: 'error', limitInputPixels: false }).metadata();
  if (metadata.compression === 'av1') throw createUnsupportedImageError();
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) throw createImageTooLargeError('pixels');
  return metadata;
}

async function openImage(content: Buffer, { format, icc }: Metadata): Promise<Sharp> {
  const input = format === 'heif' ? await convertHeicToJpeg(content, icc) : content;
  // Samsung cameras write JPEGs that raise harmless warnings.
  return sharp(input, { failOn: 'error', autoOrient: true }).flatten({ background: 'white' });
}

/**
 * Validates an untrusted file and passes it to `renderImage` upright and opaque, with bounded
 * concurrency. sharp's output is sRGB without metadata unless `renderImage` asks otherwise.
 */
export async function withDecodedImage<Result>(
  file: UploadedFile,
  renderImage: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  if (limitImageWork.pendingCount >= MAX_WAITING_IMAGE_COUNT) {
    throw new ApiError(
      'SERVICE_UNAVAILABLE',
      `${MAX_WAITING_IMAGE_COUNT} images are already waiting`,
      {
        retryAfterSeconds: 10,
      },
    );
  }
  return limitImageWork(async () => {
    const content = await file.readContent();
    try {
      const metadata = await readSupportedMetadata(content);
      const processImage = () => openImage(content, metadata).then(renderImage);
      return await (isMemoryIntensive(metadata)
        ? limitMemoryIntensiveWork(processImage)
        : processImage());
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('IMAGE_CORRUPT', 'image is truncated or corrupt');
    }
  });
}
