import { buildFileName } from '@potluck/domain/file-name';
import { Directory, File, Paths } from 'expo-file-system';
import type { RemoteFile } from './remote-file';

/** Streams `remoteFile` into the phone's cache directory, which the system empties when needed. */
export function downloadToCache({ uri, headers, fileName }: RemoteFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'downloads');
  directory.create({ idempotent: true });
  const dotIndex = fileName.lastIndexOf('.');
  const safeFileName = buildFileName(fileName.slice(0, dotIndex), fileName.slice(dotIndex + 1));
  return File.downloadFileAsync(uri, new File(directory, safeFileName), {
    headers,
    idempotent: true,
  });
}
