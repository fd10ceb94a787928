import type { ChatMessage } from '@potluck/contract/chat';
import { formatDayLabel, formatTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueuedMessage } from '../../sync/outbox/views';
import { Avatar } from '../../ui/images/avatar';
import { Text } from '../../ui/text';
import { useImageSource } from '../session/reads/use-image-source';
import { useIsOnline } from '../session/use-is-online';
import { useNow } from '../session/use-now';
import { MessageBubble } from './message-bubble';
import type { MessagePosition } from './message-position';

const AVATAR_SIZE = 28;

function DaySeparator({ instant }: { instant: string }) {
  const now = useNow();
  return (
    <Text variant="small" color="textMuted" align="center" style={styles.daySeparator}>
      {formatDayLabel(instant, now)}
    </Text>
  );
}

interface MessageRowProps extends MessagePosition {
  message: ChatMessage;
  isOwn: boolean;
  onOpenOptions(message: ChatMessage): void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isFirstOfDay,
  isFirstOfGroup,
  isLastOfGroup,
  onOpenOptions,
}: MessageRowProps) {
  const avatarSource = useImageSource(message.authorAvatarUrl);
  const captionParts = [
    !isOwn && message.authorName,
    message.isViaLink && 'via link',
    formatTime(message.createdAt),
  ];
  return (
    <View style={styles.row}>
      {isFirstOfDay && <DaySeparator instant={message.createdAt} />}
      {isFirstOfGroup && (
        <Text
          variant="small"
          color="textMuted"
          style={[styles.groupStart, isOwn ? styles.ownCaption : styles.otherCaption]}
        >
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isLastOfGroup && (
              <Avatar name={message.authorName} source={avatarSource} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        {message.visibility === 'deleted' ? (
          <Text variant="caption" color="textMuted" style={styles.deleted}>
            Message deleted
          </Text>
        ) : (
          <MessageBubble
            body={message.body}
            variant={isOwn ? 'own' : 'other'}
            onOpenOptions={() => onOpenOptions(message)}
          />
        )}
      </View>
    </View>
  );
});

interface QueuedMessageRowProps {
  message: QueuedMessage;
  isFirstOfGroup: boolean;
  isLast: boolean;
}

export function QueuedMessageRow({ message, isFirstOfGroup, isLast }: QueuedMessageRowProps) {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.row, isFirstOfGroup && styles.groupStart]}>
      <View style={[styles.line, styles.ownLine]}>
        <MessageBubble body={message.body} variant={message.isUnconfirmed ? 'queued' : 'own'} />
      </View>
      {isLast && message.isUnconfirmed && (
        <Text variant="small" color="textMuted" style={styles.ownCaption}>
          {isOnline ? 'Sending…' : 'Waiting to send'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.xs },
  daySeparator: { marginTop: SPACING.lg },
  groupStart: { marginTop: SPACING.sm },
  ownCaption: { textAlign: 'right', marginRight: SPACING.md },
  otherCaption: { textAlign: 'left', marginLeft: AVATAR_SIZE + SPACING.sm + SPACING.md },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZE, marginRight: SPACING.sm },
  deleted: { fontStyle: 'italic', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
