import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';
import { useCallback, useMemo } from 'react';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { generateId } from '../../../device/generate-id';
import type { PickedImage } from '../../../device/images/image-adapter';
import { useToast } from '../../../ui/overlay/use-toast';
import { useOutbox } from '../../session/writes/use-outbox';
import { formatFileNames } from './format-file-names';
import { scheduleImageCopy } from './image-copy-queue';
import { createPhotoOutboxDefinition } from './photo-outbox';

export function usePhotoOutbox() {
  const { images } = useDeviceAdapters();
  const showToast = useToast();
  const { outbox, entries } = useOutbox(
    useMemo(() => createPhotoOutboxDefinition(images), [images]),
  );

  // The whole selection is recorded without waiting for its files to be copied, so a file that a
  // force-quit or a full device loses becomes a visible rejection, as an oversized one does.
  const enqueueImages = useCallback(
    async (eventId: string, pickedImages: PickedImage[]) => {
      const batchId = generateId();
      const writes = pickedImages.map((image, fileIndex) => {
        const fileId = generateId();
        if (image.byteCount <= MAX_IMAGE_BYTES) scheduleImageCopy(fileId, image);
        const batch = { id: batchId, fileIndex, fileCount: pickedImages.length };
        return { fileId, fileName: image.name, byteCount: image.byteCount, batch };
      });
      await outbox.enqueueWrites(eventId, writes).catch(async () => {
        const fileNames = formatFileNames(writes.map(({ fileName }) => fileName));
        showToast(`Couldn't add ${fileNames}. Free up some space and try again.`, {
          tone: 'danger',
        });
        await Promise.allSettled(
          writes.map(async (write) => outbox.definition.releaseWrite?.(write)),
        );
      });
    },
    [outbox, showToast],
  );

  return { outbox, uploads: entries, enqueueImages };
}
