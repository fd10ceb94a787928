import type { EventDetail } from '@potluck/contract/event-detail';
import { buildDirectionsUrl } from '@potluck/domain/event-links';
import { formatEventTimeRange, formatViewerTime } from '@potluck/domain/event-time-format';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useOpenUrl } from '../../ui/use-open-url';
import { useNow } from '../session/use-now';
import { CalendarSheet } from './calendar-sheet';

interface FactRowProps {
  icon: IconComponent;
  text: string;
  note?: string | null;
  action?: { label: string; onPress: () => void } | false;
}

function FactRow({ icon, text, note, action }: FactRowProps) {
  const content = (
    <>
      <Icon icon={icon} color="textMuted" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{text}</Text>
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
        {action && (
          <Text variant="caption" color="accent">
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  if (!action) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={[styles.row, styles.pressableRow]}>
      {content}
    </Touchable>
  );
}

/** Hosts, time and location. `hasActions` adds the calendar and directions shortcuts. */
export function EventFacts({ detail, hasActions }: { detail: EventDetail; hasActions: boolean }) {
  const { event, participants } = detail;
  const openUrl = useOpenUrl();
  const now = useNow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const cohostNames = participants.flatMap(({ role, displayName }) =>
    role === 'cohost' ? displayName : [],
  );

  function openDirections() {
    const mapProvider = Platform.OS === 'ios' ? 'apple' : 'google';
    void openUrl(buildDirectionsUrl(event.locationText, mapProvider));
  }

  return (
    <View style={styles.facts}>
      <Text variant="caption" color="textMuted">
        Hosted by {formatConjunction([event.hostName, ...cohostNames])}
      </Text>
      <FactRow
        icon={Calendar}
        text={formatEventTimeRange(event, { now })}
        note={formatViewerTime(event)}
        action={hasActions && { label: 'Add to calendar', onPress: () => setIsCalendarOpen(true) }}
      />
      {event.locationText ? (
        <FactRow
          icon={MapPin}
          text={event.locationText}
          action={hasActions && { label: 'Directions', onPress: openDirections }}
        />
      ) : null}
      <CalendarSheet
        event={event}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pressableRow: { minHeight: MIN_TOUCH_TARGET },
  texts: { flex: 1 },
});
