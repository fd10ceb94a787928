import { useEffect } from 'react';
import { useDraftStorage } from '../session/writes/use-draft-storage';
import type { EntryValues, ManualEntry } from './use-manual-entry';

/** Keeps the text of a guest who is typed in but not yet added. */
export function useManualEntryDraft(eventId: string, { reset, subscribe }: ManualEntry): void {
  const draftStorage = useDraftStorage<EntryValues>(`invitee-entry:${eventId}`);
  useEffect(() => {
    void draftStorage
      .loadDraft()
      .then((draft) => draft && reset(draft, { keepDefaultValues: true }));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        void (values.contactName || values.phoneInput
          ? draftStorage.saveDraft(values)
          : draftStorage.clearDraft()),
    });
  }, [draftStorage, reset, subscribe]);
}
