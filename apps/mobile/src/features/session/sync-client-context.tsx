import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type PropsWithChildren } from 'react';
import type { SyncClient } from '../../sync/sync-client';

const SyncClientContext = createContext<SyncClient | null>(null);

/** A new client remounts `children`, so no component state passes from one principal to the next. */
export function SyncClientProvider({
  syncClient,
  children,
}: PropsWithChildren<{ syncClient: SyncClient }>) {
  return (
    <SyncClientContext key={syncClient.id} value={syncClient}>
      <QueryClientProvider client={syncClient.cache.queryClient}>{children}</QueryClientProvider>
    </SyncClientContext>
  );
}

export function useSyncClient(): SyncClient {
  const syncClient = useContext(SyncClientContext);
  if (!syncClient) throw new Error('useSyncClient requires SyncClientProvider');
  return syncClient;
}
