import { shareAsync } from 'expo-sharing';
import { downloadToCache } from './download-to-cache';
import type { RemoteFile } from './remote-file';

/** Downloads `remoteFile` and opens the share sheet, which can save, print or send it. */
export async function downloadFile(remoteFile: RemoteFile): Promise<void> {
  const file = await downloadToCache(remoteFile);
  await shareAsync(file.uri, { mimeType: remoteFile.mimeType, dialogTitle: remoteFile.fileName });
}
