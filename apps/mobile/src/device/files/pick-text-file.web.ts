import { pickBrowserFiles } from './pick-browser-files';
import { readTextFile } from './text-file';

/** Resolves to `null` when the user cancels. */
export async function pickTextFile(): Promise<string | null> {
  const [file] = await pickBrowserFiles({ accept: '.csv,.tsv,.txt,text/csv,text/plain' });
  return file ? readTextFile(file) : null;
}
