import { truncateText } from './truncate-text';

const MAX_BASE_NAME_LENGTH = 50;
const DEFAULT_BASE_NAME = 'Potluck';
// Control characters, direction overrides, and what Windows or a URL parser treats as syntax.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\u202A-\u202E\u2066-\u2069<>:"/\\|?*#%\s]+/gu;

/** Builds a name that every file system and ZIP extractor reads as one plain file. */
export function buildFileName(text: string, extension: string): string {
  const baseName = truncateText(
    text.replace(UNSAFE_CHARACTER_PATTERN, ' '),
    MAX_BASE_NAME_LENGTH,
  ).replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
