import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface FillImageProps {
  source: { uri: string; headers?: Record<string, string> };
  /** Base64. Drawn until the file arrives. */
  thumbhash?: string;
  isCached?: boolean;
  opacity?: number;
  onError?: () => void;
}

/** Covers its parent, which carries the accessible name. */
export function FillImage({
  source,
  thumbhash,
  isCached = true,
  opacity,
  onError,
}: FillImageProps) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      cachePolicy={isCached ? 'disk' : 'none'}
      placeholder={thumbhash && { thumbhash }}
      placeholderContentFit="cover"
      onError={onError}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

export function clearImageCache(): void {
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}
