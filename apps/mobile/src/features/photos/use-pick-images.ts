import { useDeviceAdapters } from '../../device/device-adapters';
import type { ImageAdapter } from '../../device/images/image-adapter';
import { useImageErrorHandler } from './use-image-error-handler';

/** A failure is shown to the user and gives an empty selection. */
export function usePickImages(): ImageAdapter['pickImages'] {
  const { images } = useDeviceAdapters();
  const handleImageError = useImageErrorHandler({
    permissionTitle: 'Camera access is off',
    failureMessage: "Couldn't open your photos. Please try again.",
  });
  return (origin, options) =>
    images.pickImages(origin, options).catch((error: unknown) => {
      void handleImageError(error);
      return [];
    });
}
