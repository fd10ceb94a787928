import { createElement, useEffect, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { ObservableValue } from '../../sync/observable-value';
import { useObservableValue } from '../session/use-observable-value';
import { LoadingIndicator } from './loading-screen';

/** Leaves the network and the main thread to the screen that has just loaded. */
const PRELOAD_DELAY_MS = 750;

const preloadQueue = new Set<() => Promise<void>>();
let preloadTimer: ReturnType<typeof setTimeout> | undefined;

/** One chunk at a time keeps each task short. A failed chunk is requested again by its screen. */
async function preloadScreens(): Promise<void> {
  for (const loadScreen of preloadQueue) await loadScreen().catch(() => {});
}

/** A phone has every screen in its one bundle. */
function schedulePreload(): void {
  if (Platform.OS !== 'web') return;
  clearTimeout(preloadTimer);
  preloadTimer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
}

/**
 * `React.lazy` suspends on its first render even when the module is loaded, and React then keeps
 * the fallback for at least 300 ms. This component renders a loaded module at once.
 */
export function createLazyScreen<ExportName extends string>(
  importModule: () => Promise<Record<NoInfer<ExportName>, ComponentType>>,
  exportName: ExportName,
): ComponentType {
  const loadedScreen = new ObservableValue<ComponentType | null>(null);

  async function loadScreen(): Promise<void> {
    preloadQueue.delete(loadScreen);
    loadedScreen.setValue((await importModule())[exportName]);
  }
  preloadQueue.add(loadScreen);

  return function LazyScreen() {
    const screenComponent = useObservableValue(loadedScreen);
    const [loadError, setLoadError] = useState<unknown>();
    useEffect(() => void loadScreen().then(schedulePreload, setLoadError), []);
    if (loadError) throw loadError;
    return createElement(screenComponent ?? LoadingIndicator);
  };
}
