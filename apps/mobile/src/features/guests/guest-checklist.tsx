import { getGuestName } from '@potluck/domain/guest-name';
import { SPACING } from '@potluck/theme/tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ParticipantView } from '../../sync/outbox/views';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CheckboxIndicator } from '../../ui/forms/checkbox';
import { SearchField } from '../../ui/forms/search-field';
import { CardSegment, getSegmentPosition } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { VirtualList } from '../../ui/layout/virtual-list';
import { filterGuests, sortGuests } from './guest-list-entries';

interface GuestChecklistProps {
  guests: ParticipantView[];
  selectedIds: string[];
  describeGuest: (guest: ParticipantView) => string;
  onChange: (selectedIds: string[]) => void;
}

/** A searchable multiple choice of guests, for a sheet with `hasList`. */
export function GuestChecklist({
  guests,
  selectedIds,
  describeGuest,
  onChange,
}: GuestChecklistProps) {
  const [searchText, setSearchText] = useState('');
  const matchingGuests = sortGuests(filterGuests(guests, searchText));

  function toggleGuest(guestId: string) {
    onChange(
      selectedIds.includes(guestId)
        ? selectedIds.filter((id) => id !== guestId)
        : [...selectedIds, guestId],
    );
  }

  return (
    <>
      <SearchField
        label="Search guests"
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={styles.search}
      />
      <VirtualList
        data={matchingGuests}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState title="No guest matches" message="Try another name or number." />
        }
        renderItem={({ item: guest, index }) => (
          <CardSegment position={getSegmentPosition(index, matchingGuests.length)}>
            <ListRow
              role="checkbox"
              aria-checked={selectedIds.includes(guest.id)}
              title={getGuestName(guest)}
              subtitle={describeGuest(guest)}
              trailing={<CheckboxIndicator isChecked={selectedIds.includes(guest.id)} />}
              onPress={() => toggleGuest(guest.id)}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
