import type { EventDetail } from '@potluck/contract/event-detail';
import { formatGuestCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { CardSegment, getSegmentPosition } from '../../ui/card';
import { CheckboxIndicator } from '../../ui/checkbox';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useErrorToast } from '../session/use-error-toast';
import { filterGuests, sortGuests } from './guest-list-entries';
import { getGuestName } from './guest-status';
import { useRemoveGuests } from './use-remove-guests';

export function RemoveGuestsSheet({
  detail,
  onClose,
}: {
  detail: EventDetail;
  onClose: () => void;
}) {
  const { removeGuests, isRemoving } = useRemoveGuests(detail);
  const showError = useErrorToast();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const guests = useMemo(
    () => sortGuests(detail.participants.filter(({ role }) => role === 'guest')),
    [detail.participants],
  );
  const selectedGuests = guests.filter(({ id }) => selectedIds.has(id));
  const matchingGuests = filterGuests(guests, searchText);

  function toggleGuest(participantId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(participantId)) nextIds.add(participantId);
    setSelectedIds(nextIds);
  }

  async function removeSelectedGuests() {
    if (await removeGuests(selectedGuests)) onClose();
  }

  return (
    <Sheet
      hasList
      title="Remove guests"
      onClose={onClose}
      footer={
        <Button
          label={
            selectedGuests.length > 0
              ? `Remove ${formatGuestCount(selectedGuests.length)}`
              : 'Choose who to remove'
          }
          variant="danger"
          isLoading={isRemoving}
          isDisabled={selectedGuests.length === 0}
          onPress={() => void removeSelectedGuests().catch(showError)}
        />
      }
    >
      <SearchField
        label="Search guests"
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={styles.search}
      />
      <FlashList
        data={matchingGuests}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: guest, index }) => (
          <CardSegment position={getSegmentPosition(index, matchingGuests.length)}>
            <ListRow
              role="checkbox"
              aria-checked={selectedIds.has(guest.id)}
              title={getGuestName(guest)}
              subtitle={RSVP_LABELS[guest.rsvp]}
              trailing={<CheckboxIndicator isChecked={selectedIds.has(guest.id)} />}
              onPress={() => toggleGuest(guest.id)}
            />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
