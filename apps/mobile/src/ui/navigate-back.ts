import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened by its URL. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
