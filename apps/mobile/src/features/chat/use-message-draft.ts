import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSyncRuntime } from '../session/sync-runtime-context';
import { useObservableValue } from '../session/use-observable-value';
import { useDraftStorage } from '../session/writes/use-draft-storage';

/** The composer's text, which survives leaving the chat and restarting the app. */
export function useMessageDraft(eventId: string) {
  const draftStorage = useDraftStorage<string>(`message-${eventId}`);
  const transferCount = useObservableValue(useSyncRuntime().linkWriteTransfer.transferCount);
  const [draft, setDraft] = useState('');
  const hasTypedTextRef = useRef(false);

  useEffect(() => {
    void draftStorage
      .loadDraft()
      .then((storedDraft) => setDraft((typedText) => typedText || (storedDraft ?? '')));
  }, [draftStorage, transferCount]);

  // Otherwise a message that another browser tab has sent would stay here, ready to be sent again.
  useEffect(
    () =>
      draftStorage.subscribeToDraft(async () => {
        const storedDraft = await draftStorage.loadDraft();
        if (hasTypedTextRef.current && AppState.currentState === 'active') return;
        hasTypedTextRef.current = false;
        setDraft(storedDraft ?? '');
      }),
    [draftStorage],
  );

  function changeDraft(text: string) {
    hasTypedTextRef.current = text !== '';
    setDraft(text);
    void (text ? draftStorage.saveDraft(text) : draftStorage.clearDraft());
  }

  return { draft, changeDraft };
}
