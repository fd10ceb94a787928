import { MAX_PHOTO_EDGE_PIXELS } from '@potluck/domain/limits';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { withDecodedImage } from './decode-image';
import type { UploadedFile } from './receive-upload';

const THUMBNAIL_SHORT_EDGE_PIXELS = 360;
const THUMBHASH_SOURCE_EDGE_PIXELS = 32;
const AVATAR_EDGE_PIXELS = 320;

export interface RenderedPhoto {
  variants: { full: Buffer; thumbnail: Buffer };
  width: number;
  height: number;
  thumbhash: string;
}

async function computeThumbhash(thumbnail: Buffer): Promise<string> {
  const { data: pixels, info } = await sharp(thumbnail)
    .resize(THUMBHASH_SOURCE_EDGE_PIXELS, THUMBHASH_SOURCE_EDGE_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, pixels)).toString('base64');
}

/** Each variant derives from the next larger one, so the original is decoded once. */
export function renderPhoto(file: UploadedFile): Promise<RenderedPhoto> {
  return withDecodedImage(file, async (image) => {
    const { data: full, info } = await image
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      // Optimised Huffman tables take a quarter of the time and save about 1% of the bytes.
      .jpeg({ quality: 84, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_SHORT_EDGE_PIXELS, THUMBNAIL_SHORT_EDGE_PIXELS, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: 74 })
      .toBuffer();
    return {
      variants: { full, thumbnail },
      width: info.width,
      height: info.height,
      thumbhash: await computeThumbhash(thumbnail),
    };
  });
}

export function renderAvatar(file: UploadedFile): Promise<Buffer> {
  return withDecodedImage(file, (image) =>
    image
      .resize(AVATAR_EDGE_PIXELS, AVATAR_EDGE_PIXELS, { fit: 'cover', withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  );
}
