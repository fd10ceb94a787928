/** `maxLength` counts code points, so an emoji is never cut in half. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trim();
}
