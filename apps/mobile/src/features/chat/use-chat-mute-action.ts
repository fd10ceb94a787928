import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { SheetAction } from '../../ui/overlay/action-sheet';
import { useToast } from '../../ui/overlay/use-toast';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventPermissions } from '../session/reads/use-event-permissions';

/** Returns `null` for a viewer who gets no chat notifications in any case. */
export function useChatMuteAction(eventId: string): SheetAction | null {
  const viewer = useEventDetail().data?.viewer;
  const { isPermitted } = useEventPermissions();
  const chatStateUpdate = useApiMutation('updateChatState');
  const showToast = useToast();
  const showError = useErrorToast();
  if (viewer?.principalType !== 'session' || !isPermitted('sendMessage')) return null;

  const isChatMuted = !viewer.isChatMuted;
  return {
    label: isChatMuted ? 'Mute chat' : 'Unmute chat',
    icon: isChatMuted ? BellOff : Bell,
    onPress: () =>
      chatStateUpdate.mutate(
        { params: { eventId }, body: { isChatMuted } },
        {
          onSuccess: () => showToast(isChatMuted ? 'Chat muted' : 'Chat unmuted'),
          onError: showError,
        },
      ),
  };
}
