import { useCallback } from 'react';
import type { ApiRequest } from '../../../sync/api-client';
import type { EventWrite, EventWriteName } from '../../../sync/outbox/event-writes';
import { useToast } from '../../../ui/overlay/use-toast';
import { useSyncClient } from '../sync-client-context';

/** The returned function resolves with `false`, after telling the user, if the device cannot store the write. */
export function useEnqueueWrite() {
  const syncClient = useSyncClient();
  const showToast = useToast();
  return useCallback(
    async <Name extends EventWriteName>(endpointName: Name, request: ApiRequest<Name>) => {
      try {
        await syncClient.enqueueWrite({ endpointName, request } as EventWrite);
        return true;
      } catch {
        showToast("That wasn't saved. Free up some space on this device and try again.", {
          tone: 'danger',
        });
        return false;
      }
    },
    [syncClient, showToast],
  );
}
