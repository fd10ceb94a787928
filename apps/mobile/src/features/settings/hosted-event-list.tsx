import type { EventSummary } from '@potluck/contract/events';
import { formatEventStart } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { useNow } from '../session/use-now';
import { HandoverSheet } from './handover-sheet';

export function HostedEventList({ events }: { events: EventSummary[] }) {
  const now = useNow();
  const [handoverEvent, setHandoverEvent] = useState<EventSummary | null>(null);
  if (events.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text variant="heading" headingLevel={2}>
        Events you host will be deleted
      </Text>
      <Text variant="caption" color="textMuted">
        Guests lose the list, chat and photos. To keep an event going, hand it over first.
      </Text>
      <ListCard style={styles.list}>
        {events.map((event) => (
          <ListRow
            key={event.id}
            title={event.name}
            subtitle={formatEventStart(event, { now })}
            action={
              <Button
                label="Hand over"
                aria-label={`Hand over ${event.name}`}
                variant="tonal"
                size="small"
                onPress={() => setHandoverEvent(event)}
              />
            }
          />
        ))}
      </ListCard>
      {handoverEvent && (
        <HandoverSheet event={handoverEvent} onClose={() => setHandoverEvent(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  list: { marginTop: SPACING.sm },
});
