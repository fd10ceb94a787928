import type { ChatMessage } from '@potluck/contract/chat';
import { formatDateTime } from '@potluck/domain/event-time-format';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet } from '../../ui/overlay/action-sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useCopyText } from '../../ui/use-copy-text';
import { useModerationActions } from '../moderation/use-moderation-actions';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useEventPermissions } from '../session/reads/use-event-permissions';

interface MessageOptionsSheetProps {
  eventId: string;
  message: ChatMessage;
  isOwn: boolean;
  isOpen: boolean;
  onClose(): void;
}

export function MessageOptionsSheet({
  eventId,
  message,
  isOwn,
  ...sheetProps
}: MessageOptionsSheetProps) {
  const { isPermitted } = useEventPermissions();
  const { getReportAction, getBlockAction, reportSheet } = useModerationActions(eventId);
  const messageDeletion = useApiMutation('deleteMessage');
  const requestConfirmation = useConfirm();
  const copyText = useCopyText();
  const showError = useErrorToast();

  async function deleteMessage() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: `${isOwn ? 'Your' : `${message.authorName}'s`} message will be removed for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    messageDeletion.mutate({ params: { eventId, messageId: message.id } }, { onError: showError });
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={isOwn ? 'Your message' : `Message from ${message.authorName}`}
        subtitle={formatDateTime(message.createdAt)}
        actions={[
          { label: 'Copy text', icon: Copy, onPress: () => copyText(message.body) },
          isPermitted(isOwn ? 'deleteOwnContent' : 'moderateContent') && {
            label: 'Delete message',
            icon: Trash,
            isDestructive: true,
            onPress: deleteMessage,
          },
          !isOwn && getReportAction('message', message.id),
          getBlockAction({ id: message.authorParticipantId, displayName: message.authorName }),
        ]}
      />
      {reportSheet}
    </>
  );
}
