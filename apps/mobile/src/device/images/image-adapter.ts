import { MAX_PHOTO_EDGE_PIXELS } from '@potluck/domain/limits';
import type { RemoteFile } from '../files/remote-file';

export const UPLOAD_IMAGE_QUALITY = 0.85;

export type ImageOrigin = 'library' | 'camera';

/** A file that the user chose. It is readable only until the app closes. */
export interface PickedImage {
  name: string;
  byteCount: number;
  /** Copies the file to storage that survives a force-quit. */
  storeFile(fileId: string): Promise<void>;
}

export interface ImageUploadRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `sentFraction` runs from 0, when compression has finished, to 1. */
  onProgress(sentFraction: number): void;
}

export interface ImageUploadResponse {
  status: number;
  body: string;
}

export interface ImagePreview {
  uri: string;
  releaseUri(): void;
}

/** The user refused access to the camera or the photo library. */
export class ImagePermissionError extends Error {}

export interface ImageAdapter {
  /** Resolves to an empty array when the user cancels. */
  pickImages(origin: ImageOrigin, options: { allowsMultiple: boolean }): Promise<PickedImage[]>;
  /** Returns the selection of a picker during which Android ended the app. */
  recoverPickedImages(): Promise<PickedImage[]>;
  hasStoredImage(fileId: string): Promise<boolean>;
  createPreview(fileId: string): Promise<ImagePreview>;
  /**
   * Compresses a stored file and sends it as the multipart field `file`. A file that the device
   * cannot decode is sent as it is. Rejects when no response arrives.
   */
  uploadStoredImage(fileId: string, request: ImageUploadRequest): Promise<ImageUploadResponse>;
  deleteStoredImage(fileId: string): Promise<void>;
  /** Saves to the photo library of a phone, or to a browser's downloads. */
  saveImage(remoteFile: RemoteFile): Promise<void>;
}

export function computeUploadSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
