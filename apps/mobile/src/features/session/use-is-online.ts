import { useSyncRuntime } from './sync-runtime-context';
import { useObservableValue } from './use-observable-value';

export function useIsOnline(): boolean {
  return useObservableValue(useSyncRuntime().connectionMonitor.isOnline);
}
