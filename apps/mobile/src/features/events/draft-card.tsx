import { SPACING } from '@potluck/theme/tokens';
import { useFocusEffect } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { IconCircle } from '../../ui/images/icon-circle';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { NEW_EVENT_DRAFT_NAME, type EventDraft } from '../event-form/event-draft';
import { useDraftStorage } from '../session/writes/use-draft-storage';

/** Offers the unfinished event. At launch it resumes one that a crash or force-quit interrupted. */
export function DraftCard({ onResume }: { onResume: () => void }) {
  const { loadDraft, saveDraft, clearDraft } = useDraftStorage<EventDraft>(NEW_EVENT_DRAFT_NAME);
  const [draft, setDraft] = useState<EventDraft | null>(null);
  const isFirstFocusRef = useRef(true);
  const requestConfirmation = useConfirm();

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      const isLaunch = isFirstFocusRef.current;
      isFirstFocusRef.current = false;
      void loadDraft().then(async (storedDraft) => {
        setDraft(storedDraft);
        if (!isFocused || !storedDraft?.isOpen) return;
        if (isLaunch) onResume();
        else await saveDraft({ ...storedDraft, isOpen: false });
      });
      return () => {
        isFocused = false;
      };
    }, [loadDraft, saveDraft, onResume]),
  );
  if (!draft) return null;
  const title = draft.values.name?.trim() || 'Unnamed event';

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: `What you entered for ${title} will be lost.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearDraft();
    setDraft(null);
  }

  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={<IconCircle icon={Pencil} size={40} />}
        title={title}
        subtitle="Draft · Tap to finish"
        onPress={onResume}
        action={
          <IconButton icon={Trash} label="Discard draft" color="textMuted" onPress={discardDraft} />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
});
