import type { EventDetail } from '@potluck/contract/event-detail';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet } from '../../ui/overlay/action-sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useChatMuteAction } from '../chat/use-chat-mute-action';
import { useExportActions } from '../menu/use-export-actions';
import { useModerationActions } from '../moderation/use-moderation-actions';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useOutcomeToast } from '../session/errors/use-outcome-toast';

interface EventMenuProps {
  detail: EventDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function EventMenu({ detail, ...sheetProps }: EventMenuProps) {
  const { event } = detail;
  const { isPermitted } = useEventPermissions();
  const { getReportAction, getBlockAction, reportSheet } = useModerationActions(event.id);
  const chatMuteAction = useChatMuteAction(event.id);
  const exportActions = useExportActions(detail);
  const cancellation = useApiMutation('cancelEvent');
  const deletion = useApiMutation('deleteEvent');
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const params = { eventId: event.id };
  const isHosting = isPermitted('viewPrivateGuestData');

  async function cancelEvent() {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${event.name}?`,
      message:
        "Everyone invited will be told, and answers and the list will be locked. This can't be undone.",
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (isConfirmed) await reportOutcome(cancellation.mutateAsync({ params }), 'Event cancelled');
  }

  async function deleteEvent() {
    const guestNotice = isPermitted('cancelEvent') ? " Guests will be told it's cancelled." : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${event.name}?`,
      message: `Its guest list, items, chat and photos will be gone for everyone.${guestNotice} This can't be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await reportOutcome(deletion.mutateAsync({ params }), 'Event deleted'))
      router.dismissTo('/');
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={event.name}
        actions={[
          isPermitted('editEvent') && {
            label: 'Edit',
            icon: Pencil,
            onPress: () => router.push(`/events/${event.id}/edit`),
          },
          isHosting && {
            label: 'Host again',
            icon: Repeat,
            onPress: () => router.push(`/events/${event.id}/host-again`),
          },
          chatMuteAction,
          ...exportActions,
          !isHosting && getReportAction('event', event.id),
          !isHosting &&
            getBlockAction({ id: event.hostParticipantId, displayName: event.hostName }),
          isPermitted('cancelEvent') && {
            label: 'Cancel event',
            icon: CalendarX,
            isDestructive: true,
            onPress: cancelEvent,
          },
          isPermitted('deleteEvent') && {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: deleteEvent,
          },
        ]}
      />
      {reportSheet}
    </>
  );
}
