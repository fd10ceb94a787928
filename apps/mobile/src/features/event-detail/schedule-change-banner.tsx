import type { EventDetail } from '@potluck/contract/event-detail';
import { isConfirmationDue, listScheduleDifferences } from '@potluck/domain/schedule-change';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';

/** Shows the viewer the latest change of time or location until they confirm it. */
export function ScheduleChangeBanner({ detail }: { detail: EventDetail }) {
  const { event, participants, viewerParticipantId } = detail;
  const { previousSchedule, scheduleRevision } = event;
  const styles = useStyles();
  const enqueueWrite = useEnqueueWrite();
  const viewer = participants.find(({ id }) => id === viewerParticipantId);
  if (!previousSchedule || !viewer || !isConfirmationDue(viewer, event)) return null;
  const differences = listScheduleDifferences(previousSchedule, event);

  function confirmChange() {
    void enqueueWrite('confirmScheduleChange', {
      params: { eventId: event.id },
      body: { scheduleRevision },
    });
  }

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" color="warning" style={styles.title}>
          The {differences.map(({ field }) => field).join(' and ')} changed
        </Text>
        <Button label="Got it" variant="secondary" size="small" onPress={confirmChange} />
      </View>
      {differences.map(({ field, previousText, currentText }) => {
        const formatText = field === 'time' ? preventTimeWrapping : String;
        return (
          <View key={field}>
            <Text variant="captionStrong">Now: {formatText(currentText) || 'to be decided'}</Text>
            {previousText ? (
              <Text variant="caption" color="warning">
                Was: {formatText(previousText)}
              </Text>
            ) : null}
          </View>
        );
      })}
      {isConfirmationDue(viewer, { scheduleRevision: scheduleRevision - 1 }) && (
        <Text variant="caption" color="warning">
          There were earlier changes too, so check the details above.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.warningSurface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
