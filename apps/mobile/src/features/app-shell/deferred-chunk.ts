import { useEffect } from 'react';
import { Platform } from 'react-native';
import { ObservableValue } from '../../sync/observable-value';
import { runAfterPaint } from '../../ui/run-after-paint';
import { useObservableValue } from '../session/use-observable-value';
import type { MODULE_LOADERS } from './deferred-modules';

export type ModuleLoaders = typeof MODULE_LOADERS;

const PRELOAD_DELAY_MS = 50;
/** Leaves the main thread to input and rendering between the evaluation of two modules. */
const EVALUATION_INTERVAL_MS = 20;

const ENTRY_CHUNK_PATHS = ['/', '/sign-in'];

const moduleLoaders = new ObservableValue<ModuleLoaders | null>(null);

async function evaluateModules(loaders: ModuleLoaders): Promise<void> {
  for (const loadModule of Object.values(loaders)) {
    await new Promise((resolve) => setTimeout(resolve, EVALUATION_INTERVAL_MS));
    loadModule();
  }
}

/** Rejects if a browser cannot fetch the chunk. The next call requests it again. */
export async function loadDeferredChunk(): Promise<ModuleLoaders> {
  const { MODULE_LOADERS: loaders } = await import('./deferred-modules');
  if (Platform.OS === 'web' && !moduleLoaders.getValue()) void evaluateModules(loaders);
  moduleLoaders.setValue(loaders);
  return loaders;
}

/** Returns `null` until the chunk has loaded, and does not request it. */
export function useDeferredChunk(): ModuleLoaders | null {
  return useObservableValue(moduleLoaders);
}

/** Ignores a failure, which the screen that needs the chunk reports. */
function preloadDeferredChunk(): void {
  loadDeferredChunk().catch(() => {});
}

/** Requests the chunk once the screen's content is painted, so that it does not delay that content. */
export function useDeferredChunkPreload(hasContent = true): void {
  useEffect(() => {
    if (!hasContent) return undefined;
    return runAfterPaint(preloadDeferredChunk, PRELOAD_DELAY_MS);
  }, [hasContent]);
}

/** For a URL that needs the chunk, overlaps its download with the app's start. */
export function preloadChunkForInitialUrl(): void {
  if (Platform.OS === 'web' && !ENTRY_CHUNK_PATHS.includes(window.location.pathname)) {
    preloadDeferredChunk();
  }
}
