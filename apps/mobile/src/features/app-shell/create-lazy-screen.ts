import { SPACING } from '@potluck/theme/tokens';
import { useIsFocused } from 'expo-router';
import { createElement, Fragment, memo, useEffect, useState, type ComponentType } from 'react';
import { loadDeferredChunk, useDeferredChunk, type ModuleLoaders } from './deferred-chunk';
import { LoadingIndicator } from './loading-screen';
import { SlowDownloadBanner } from './slow-download-banner';

/** A screen in the background requests nothing, so that a failure cannot replace the open one. */
function PendingScreen() {
  const isFocused = useIsFocused();
  const [loadError, setLoadError] = useState<unknown>();
  useEffect(() => {
    if (!isFocused) return;
    let isCancelled = false;
    loadDeferredChunk().catch((error: unknown) => {
      if (!isCancelled) setLoadError(error);
    });
    return () => {
      isCancelled = true;
    };
  }, [isFocused]);
  if (loadError) throw loadError;
  return createElement(
    Fragment,
    null,
    createElement(LoadingIndicator),
    createElement(SlowDownloadBanner, { style: { margin: SPACING.lg } }),
  );
}

/**
 * `React.lazy` suspends on its first render even when the module is loaded, and React then keeps
 * the fallback for at least 300 ms. This component renders at once if the chunk has loaded.
 */
export function createLazyScreen(
  loadScreen: (loaders: ModuleLoaders) => ComponentType,
): ComponentType {
  // The router renders a route again whenever it navigates to it.
  return memo(function LazyScreen() {
    const loaders = useDeferredChunk();
    return createElement(loaders ? loadScreen(loaders) : PendingScreen);
  });
}
