import { useMemo } from 'react';
import { DRAFT_NAME_PREFIX } from '../../../sync/principal-storage';
import { useSyncClient } from '../sync-client-context';

export interface DraftStorage<Draft> {
  loadDraft(): Promise<Draft | null>;
  saveDraft(draft: Draft): Promise<void>;
  clearDraft(): Promise<void>;
  /** Reports the changes of other browser tabs. Returns the unsubscribe function. */
  subscribeToDraft(listener: () => void): () => void;
}

/** Stores one JSON value for the current principal, until sign-out. */
export function useDraftStorage<Draft>(draftName: string): DraftStorage<Draft> {
  const { storage } = useSyncClient();
  return useMemo(() => {
    const storageName = DRAFT_NAME_PREFIX + draftName;
    return {
      loadDraft: async () => JSON.parse((await storage.getItem(storageName)) ?? 'null'),
      saveDraft: (draft) => storage.setItem(storageName, JSON.stringify(draft)),
      clearDraft: () => storage.removeItem(storageName),
      subscribeToDraft: (listener) => storage.subscribeToExternalChanges(storageName, listener),
    };
  }, [storage, draftName]);
}
