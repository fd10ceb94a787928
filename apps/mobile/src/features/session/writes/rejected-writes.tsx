import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import { SPACING } from '@potluck/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { eventWriteOutbox, type EventOutboxEntry } from '../../../sync/outbox/event-writes';
import { Banner } from '../../../ui/feedback/banner';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { useCopyText } from '../../../ui/use-copy-text';
import { describeWrite } from './describe-write';
import { useOutbox } from './use-outbox';
import { useOutboxEntries } from './use-outbox-entries';

/** After this many failed attempts the user may discard a write, which frees the ones behind it. */
const DISCARDABLE_ATTEMPT_COUNT = 3;

function isFailedEntry({ status, failedAttemptCount }: EventOutboxEntry): boolean {
  return (
    status === 'rejected' ||
    (status === 'pending' && failedAttemptCount >= DISCARDABLE_ATTEMPT_COUNT)
  );
}

function FailedWriteBanner({
  entry,
  showsEventName,
}: {
  entry: EventOutboxEntry;
  showsEventName: boolean;
}) {
  const { outbox } = useOutbox(eventWriteOutbox);
  const copyText = useCopyText();
  const { subject, typedText } = describeWrite(entry.write);
  const eventLine = showsEventName && entry.write.eventName ? `${entry.write.eventName}\n` : '';
  const discardEntry = () => void outbox.discardEntry(entry.id);
  const quotation = typedText ? (
    <Text variant="caption" selectable numberOfLines={4} style={styles.quotation}>
      {typedText}
    </Text>
  ) : null;

  if (!entry.error) {
    return (
      <Banner
        icon={CircleAlert}
        title={`${subject} hasn't gone through yet`}
        message={`${eventLine}We'll keep trying.`}
        action={{ label: 'Discard', onPress: discardEntry }}
      >
        {quotation}
      </Banner>
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={`${subject} didn't go through`}
      message={eventLine + getErrorResponseMessage(entry.error)}
      action={typedText ? { label: 'Copy', onPress: () => void copyText(typedText) } : undefined}
      onDismiss={discardEntry}
    >
      {quotation}
    </Banner>
  );
}

/** The writes that the server refused or that keep failing, for `eventId` or for every event. */
export function RejectedWrites({ eventId }: { eventId?: string }) {
  const { colors } = useTheme();
  const failedEntries = useOutboxEntries(
    (entry) => isFailedEntry(entry) && (!eventId || entry.eventId === eventId),
  );
  if (failedEntries.length === 0) return null;
  return (
    <ScrollView
      scrollsToTop={false}
      style={[styles.list, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {failedEntries.map((entry) => (
        <FailedWriteBanner key={entry.id} entry={entry} showsEventName={!eventId} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: 220, borderBottomWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  quotation: { marginTop: SPACING.xs },
});
