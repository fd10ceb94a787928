import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';
import { useCallback, useMemo } from 'react';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { generateId } from '../../../device/generate-id';
import type { PickedImage } from '../../../device/images/image-adapter';
import { useToast } from '../../../ui/use-toast';
import { useDraftStorage } from '../../session/use-draft-storage';
import { useOutbox } from '../../session/use-outbox';
import { formatFileNames } from './format-file-names';
import { createPhotoOutboxDefinition } from './photo-outbox';

/** Remembers the event while the picker is open, because Android may end the app meanwhile. */
export function usePickerTargetStorage() {
  return useDraftStorage<{ eventId: string }>('photo-picker');
}

export function usePhotoOutbox() {
  const { images } = useDeviceAdapters();
  const showToast = useToast();
  const { outbox, entries } = useOutbox(
    useMemo(() => createPhotoOutboxDefinition(images), [images]),
  );

  const enqueueImages = useCallback(
    async (eventId: string, pickedImages: PickedImage[]) => {
      const batchId = generateId();
      const unsavedFileNames: string[] = [];
      for (const [fileIndex, { name: fileName, byteCount, storeFile }] of pickedImages.entries()) {
        const fileId = generateId();
        const batch = { id: batchId, fileIndex, fileCount: pickedImages.length };
        try {
          // An oversized file is queued without its content, and becomes a visible rejection.
          if (byteCount <= MAX_IMAGE_BYTES) await storeFile(fileId);
          await outbox.enqueueWrite(eventId, { fileId, fileName, byteCount, batch });
        } catch {
          unsavedFileNames.push(fileName);
        }
      }
      if (unsavedFileNames.length === 0) return;
      showToast(
        `Couldn't add ${formatFileNames(unsavedFileNames)}. Free up some space and try again.`,
        { tone: 'danger' },
      );
    },
    [outbox, showToast],
  );

  return { outbox, uploads: entries, enqueueImages };
}
