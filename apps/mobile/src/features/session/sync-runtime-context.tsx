import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useDeviceAdapters } from '../../device/device-adapters';
import { generateId } from '../../device/generate-id';
import { SyncRuntime } from '../../sync/sync-runtime';

const SyncRuntimeContext = createContext<SyncRuntime | null>(null);

export function SyncRuntimeProvider({ children }: PropsWithChildren) {
  const { network, storage, tokenStorage, connectivity } = useDeviceAdapters();
  const [runtime] = useState(
    () => new SyncRuntime({ network, storage, tokenStorage, connectivity, generateId }),
  );
  const [startError, setStartError] = useState<unknown>();

  useEffect(() => {
    runtime.start().catch(setStartError);
    return () => runtime.stop();
  }, [runtime]);

  // Only unreadable device storage fails the start; the error boundary offers a restart.
  if (startError) throw startError;
  return <SyncRuntimeContext value={runtime}>{children}</SyncRuntimeContext>;
}

export function useSyncRuntime(): SyncRuntime {
  const runtime = useContext(SyncRuntimeContext);
  if (!runtime) throw new Error('useSyncRuntime requires SyncRuntimeProvider');
  return runtime;
}
