import { printAsync } from 'expo-print';
import { downloadToCache } from './download-to-cache';
import type { RemoteFile } from './remote-file';

/** Half an inch in points. iOS takes the margins from here instead of the page's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects when the user closes the dialog without printing. */
function isDismissalError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/** Downloads a self-contained HTML page and opens the system's print dialog for it. */
export async function printPage(page: RemoteFile): Promise<void> {
  const file = await downloadToCache(page);
  try {
    await printAsync({ html: await file.text(), margins: PAGE_MARGINS });
  } catch (error) {
    if (!isDismissalError(error)) throw error;
  }
}
