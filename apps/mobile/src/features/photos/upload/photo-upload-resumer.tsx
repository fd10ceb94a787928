import { useEffect } from 'react';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { usePhotoOutbox } from './use-photo-outbox';
import { usePickerTargetStorage } from './use-picker-target-storage';

/** Mounted once per principal, so that interrupted uploads continue on any screen. */
export function PhotoUploadResumer() {
  const { images } = useDeviceAdapters();
  const { enqueueImages } = usePhotoOutbox();
  const pickerTargetStorage = usePickerTargetStorage();

  useEffect(() => {
    async function recoverSelection() {
      const pickerTarget = await pickerTargetStorage.loadDraft();
      if (!pickerTarget) return;
      await pickerTargetStorage.clearDraft();
      await enqueueImages(pickerTarget.eventId, await images.recoverPickedImages());
    }
    void recoverSelection();
  }, [images, enqueueImages, pickerTargetStorage]);

  return null;
}
