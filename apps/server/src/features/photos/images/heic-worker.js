// Plain JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import decodeHeic from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** Returns the size of the first image, and its RGBA pixels unless it exceeds `maxPixelCount`. */
export default async function decodeFirstImage({ content, maxPixelCount }) {
  const images = await decodeHeic.all({ buffer: content });
  try {
    const { width, height, decode } = images[0];
    if (width * height > maxPixelCount) return { width, height };
    const { data: pixels } = await decode();
    return move({
      [transferableSymbol]: [pixels.buffer],
      [valueSymbol]: { width, height, pixels },
    });
  } finally {
    images.dispose();
  }
}
