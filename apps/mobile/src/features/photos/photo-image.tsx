import { FillImage } from '../../ui/fill-image';
import { useImageSourceBuilder } from '../session/use-image-source';
import { useImageRetry } from './use-image-retry';

interface PhotoImageProps {
  /** An API path, which is requested with the viewer's credentials. */
  path: string;
  /** Shown until the file arrives. */
  thumbhash?: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ path, thumbhash }: PhotoImageProps) {
  const buildImageSource = useImageSourceBuilder();
  const { retryCount, reportFailure } = useImageRetry(path);
  return (
    <FillImage
      key={retryCount}
      source={buildImageSource(path)}
      thumbhash={thumbhash}
      onError={reportFailure}
    />
  );
}
