import type { ChatMessage } from '@potluck/contract/chat';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../sync/api-errors';
import { EmptyState } from '../../ui/feedback/empty-state';
import { KeyboardAvoidingContainer } from '../../ui/layout/keyboard';
import { QueryStateView } from '../session/reads/query-state-view';
import { useChatMessages } from '../session/reads/use-chat-messages';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { EndedChatFooter } from './ended-chat-footer';
import { MessageAnnouncer } from './message-announcer';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import { MessageOptionsSheet } from './message-options-sheet';
import { useReadMarker } from './use-read-marker';

export function ChatScreen() {
  const eventId = useEventId();
  const insets = useSafeAreaInsets();
  const viewerParticipantId = useEventDetail().data?.viewerParticipantId;
  const sendDenial = useEventPermissions().checkPermission('sendMessage');
  const chat = useChatMessages(eventId);
  const messages = useMemo(
    () => chat.data?.filter(({ visibility }) => visibility !== 'blocked') ?? [],
    [chat.data],
  );
  const lastReceivedMessage = messages.findLast(
    (message) => message.authorParticipantId !== viewerParticipantId,
  );
  useReadMarker(eventId, lastReceivedMessage?.sequenceNumber);

  // The message outlives the sheet's closing, for the report form that may follow it.
  const [options, setOptions] = useState<{ message: ChatMessage; isOpen: boolean }>();
  const openOptions = useCallback(
    (message: ChatMessage) => setOptions({ message, isOpen: true }),
    [],
  );

  if (sendDenial === 'PARTICIPANT_DECLINED' || hasErrorCode(chat.error, 'PARTICIPANT_DECLINED')) {
    return (
      <EmptyState
        icon={MessageCircleOff}
        title="You are no longer in this chat"
        message="The chat is for people who are coming or might come."
        action={{
          label: 'See the invitation',
          onPress: () => router.navigate(`/events/${eventId}/guests`),
        }}
      />
    );
  }

  return (
    <KeyboardAvoidingContainer>
      <View style={styles.content}>
        <QueryStateView
          query={{ ...chat, data: chat.queuedMessages.length > 0 ? messages : chat.data }}
        >
          {() =>
            messages.length + chat.queuedMessages.length > 0 || chat.hasOlderMessages ? (
              <MessageList
                chat={chat}
                messages={messages}
                viewerParticipantId={viewerParticipantId}
                onOpenOptions={openOptions}
              />
            ) : (
              <EmptyState
                icon={MessageCircle}
                title={sendDenial ? 'No messages' : 'No messages yet'}
                message={sendDenial ? undefined : 'Say hello, or ask who has room in the car.'}
              />
            )
          }
        </QueryStateView>
        {chat.data && <MessageAnnouncer message={lastReceivedMessage} />}
      </View>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {sendDenial === null && <MessageComposer eventId={eventId} />}
        {sendDenial === 'EVENT_ENDED' && <EndedChatFooter eventId={eventId} />}
      </View>
      {options && (
        <MessageOptionsSheet
          {...options}
          eventId={eventId}
          isOwn={options.message.authorParticipantId === viewerParticipantId}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
