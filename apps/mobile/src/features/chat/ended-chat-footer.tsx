import { SPACING } from '@potluck/theme/tokens';
import { Banner } from '../../ui/feedback/banner';
import { Text } from '../../ui/text';
import { useCopyText } from '../../ui/use-copy-text';
import { useMessageDraft } from './use-message-draft';

const READ_ONLY_MESSAGE = 'This event has ended, so its chat is read-only.';

/** Replaces the composer, and shows its draft until the user dismisses it. */
export function EndedChatFooter({ eventId }: { eventId: string }) {
  const { draft, changeDraft } = useMessageDraft(eventId);
  const copyText = useCopyText();
  return draft.trim() ? (
    <Banner
      title="Your message wasn't sent"
      message={READ_ONLY_MESSAGE}
      action={{ label: 'Copy', onPress: () => void copyText(draft) }}
      onDismiss={() => changeDraft('')}
    >
      <Text variant="caption" selectable numberOfLines={4} style={{ marginTop: SPACING.xs }}>
        {draft}
      </Text>
    </Banner>
  ) : (
    <Text variant="caption" color="textMuted" align="center">
      {READ_ONLY_MESSAGE}
    </Text>
  );
}
