import type { RemoteFile } from './remote-file';

/** Hands the URL to the browser, which streams it to disk and shows progress and failure itself. */
export async function downloadFile({ uri, fileName }: RemoteFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
