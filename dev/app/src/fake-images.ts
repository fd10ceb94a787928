import type { RemoteFile } from '@potluck/mobile/src/device/files/remote-file';
import type {
  ImageAdapter,
  ImageUploadRequest,
  PickedImage,
} from '@potluck/mobile/src/device/images/image-adapter';

type FakeImageFile = Pick<PickedImage, 'name' | 'byteCount'>;

/** Picks what a test has listed, and uploads each file as an empty request through `fetch`. */
export class FakeImages implements ImageAdapter {
  selectedFiles: FakeImageFile[] = [];
  recoverableFiles: FakeImageFile[] = [];
  readonly storedFileIds = new Set<string>();
  readonly savedFiles: RemoteFile[] = [];

  async pickImages() {
    return this.selectedFiles.map((file) => this.createPickedImage(file));
  }

  async recoverPickedImages() {
    return this.recoverableFiles.splice(0).map((file) => this.createPickedImage(file));
  }

  async hasStoredImage(fileId: string) {
    return this.storedFileIds.has(fileId);
  }

  async createPreview(fileId: string) {
    return { uri: `file:///uploads/${fileId}`, releaseUri() {} };
  }

  async uploadStoredImage(_fileId: string, { url, method, headers, signal }: ImageUploadRequest) {
    const response = await fetch(url, { method, headers, signal });
    return { status: response.status, body: await response.text() };
  }

  async deleteStoredImage(fileId: string) {
    this.storedFileIds.delete(fileId);
  }

  async saveImage(remoteFile: RemoteFile) {
    this.savedFiles.push(remoteFile);
  }

  private createPickedImage(file: FakeImageFile): PickedImage {
    return { ...file, storeFile: async (fileId) => void this.storedFileIds.add(fileId) };
  }
}
