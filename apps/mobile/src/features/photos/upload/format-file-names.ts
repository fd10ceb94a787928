const MAX_LISTED_FILE_COUNT = 5;

export function formatFileNames(fileNames: string[]): string {
  const listedNames = fileNames.slice(0, MAX_LISTED_FILE_COUNT).join(', ');
  const unlistedCount = fileNames.length - MAX_LISTED_FILE_COUNT;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}
