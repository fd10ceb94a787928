import type { RemoteFile } from './remote-file';

/** Opens the page, which has its own Print button, in a new tab. */
export async function printPage({ uri }: RemoteFile): Promise<void> {
  window.open(uri, '_blank', 'noopener');
}
