import type { ChatMessage } from '@potluck/contract/chat';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Speaks the newest message. The list cannot be a live region, because it recycles its rows. */
export function MessageAnnouncer({ message }: { message: ChatMessage | undefined }) {
  const isVisible = useIsScreenVisible();
  const announcement =
    isVisible && message?.body ? `${message.authorName} says: ${message.body}` : null;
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
