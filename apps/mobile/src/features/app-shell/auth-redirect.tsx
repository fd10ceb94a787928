import { Redirect, router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useState } from 'react';

interface AuthRedirectProps {
  pathname: '/sign-in' | '/profile-setup';
  /** Where to continue afterwards. The default is the current path. */
  returnPath?: string;
}

export function AuthRedirect({ pathname, returnPath }: AuthRedirectProps) {
  // The router's path changes to `pathname` before this component unmounts.
  const [initialPath] = useState(usePathname());
  const returnTo = returnPath ?? initialPath;
  return <Redirect href={{ pathname, params: returnTo === '/' ? {} : { returnTo } }} />;
}

/** Leaves sign-in. A link guest's event is still below it, and `Redirect` would open a second copy. */
export function ReturnRedirect({ returnPath }: { returnPath: string }) {
  useFocusEffect(useCallback(() => router.dismissTo(returnPath), [returnPath]));
  return null;
}

/** `returnTo` comes from the URL, so anything but a path within the app is ignored. */
export function parseReturnPath(routeParams: object | undefined): string {
  const returnTo = routeParams && 'returnTo' in routeParams ? routeParams.returnTo : undefined;
  return typeof returnTo === 'string' && /^(\/[\w-]+)+$/.test(returnTo) ? returnTo : '/';
}
