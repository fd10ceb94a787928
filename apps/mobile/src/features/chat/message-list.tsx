import type { ChatMessage } from '@potluck/contract/chat';
import { SPACING } from '@potluck/theme/tokens';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { QueuedMessage } from '../../sync/outbox/views';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { KEYBOARD_DISMISS_MODE } from '../../ui/layout/keyboard';
import { useDrawDistance } from '../../ui/layout/use-draw-distance';
import { VirtualList } from '../../ui/layout/virtual-list';
import { useTheme } from '../../ui/theme';
import type { useChatMessages } from '../session/reads/use-chat-messages';
import { getMessagePosition } from './message-position';
import { MessageRow, QueuedMessageRow } from './message-row';
import { useEndAnchor } from './use-end-anchor';

type ListedMessage = ChatMessage | (QueuedMessage & { isLast: boolean });

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  chat: ReturnType<typeof useChatMessages>;
  messages: ChatMessage[];
  viewerParticipantId: string | undefined;
  onOpenOptions(message: ChatMessage): void;
}

export function MessageList({
  chat,
  messages,
  viewerParticipantId,
  onOpenOptions,
}: MessageListProps) {
  const { colors } = useTheme();
  const drawDistance = useDrawDistance();
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const rows = useMemo(
    () => [
      ...messages,
      ...chat.queuedMessages.map((message, index, { length }) => ({
        ...message,
        isLast: index === length - 1,
      })),
    ],
    [messages, chat.queuedMessages],
  );

  // FlashList's own `scrollToEnd` finishes in a timer, which throws if the list has unmounted.
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  );

  const { restoreAnchor, updateAnchor } = useEndAnchor(messages.at(-1)?.id, scrollToEnd);

  const lastQueuedMessageId = chat.queuedMessages.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedMessageId) requestAnimationFrame(scrollToEnd);
  }, [lastQueuedMessageId, scrollToEnd]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    updateAnchor(nativeEvent);
    setIsFarFromEnd(contentSize.height - contentOffset.y > layoutMeasurement.height * 2);
    // `onStartReached` fires again only after FlashList has seen the list leave the start, which
    // it misses when a fast scroll crosses a new page while it ignores scroll events.
    if (contentOffset.y <= 0 && !chat.olderMessagesError) chat.loadOlderMessages();
  }

  const renderRow = useCallback(
    ({ item: message, index }: ListRenderItemInfo<ListedMessage>) => {
      if (!('sequenceNumber' in message)) {
        const isFirstOfGroup =
          index === messages.length && messages.at(-1)?.authorParticipantId !== viewerParticipantId;
        return (
          <QueuedMessageRow
            message={message}
            isFirstOfGroup={isFirstOfGroup}
            isLast={message.isLast}
          />
        );
      }
      // Until its predecessor has loaded, the oldest row has no caption that could vanish and move it.
      const previousMessage = messages[index - 1] ?? (chat.hasOlderMessages ? message : undefined);
      return (
        <MessageRow
          message={message}
          isOwn={message.authorParticipantId === viewerParticipantId}
          onOpenOptions={onOpenOptions}
          {...getMessagePosition(previousMessage, message, messages[index + 1])}
        />
      );
    },
    [messages, viewerParticipantId, chat.hasOlderMessages, onOpenOptions],
  );

  return (
    <View role="log" aria-label="Messages" aria-live="off" style={styles.container}>
      <VirtualList
        ref={listRef}
        drawDistance={drawDistance}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(message) => message.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={chat.loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onCommitLayoutEffect={restoreAnchor}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
      />
      <View style={styles.olderMessagesStatus}>
        {chat.isLoadingOlderMessages && (
          <ActivityIndicator aria-label="Loading older messages" color={colors.accent} />
        )}
        {chat.olderMessagesError && isFarFromEnd && (
          <Banner
            message="Older messages couldn't be loaded."
            action={{ label: 'Try again', onPress: chat.loadOlderMessages }}
          />
        )}
      </View>
      {isFarFromEnd && (
        <IconButton
          icon={ArrowDown}
          label="Go to the latest message"
          variant="secondary"
          style={styles.endButton}
          onPress={scrollToEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  olderMessagesStatus: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.lg,
    right: SPACING.lg,
  },
  endButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
