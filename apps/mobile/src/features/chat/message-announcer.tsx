import type { ChatMessage } from '@potluck/contract/chat';
import { useIsFocused } from 'expo-router';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../../ui/use-announcement';

/** Speaks the newest message. The list cannot be a live region, because it recycles its rows. */
export function MessageAnnouncer({ message }: { message: ChatMessage | undefined }) {
  const isFocused = useIsFocused();
  const announcement =
    isFocused && message?.body ? `${message.authorName} says: ${message.body}` : null;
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
