import { FillImage } from '../../ui/images/fill-image';
import { useAuthenticatedSourceBuilder } from '../session/reads/use-authenticated-source-builder';
import { useImageRetry } from './use-image-retry';

interface PhotoImageProps {
  /** An API path, which is requested with the viewer's credentials. */
  path: string;
  /** Shown until the file arrives. */
  thumbhash?: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ path, thumbhash }: PhotoImageProps) {
  const buildSource = useAuthenticatedSourceBuilder();
  const { retryCount, reportFailure } = useImageRetry(path);
  return (
    <FillImage
      key={retryCount}
      source={buildSource(path)}
      thumbhash={thumbhash}
      onError={reportFailure}
    />
  );
}
