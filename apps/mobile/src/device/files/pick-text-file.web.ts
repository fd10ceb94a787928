import { pickBrowserFiles } from './pick-browser-files';
import { readTextFile, type TextFile } from './text-file';

/** Resolves to `null` when the user cancels. */
export async function pickTextFile(): Promise<TextFile | null> {
  const [file] = await pickBrowserFiles({ accept: '.csv,.tsv,.txt,text/csv,text/plain' });
  return file ? readTextFile(file.name, file) : null;
}
