/** "1 guest", "3 guests". `pluralize` tries dozens of patterns, so it is only for typed words. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
