import type { ImageAdapter } from '../../../device/images/image-adapter';
import type { FileSender } from '../../../sync/api-client';
import { ConnectionError } from '../../../sync/api-errors';

/** A slow upload may take minutes, so only the absence of progress counts as a lost connection. */
const STALL_TIMEOUT_MS = 30_000;
/** After the last byte, the image may wait in the server's processing queue. */
const RESPONSE_TIMEOUT_MS = 90_000;

interface FileSenderOptions {
  onProgress?(sentFraction: number): void;
  cancelSignal?: AbortSignal;
}

/** Returns the transport with which `ApiClient` uploads the stored image `fileId`. */
export function createFileSender(
  images: ImageAdapter,
  fileId: string,
  { onProgress, cancelSignal }: FileSenderOptions = {},
): FileSender {
  return async (request) => {
    const abortController = new AbortController();
    const abortUpload = () => abortController.abort();
    cancelSignal?.addEventListener('abort', abortUpload);
    let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await images.uploadStoredImage(fileId, {
        ...request,
        signal: abortController.signal,
        onProgress(sentFraction) {
          clearTimeout(timeoutTimer);
          timeoutTimer = setTimeout(
            abortUpload,
            sentFraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
          );
          onProgress?.(sentFraction);
        },
      });
    } catch (cause) {
      if (cancelSignal?.aborted) throw cause;
      throw new ConnectionError(`upload of file ${fileId} received no response`, { cause });
    } finally {
      clearTimeout(timeoutTimer);
    }
  };
}
