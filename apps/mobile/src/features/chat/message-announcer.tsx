import type { ChatMessage } from '@potluck/contract/chat';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Speaks a message as it arrives. The list cannot be a live region, because it recycles its rows. */
export function MessageAnnouncer({ message }: { message: ChatMessage | undefined }) {
  const isVisible = useIsScreenVisible();
  const sequenceNumber = message?.sequenceNumber ?? 0;
  const [skippedSequenceNumber, setSkippedSequenceNumber] = useState(sequenceNumber);
  const isNew = sequenceNumber > skippedSequenceNumber;
  // The chat stays mounted while hidden, and a return to it must not repeat the last message.
  if (isNew && !isVisible) setSkippedSequenceNumber(sequenceNumber);
  const announcement =
    isVisible && isNew && message?.body ? `${message.authorName} says: ${message.body}` : null;
  useAnnouncement(announcement);
  return (
    <Text role="status" style={styles.visuallyHidden}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
