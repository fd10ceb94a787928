import type { EventHeader } from '@potluck/contract/event-detail';
import { buildDirectionsUrl } from '@potluck/domain/event-links';
import { formatDate, formatEventHours, formatViewerTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import User from 'lucide-react-native/icons/user';
import { memo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { Icon, type IconComponent } from '../../ui/images/icon';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { useOpenUrl } from '../../ui/use-open-url';
import { useNow } from '../session/use-now';
import { CalendarSheet } from './calendar-sheet';

const ICON_SIZE = 16;

function FactRow({ icon, text }: { icon?: IconComponent; text: string | null }) {
  if (!text) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        {icon && <Icon icon={icon} size={ICON_SIZE} color="textMuted" />}
      </View>
      <Text selectable variant="caption" style={styles.flexible}>
        {text}
      </Text>
    </View>
  );
}

interface EventFactsProps {
  event: EventHeader;
  hostNames: string;
  /** Adds the calendar and directions shortcuts. */
  hasActions: boolean;
}

export const EventFacts = memo(function EventFacts({
  event,
  hostNames,
  hasActions,
}: EventFactsProps) {
  const openUrl = useOpenUrl();
  const now = useNow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dateText = formatDate(event.startsAt, { now, timeZone: event.timeZone });
  const hoursText = preventTimeWrapping(formatEventHours(event, { now }));

  function openDirections() {
    const mapProvider = Platform.OS === 'ios' ? 'apple' : 'google';
    void openUrl(buildDirectionsUrl(event.locationText, mapProvider));
  }

  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <FactRow icon={Calendar} text={`${dateText}\n${hoursText}`} />
        </View>
        {hasActions && (
          <IconButton
            icon={CalendarPlus}
            label="Add to calendar"
            variant="tonal"
            style={styles.action}
            onPress={() => setIsCalendarOpen(true)}
          />
        )}
        {hasActions && event.locationText !== '' && (
          <IconButton
            icon={Navigation}
            label="Directions"
            variant="tonal"
            style={styles.action}
            onPress={openDirections}
          />
        )}
      </View>
      <FactRow text={formatViewerTime(event)} />
      <FactRow icon={MapPin} text={event.locationText} />
      <FactRow icon={User} text={`Hosted by ${hostNames}`} />
      <CalendarSheet
        event={event}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { gap: 2 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { width: ICON_SIZE, paddingTop: 2 },
  flexible: { flex: 1 },
  // The buttons overhang their row, so that the facts stay evenly spaced.
  action: { marginVertical: -SPACING.xs },
});
