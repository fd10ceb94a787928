import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { SPACING } from '@potluck/theme/tokens';
import type { FlashListRef } from '@shopify/flash-list';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeviceContact } from '../../../device/contacts/contacts-adapter';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { SearchField } from '../../../ui/forms/search-field';
import { CardSegment, getSegmentPosition } from '../../../ui/layout/card';
import { KEYBOARD_DISMISS_MODE } from '../../../ui/layout/keyboard';
import { useDrawDistance } from '../../../ui/layout/use-draw-distance';
import { VirtualList } from '../../../ui/layout/virtual-list';
import { ActionSheet } from '../../../ui/overlay/action-sheet';
import type { InviteeSelection } from '../use-invitee-selection';
import { searchContacts, type IndexedContact } from './contact-index';
import { resolveContactPhones, selectContactPhone } from './contact-phones';
import { ContactRow } from './contact-row';

/** A keystroke renders every mounted row. This leaves one below the viewport, for the Tab key. */
const TYPING_DRAW_DISTANCE = 40;
/** Pooled rows render too. These are enough to take the space of the hidden header. */
const MAX_POOLED_ROW_COUNT = 3;

interface ContactListProps {
  contacts: IndexedContact[];
  selection: InviteeSelection;
  /** Hidden during a search, so that the matches stay above the keyboard. */
  header: ReactElement;
  onManualEntryRequest: (searchText: string) => void;
}

export function ContactList({
  contacts,
  selection,
  header,
  onManualEntryRequest,
}: ContactListProps) {
  const listRef = useRef<FlashListRef<IndexedContact>>(null);
  const [searchText, setSearchText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const drawDistance = useDrawDistance();
  const [multiPhoneContact, setMultiPhoneContact] = useState<DeviceContact | null>(null);
  const matchingContacts = useMemo(
    () => searchContacts(contacts, searchText),
    [contacts, searchText],
  );

  function changeSearchText(nextText: string) {
    setSearchText(nextText);
    setIsTyping(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function requestManualEntry() {
    changeSearchText('');
    onManualEntryRequest(searchText);
  }

  return (
    <>
      {(contacts.length > 0 || searchText !== '') && (
        <SearchField
          label="Search contacts"
          value={searchText}
          onChangeText={changeSearchText}
          onFocus={() => setIsTyping(true)}
          containerStyle={styles.search}
        />
      )}
      <VirtualList
        ref={listRef}
        data={matchingContacts}
        keyExtractor={({ id }) => id}
        drawDistance={isTyping ? TYPING_DRAW_DISTANCE : drawDistance}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y > 0) setIsTyping(false);
        }}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={searchText ? null : header}
        ListEmptyComponent={
          searchText ? (
            <EmptyState
              title="No contact matches"
              message="You can add them yourself."
              action={{
                label: 'Add a number or name',
                variant: 'tonal',
                onPress: requestManualEntry,
              }}
            />
          ) : null
        }
        renderItem={({ item: contact, index }) => (
          <CardSegment position={getSegmentPosition(index, matchingContacts.length)}>
            <ContactRow
              contact={contact}
              selection={selection}
              onPhoneChoiceRequest={setMultiPhoneContact}
            />
          </CardSegment>
        )}
      />
      {multiPhoneContact && (
        <ActionSheet
          title={multiPhoneContact.fullName || 'No name'}
          subtitle="Which number gets the invitation?"
          onClose={() => setMultiPhoneContact(null)}
          actions={resolveContactPhones(multiPhoneContact, selection).phoneOptions.map(
            ({ phone, label }) => ({
              label: formatPhoneNumber(phone, selection.defaultRegion),
              description: label,
              icon: Phone,
              onPress: () => selectContactPhone(selection, multiPhoneContact, phone),
            }),
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
