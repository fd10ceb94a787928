import { formatDate, formatEventHours, formatViewerTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { EventCover } from '../../../ui/images/event-cover';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { Text } from '../../../ui/text';
import { useNow } from '../../session/use-now';
import { buildSchedule, getCoverTheme } from '../event-form-values';
import { useEventForm } from '../use-event-form';
import { STEP_INDEXES } from './wizard-steps';

export function ReviewStep({ onEditStep }: { onEditStep: (stepIndex: number) => void }) {
  const { values } = useEventForm();
  const now = useNow();
  const schedule = buildSchedule(values);
  const description = values.description?.trim();
  const locationText = values.locationText?.trim();

  return (
    <ListCard>
      <Touchable feedback="highlight" onPress={() => onEditStep(STEP_INDEXES.details)}>
        <EventCover theme={getCoverTheme(values)} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="title">{values.name.trim()}</Text>
          {description ? (
            <Text color="textMuted" numberOfLines={6}>
              {description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <ListRow
        icon={Calendar}
        title={
          schedule
            ? formatDate(schedule.startsAt, { now, timeZone: schedule.timeZone, isLong: true })
            : 'Choose a time'
        }
        subtitle={
          schedule &&
          [formatEventHours(schedule, { now }), formatViewerTime(schedule)]
            .filter(Boolean)
            .join('\n')
        }
        hasChevron
        onPress={() => onEditStep(STEP_INDEXES.time)}
      />
      <ListRow
        icon={MapPin}
        title={locationText || 'No location yet'}
        titleColor={locationText ? 'text' : 'textMuted'}
        hasChevron
        onPress={() => onEditStep(STEP_INDEXES.location)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2, maxHeight: 180 },
  texts: { gap: SPACING.xs, padding: SPACING.lg },
});
