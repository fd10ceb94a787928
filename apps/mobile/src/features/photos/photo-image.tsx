import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useImageSource } from '../session/use-image-source';
import { useImageRetry } from './use-image-retry';

interface PhotoImageProps {
  /** An API path, which is requested with the viewer's credentials. */
  path: string;
  /** Shown until the file arrives. */
  thumbhash?: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ path, thumbhash }: PhotoImageProps) {
  const { retryCount, reportFailure } = useImageRetry(path);
  return (
    <Image
      key={retryCount}
      onError={reportFailure}
      source={useImageSource(path)}
      placeholder={thumbhash && { thumbhash }}
      placeholderContentFit="cover"
      recyclingKey={path}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
