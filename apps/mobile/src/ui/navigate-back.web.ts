import { router, type Href } from 'expo-router';

/** False in a browser without the Navigation API. */
function isPreviousEntryWithin(path: string): boolean {
  const currentIndex = window.navigation?.currentEntry?.index;
  const previousUrl = currentIndex ? navigation.entries()[currentIndex - 1]?.url : null;
  return previousUrl ? `${new URL(previousUrl).pathname}/`.startsWith(`${path}/`) : false;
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
