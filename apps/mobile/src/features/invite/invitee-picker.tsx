import type { EventDetail } from '@potluck/contract/event-detail';
import type { SkippedRow } from '@potluck/domain/guest-list/classify-guest-rows';
import type { GuestListRow } from '@potluck/domain/guest-list/guest-list-row';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonList } from '../../ui/feedback/skeleton';
import { Card } from '../../ui/layout/card';
import { KeyboardAvoidingContainer } from '../../ui/layout/keyboard';
import { SectionHeading } from '../../ui/layout/section-heading';
import { runAfterModalDismissal } from '../../ui/overlay/modal-transition';
import { useToast } from '../../ui/overlay/use-toast';
import { Text } from '../../ui/text';
import { usePushPermissionPrompt } from '../notifications/use-push-permission-prompt';
import { ContactList } from './contacts/contact-list';
import { ContactsAccessBanner } from './contacts/contacts-access-banner';
import { useContacts } from './contacts/use-contacts';
import { ImportSheet } from './import-sheet';
import { InviteMethodTile } from './invite-method-tile';
import { ManualEntryFields } from './manual-entry-fields';
import { PreviewSheet } from './preview/preview-sheet';
import { SelectionFooter } from './selection-footer';
import { useInviteeSelection } from './use-invitee-selection';
import { useManualEntry } from './use-manual-entry';
import { useManualEntryDraft } from './use-manual-entry-draft';

/** Contacts, manual entry and import all add to one selection, which the preview sends. */
export function InviteePicker({ detail }: { detail: EventDetail }) {
  const eventId = detail.event.id;
  const { status, contacts, reloadContacts } = useContacts();
  const selection = useInviteeSelection(detail);
  const manualEntry = useManualEntry(selection);
  useManualEntryDraft(eventId, manualEntry);
  const showToast = useToast();
  const promptForPushPermission = usePushPermissionPrompt();
  const [openSheet, setOpenSheet] = useState<'import' | 'preview' | null>(null);
  const [skippedRows, setSkippedRows] = useState<SkippedRow[]>([]);
  const [shouldSendSms, setShouldSendSms] = useState(true);
  const [isFormExpanded, setIsFormExpanded] = useState(false);
  if (manualEntry.hasText && !isFormExpanded) setIsFormExpanded(true);
  const hasNoContacts = status !== 'loading' && contacts.length === 0;

  function importRows(rows: GuestListRow[]) {
    setSkippedRows(selection.addRows(rows));
    setOpenSheet(null);
    runAfterModalDismissal(() => setOpenSheet('preview'));
  }

  function removeSkippedRow(row: SkippedRow) {
    setSkippedRows(skippedRows.filter((skippedRow) => skippedRow !== row));
    showToast('Added to the list', { tone: 'success' });
  }

  function openPreview() {
    // A guest who is typed in but not yet added belongs to the selection too.
    if (!manualEntry.hasText || manualEntry.submitEntry()) setOpenSheet('preview');
  }

  function resetSelection() {
    selection.clearInvitees();
    setSkippedRows([]);
    setOpenSheet(null);
  }

  function showGuestsTab() {
    resetSelection();
    runAfterModalDismissal(() => {
      router.dismissTo(`/events/${eventId}/guests`);
      void promptForPushPermission();
    });
  }

  const header = (
    <>
      <View style={styles.methods}>
        <ContactsAccessBanner status={status} onAccessChange={reloadContacts} />
        <View style={styles.tiles}>
          {!hasNoContacts && (
            <InviteMethodTile
              label="Type it in"
              icon={UserPlus}
              isExpanded={isFormExpanded}
              onPress={() => setIsFormExpanded(!isFormExpanded)}
            />
          )}
          <InviteMethodTile
            label="Import a list"
            icon={ClipboardList}
            onPress={() => setOpenSheet('import')}
          />
          <InviteMethodTile
            label="Group link"
            icon={QrCode}
            onPress={() => router.push(`/events/${eventId}/share`)}
          />
        </View>
        {(hasNoContacts || isFormExpanded) && (
          <Card>
            <ManualEntryFields
              manualEntry={manualEntry}
              onAdded={() => manualEntry.setFocus('contactName')}
            />
          </Card>
        )}
        {status === 'loading' && <SkeletonList rowCount={6} />}
      </View>
      {contacts.length > 0 && (
        <SectionHeading
          title="Contacts"
          trailing={
            <Text variant="small" color="textMuted">
              Only those you pick are shared
            </Text>
          }
        />
      )}
    </>
  );

  return (
    <KeyboardAvoidingContainer>
      <ContactList
        contacts={contacts}
        selection={selection}
        header={header}
        onManualEntryRequest={(text) =>
          /\d/.test(text) ? manualEntry.prefillEntry('', text) : manualEntry.prefillEntry(text, '')
        }
      />
      <SelectionFooter
        invitees={selection.invitees}
        isDisabled={selection.invitees.length === 0 && !manualEntry.hasText}
        onPress={openPreview}
      />
      {openSheet === 'import' && (
        <ImportSheet
          defaultRegion={selection.defaultRegion}
          onImport={importRows}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'preview' && (
        <PreviewSheet
          detail={detail}
          selection={selection}
          skippedRows={skippedRows}
          shouldSendSms={shouldSendSms}
          onShouldSendSmsChange={setShouldSendSms}
          onRowFixed={removeSkippedRow}
          onDiscard={resetSelection}
          onSent={showGuestsTab}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  methods: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
