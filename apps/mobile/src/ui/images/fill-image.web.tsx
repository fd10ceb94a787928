import { thumbHashToAverageRGBA } from 'thumbhash';
import type { FillImageProps } from './fill-image';

const IMAGE_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function getAverageColor(thumbhash: string): string {
  const bytes = Uint8Array.from(atob(thumbhash), (character) => character.charCodeAt(0));
  const { r: red, g: green, b: blue } = thumbHashToAverageRGBA(bytes);
  return `rgb(${red * 255} ${green * 255} ${blue * 255})`;
}

/**
 * One element. expo-image measures its container in every render and encodes each placeholder as
 * a PNG, which is too slow for a scrolling grid. The key keeps a recycled row from showing its
 * previous image.
 */
export function FillImage({ source, thumbhash, opacity, onError }: FillImageProps) {
  return (
    <img
      key={source.uri}
      alt=""
      src={source.uri}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ ...IMAGE_STYLE, opacity, backgroundColor: thumbhash && getAverageColor(thumbhash) }}
    />
  );
}

/** A page cannot clear the browser's HTTP cache. */
export function clearImageCache(): void {}
