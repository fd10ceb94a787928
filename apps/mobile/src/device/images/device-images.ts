import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { downloadToCache } from '../files/download-to-cache';
import {
  computeUploadSize,
  ImagePermissionError,
  UPLOAD_IMAGE_QUALITY,
  type ImageAdapter,
  type PickedImage,
} from './image-adapter';

// The system may empty the cache directory, where the picker leaves its files, at any time.
function getStoredFile(fileId: string): File {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return new File(directory, fileId);
}

function convertAsset(asset: ImagePicker.ImagePickerAsset): PickedImage {
  const file = new File(asset.uri);
  return {
    name: asset.fileName ?? file.name,
    byteCount: file.size,
    storeFile: (fileId) => file.move(getStoredFile(fileId)),
  };
}

/** PNG and WebP. */
function canHaveAlphaChannel(file: File): boolean {
  const handle = file.open();
  try {
    return ['\x89PNG', 'RIFF'].includes(String.fromCharCode(...handle.readBytes(4)));
  } finally {
    handle.close();
  }
}

async function compressImage(file: File): Promise<File> {
  // JPEG would turn transparent pixels black. WebP keeps them for the server to flatten on white.
  const format = canHaveAlphaChannel(file) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(file.uri);
  // A decoded bitmap is invisible to the garbage collector, so a batch needs explicit releases.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const originalImage = await context.renderAsync();
    nativeObjects.push(originalImage);
    const resizedImage = await context.resize(computeUploadSize(originalImage)).renderAsync();
    nativeObjects.push(resizedImage);
    const { uri } = await resizedImage.saveAsync({ format, compress: UPLOAD_IMAGE_QUALITY });
    return new File(uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export const deviceImages: ImageAdapter = {
  async pickImages(origin, { allowsMultiple }) {
    if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new ImagePermissionError('camera permission is not granted');
    }
    const { assets } =
      origin === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: allowsMultiple,
          });
    return assets?.map(convertAsset) ?? [];
  },

  async recoverPickedImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(convertAsset) : [];
  },

  hasStoredImage: async (fileId) => getStoredFile(fileId).exists,

  createPreview: async (fileId) => ({ uri: getStoredFile(fileId).uri, releaseUri() {} }),

  async uploadStoredImage(fileId, { url, method, headers, signal, onProgress }) {
    const originalFile = getStoredFile(fileId);
    const compressedFile = await compressImage(originalFile).catch(() => null);
    onProgress(0);
    try {
      return await (compressedFile ?? originalFile).upload(url, {
        httpMethod: method === 'PUT' ? 'PUT' : 'POST',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      });
    } finally {
      compressedFile?.delete();
    }
  },

  async deleteStoredImage(fileId) {
    const file = getStoredFile(fileId);
    if (file.exists) file.delete();
  },

  async saveImage(remoteFile) {
    const isWriteOnly = true;
    if (!(await MediaLibrary.requestPermissionsAsync(isWriteOnly, [])).granted) {
      throw new ImagePermissionError('photo library write permission is not granted');
    }
    const file = await downloadToCache(remoteFile);
    await MediaLibrary.Asset.create(file.uri);
    file.delete();
  },
};
