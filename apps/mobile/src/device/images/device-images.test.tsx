import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { deviceImages } from './device-images';
import { ImagePermissionError } from './image-adapter';

const mockFileOperations = [];

jest.mock('expo-file-system', () => {
  class FileSystemEntry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    static async downloadFileAsync(url, destination, { headers }) {
      mockFileOperations.push(['download', url, headers]);
      return destination;
    }
    create() {}
    open() {
      const signature = this.uri.endsWith('png')
        ? [0x89, 0x50, 0x4e, 0x47]
        : [0xff, 0xd8, 0xff, 0xe0];
      return { readBytes: () => Uint8Array.from(signature), close() {} };
    }
    async move(destination) {
      mockFileOperations.push(['move', this.uri, destination.uri]);
    }
    async upload(_url, { httpMethod, fieldName }) {
      mockFileOperations.push(['upload', this.uri, httpMethod, fieldName]);
      return { status: 200, body: '{}' };
    }
    delete() {
      mockFileOperations.push(['delete', this.uri]);
    }
  }
  const Paths = { document: 'document', cache: 'cache' };
  return { File: FileSystemEntry, Directory: FileSystemEntry, Paths, UploadType: { MULTIPART: 1 } };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));

const UPLOAD_REQUEST = { url: 'https://potluck.example/upload', method: 'PUT', onProgress() {} };

beforeEach(() => void mockFileOperations.splice(0));

function mockManipulator(renderAsync) {
  const context = { renderAsync, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('moves a picked file out of the cache and uploads a copy of at most 2048 px', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'cache/picked.heic' }] });
  const image = {
    width: 3024,
    height: 4032,
    release() {},
    saveAsync: async () => ({ uri: 'cache/compressed.jpg' }),
  };
  const context = mockManipulator(async () => image);

  const [pickedImage] = await deviceImages.pickImages('library', { allowsMultiple: true });
  await pickedImage.storeFile('file-1');
  await deviceImages.uploadStoredImage('file-1', UPLOAD_REQUEST);

  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(mockFileOperations).toEqual([
    ['move', 'cache/picked.heic', 'document/uploads/file-1'],
    ['upload', 'cache/compressed.jpg', 'PUT', 'file'],
    ['delete', 'cache/compressed.jpg'],
  ]);
});

test('uploads a file that cannot be decoded as it is', async () => {
  const context = mockManipulator(() => Promise.reject(new Error('unsupported format')));
  await deviceImages.uploadStoredImage('file-2', UPLOAD_REQUEST);
  expect(mockFileOperations).toEqual([['upload', 'document/uploads/file-2', 'PUT', 'file']]);
  expect(context.release).toHaveBeenCalled();
});

test('compresses a PNG as WebP, which keeps its transparency', async () => {
  const saveAsync = async ({ format }) => ({ uri: `cache/compressed.${format}` });
  const context = mockManipulator(async () => ({
    width: 4096,
    height: 2048,
    release() {},
    saveAsync,
  }));
  await deviceImages.uploadStoredImage('file-png', UPLOAD_REQUEST);
  expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1024 });
  expect(mockFileOperations[0]).toEqual(['upload', 'cache/compressed.webp', 'PUT', 'file']);
});

test('reports a refused camera permission', async () => {
  await expect(deviceImages.pickImages('camera', {})).rejects.toBeInstanceOf(ImagePermissionError);
});

test('saves a photo with credentials, a plain file name and write-only library access', async () => {
  const remoteFile = {
    uri: 'https://potluck.example/full.jpg',
    headers: { authorization: 'Bearer token' },
    fileName: '../Pie #1.jpg',
  };
  await deviceImages.saveImage(remoteFile);
  expect(mockFileOperations[0]).toEqual(['download', remoteFile.uri, remoteFile.headers]);
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('cache/downloads/Pie 1.jpg');
});
