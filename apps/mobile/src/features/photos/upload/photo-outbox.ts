import { ApiError } from '@potluck/contract/errors';
import type { ImageAdapter } from '../../../device/images/image-adapter';
import { ObservableValue } from '../../../sync/observable-value';
import type { OutboxDefinition, OutboxEntry } from '../../../sync/outbox/outbox-entry';
import { createFileSender } from './create-file-sender';
import { waitForImageCopy } from './image-copy-queue';
import { requireAllowedSize } from './require-allowed-size';

export interface PhotoWrite {
  fileId: string;
  fileName: string;
  byteCount: number;
  /** The selection that the file belongs to, for the overall progress. */
  batch: { id: string; fileIndex: number; fileCount: number };
}

export type PhotoUpload = OutboxEntry<PhotoWrite>;

/** The sent fraction of each running upload, by `fileId`. */
export const sentFractions = new ObservableValue<ReadonlyMap<string, number>>(new Map());

function setSentFraction(fileId: string, sentFraction: number | null): void {
  const fractions = new Map(sentFractions.getValue());
  if (sentFraction === null) fractions.delete(fileId);
  else fractions.set(fileId, sentFraction);
  sentFractions.setValue(fractions);
}

/** Photos have an outbox of their own, so that a long upload never delays a message or a claim. */
export function createPhotoOutboxDefinition(images: ImageAdapter): OutboxDefinition<PhotoWrite> {
  const cancelControllers = new Map<string, AbortController>();
  return {
    name: 'photos',
    listChangedResourceTypes: () => ['photos'],

    async sendEntry({ id, eventId, write: { fileId, byteCount } }, apiClient) {
      requireAllowedSize(byteCount);
      const cancelController = new AbortController();
      cancelControllers.set(fileId, cancelController);
      try {
        await waitForImageCopy(fileId);
        if (!(await images.hasStoredImage(fileId))) {
          throw new ApiError('NOT_FOUND', `stored image ${fileId} does not exist`);
        }
        setSentFraction(fileId, 0);
        return await apiClient.callApi('uploadPhoto', {
          params: { eventId },
          idempotencyKey: id,
          sendFile: createFileSender(images, fileId, {
            cancelSignal: cancelController.signal,
            onProgress: (sentFraction) => setSentFraction(fileId, sentFraction),
          }),
        });
      } finally {
        cancelControllers.delete(fileId);
        setSentFraction(fileId, null);
      }
    },

    async releaseWrite({ fileId }) {
      cancelControllers.get(fileId)?.abort();
      await waitForImageCopy(fileId);
      await images.deleteStoredImage(fileId);
    },
  };
}
