import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readTextFile, TEXT_FILE_MIME_TYPES } from './text-file';

/** Resolves to `null` when the user cancels. */
export async function pickTextFile(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: TEXT_FILE_MIME_TYPES });
  const asset = assets?.[0];
  return asset ? readTextFile(new File(asset.uri)) : null;
}
