import type { ImageOrigin } from '../../../device/images/image-adapter';
import { usePickImages } from '../use-pick-images';
import { usePhotoOutbox } from './use-photo-outbox';
import { usePickerTargetStorage } from './use-picker-target-storage';

export function useAddPhotos(eventId: string) {
  const pickImages = usePickImages();
  const { enqueueImages } = usePhotoOutbox();
  const pickerTargetStorage = usePickerTargetStorage();

  return async function addPhotos(origin: ImageOrigin): Promise<void> {
    // A browser opens its file chooser only within the tap, so nothing is awaited before it.
    void pickerTargetStorage.saveDraft({ eventId });
    const pickedImages = await pickImages(origin, { allowsMultiple: true });
    void pickerTargetStorage.clearDraft();
    await enqueueImages(eventId, pickedImages);
  };
}
