import { router, type Href } from 'expo-router';

/**
 * False for an entry of another document, which the user left through a link or the address bar,
 * and in a browser without the Navigation API.
 */
function isPreviousEntryWithin(path: string): boolean {
  const currentIndex = window.navigation?.currentEntry?.index;
  const previousEntry = currentIndex ? navigation.entries()[currentIndex - 1] : undefined;
  if (!previousEntry?.url || !previousEntry.sameDocument) return false;
  return `${new URL(previousEntry.url).pathname}/`.startsWith(`${path}/`);
}

/**
 * A reload empties the router's stack but not the browser's history. Replacing the current entry
 * would then leave `fallbackHref` in that history twice.
 */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else if (typeof fallbackHref === 'string' && isPreviousEntryWithin(fallbackHref)) history.back();
  else router.replace(fallbackHref);
}
