import { createStore, del, get, set } from 'idb-keyval';
import pLimit from 'p-limit';
import { downloadFile } from '../files/download-file';
import { pickBrowserFiles } from '../files/pick-browser-files';
import {
  computeUploadSize,
  UPLOAD_IMAGE_QUALITY,
  type ImageAdapter,
  type ImageUploadRequest,
  type ImageUploadResponse,
} from './image-adapter';

// expo-image-picker rejects a whole selection for one file without a MIME type, as HEIC is on
// Windows, and expo-image-manipulator resamples in JavaScript on the main thread.

const PREVIEW_WIDTH_PIXELS = 320;
const imageStore = createStore('potluck-uploads', 'images');
// Decoding one original at a time bounds memory when a screen of them appears.
const limitPreviewWork = pLimit(1);

async function readStoredImage(fileId: string): Promise<Blob> {
  const content = await get<ArrayBuffer>(fileId, imageStore);
  if (!content) throw new Error(`stored image ${fileId} does not exist`);
  return new Blob([content]);
}

async function compressImage(file: Blob, options?: ImageBitmapOptions): Promise<Blob> {
  const bitmap = await createImageBitmap(file, options);
  const { width, height } = computeUploadSize(bitmap);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of ${width}x${height} pixels`);
  // JPEG has no alpha channel, and would show transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: UPLOAD_IMAGE_QUALITY });
}

/** Uses `XMLHttpRequest` because `fetch` reports no upload progress. */
function sendFile(
  file: Blob,
  { url, method, headers, signal, onProgress }: ImageUploadRequest,
): Promise<ImageUploadResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const form = new FormData();
    form.append('file', file);
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.withCredentials = true;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) =>
      reject(new Error(`upload ended with event ${type}`));
    signal.addEventListener('abort', () => request.abort());
    onProgress(0);
    request.send(form);
  });
}

export const deviceImages: ImageAdapter = {
  async pickImages(origin, { allowsMultiple }) {
    const files = await pickBrowserFiles(
      origin === 'camera'
        ? { accept: 'image/*', capture: 'environment' }
        : { accept: 'image/*,.heic,.heif', ...(allowsMultiple && { multiple: '' }) },
    );
    return files.map((file) => ({
      name: file.name,
      byteCount: file.size,
      // Safari's private mode refuses a Blob in IndexedDB.
      storeFile: async (fileId) => set(fileId, await file.arrayBuffer(), imageStore),
    }));
  },

  recoverPickedImages: async () => [],

  hasStoredImage: async (fileId) => (await get(fileId, imageStore)) !== undefined,

  async createPreview(fileId) {
    const preview = await limitPreviewWork(async () =>
      compressImage(await readStoredImage(fileId), { resizeWidth: PREVIEW_WIDTH_PIXELS }),
    );
    const uri = URL.createObjectURL(preview);
    return { uri, releaseUri: () => URL.revokeObjectURL(uri) };
  },

  async uploadStoredImage(fileId, request) {
    const originalFile = await readStoredImage(fileId);
    return sendFile(await compressImage(originalFile).catch(() => originalFile), request);
  },

  deleteStoredImage: (fileId) => del(fileId, imageStore),

  saveImage: downloadFile,
};
