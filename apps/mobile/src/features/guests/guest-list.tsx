import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { selectOwnRsvpAction } from '@potluck/domain/permissions';
import { SPACING } from '@potluck/theme/tokens';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EventDetailView, ParticipantView } from '../../sync/outbox/views';
import { Button } from '../../ui/controls/button';
import { SectionHeading } from '../../ui/layout/section-heading';
import { useIsWideWindow } from '../../ui/layout/use-is-wide-window';
import { Text } from '../../ui/text';
import { EventTabList } from '../event-detail/event-tab-list';
import { ViewerParty } from '../rsvp/viewer-party';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useNow } from '../session/use-now';
import { GuestSheets } from './actions/guest-sheets';
import { RemoveGuestsSheet } from './actions/remove-guests-sheet';
import { useAddGuestByName } from './actions/use-add-guest-by-name';
import { DuplicateGuestsBanner } from './duplicates/duplicate-guests-banner';
import {
  buildGuestListEntries,
  filterGuests,
  GUEST_SECTION_ORDER,
  HOST_SECTION_ORDER,
  sortGuests,
  type GuestListEntry,
} from './guest-list-entries';
import { GuestRow } from './guest-row';
import { GuestSearchField } from './guest-search-field';
import { formatGuestStatus } from './guest-status';
import { HeadcountCard } from './headcount-card';
import { HostToolbar } from './host-toolbar';
import { NoGuestMatches } from './no-guest-matches';

const MIN_SEARCHABLE_PARTICIPANT_COUNT = 20;
const NARROW_WINDOW_WIDTH = 360;

export function GuestList({ detail }: { detail: EventDetailView }) {
  const { event, participants, viewer, viewerParticipantId } = detail;
  const { isPermitted } = useEventPermissions();
  const now = useNow();
  const isWideWindow = useIsWideWindow();
  const { width, fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const [menuState, setMenuState] = useState({ participantId: '', isOpen: false });
  const [isRemovalSheetOpen, setIsRemovalSheetOpen] = useState(false);

  const canManageGuests = isPermitted('manageGuests');
  const sortedGuests = useMemo(() => sortGuests(participants), [participants]);
  const matchingGuests = useMemo(
    () => filterGuests(sortedGuests, searchText),
    [sortedGuests, searchText],
  );
  const entries = useMemo(
    () =>
      buildGuestListEntries(
        matchingGuests,
        canManageGuests ? HOST_SECTION_ORDER : GUEST_SECTION_ORDER,
      ),
    [matchingGuests, canManageGuests],
  );
  const openMenu = useCallback(
    (participantId: string) => setMenuState({ participantId, isOpen: true }),
    [],
  );
  const newGuest = useAddGuestByName(event.id, searchText, openMenu);
  const menuParticipant = participants.find(({ id }) => id === menuState.participantId);

  function hasMenu({ id }: ParticipantView): boolean {
    // Another participant's menu has at least Block, which needs an account.
    if (id !== viewerParticipantId) return viewer.principalType === 'session';
    if (viewer.principalType === 'link') return isPermitted('setOwnName');
    return viewer.rsvp !== 'pending' && isPermitted(selectOwnRsvpAction(viewer));
  }

  function submitSearch() {
    const [firstMatch, secondMatch] = matchingGuests;
    if (firstMatch && !secondMatch && hasMenu(firstMatch)) openMenu(firstMatch.id);
    if (!firstMatch && newGuest && !newGuest.isPending) void newGuest.offerToAddGuest();
  }

  function renderEntry({ item: entry }: { item: GuestListEntry }) {
    if (entry.type === 'heading') return <SectionHeading title={RSVP_LABELS[entry.key]} />;
    const { participant } = entry;
    return (
      <GuestRow
        event={event}
        participant={participant}
        position={entry.position}
        subtitle={formatGuestStatus(participant, detail, now)}
        canRemind={participant.rsvp === 'pending' && isPermitted('remindGuests')}
        isNarrow={width < NARROW_WINDOW_WIDTH * fontScale}
        onOpenMenu={hasMenu(participant) ? openMenu : undefined}
      />
    );
  }

  return (
    <>
      <EventTabList
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.header}>
            {/* With the keyboard open, a phone has room for the summary or for search results. */}
            {(isWideWindow || searchText === '') && (
              <>
                <HeadcountCard detail={detail} now={now} />
                <HostToolbar detail={detail} />
                {canManageGuests && <DuplicateGuestsBanner detail={detail} />}
                <ViewerParty detail={detail} />
              </>
            )}
            {(participants.length >= MIN_SEARCHABLE_PARTICIPANT_COUNT || searchText !== '') && (
              <GuestSearchField
                value={searchText}
                onChange={setSearchText}
                onSubmit={submitSearch}
              />
            )}
          </View>
        }
        ListEmptyComponent={<NoGuestMatches newGuest={newGuest} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {participants.length === 1 && isPermitted('inviteGuests') && (
              <Text color="textMuted" align="center">
                Just you so far. Invite some friends, and their answers show up here.
              </Text>
            )}
            {participants.length > 2 && canManageGuests && (
              <Button
                label="Remove guests"
                variant="plain"
                size="small"
                onPress={() => setIsRemovalSheetOpen(true)}
              />
            )}
          </View>
        }
      />
      {menuParticipant && (
        <GuestSheets
          key={menuParticipant.id}
          detail={detail}
          participant={menuParticipant}
          isMenuOpen={menuState.isOpen}
          onMenuClose={() => setMenuState({ ...menuState, isOpen: false })}
        />
      )}
      {isRemovalSheetOpen && (
        <RemoveGuestsSheet detail={detail} onClose={() => setIsRemovalSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { paddingTop: SPACING.lg },
});
