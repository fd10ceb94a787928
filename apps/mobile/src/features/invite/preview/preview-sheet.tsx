import type { EventDetail } from '@potluck/contract/event-detail';
import type { SkippedRow } from '@potluck/domain/guest-list/classify-guest-rows';
import { SPACING } from '@potluck/theme/tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Banner } from '../../../ui/feedback/banner';
import { CardSegment } from '../../../ui/layout/card';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { VirtualList } from '../../../ui/layout/virtual-list';
import { DISCARD_CHANGES_CONFIRMATION, Sheet } from '../../../ui/overlay/sheet';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { Text } from '../../../ui/text';
import { getErrorMessage } from '../../session/errors/error-messages';
import type { InviteeSelection } from '../use-invitee-selection';
import { InvitationTextPreview } from './invitation-text-preview';
import { buildPreviewEntries, describeSelection, type PreviewEntry } from './preview-entries';
import { InviteePreviewRow, SkippedPreviewRow } from './preview-rows';
import { SkippedRowForm } from './skipped-row-form';
import { useSendInvitations } from './use-send-invitations';

interface PreviewSheetProps {
  detail: EventDetail;
  selection: InviteeSelection;
  skippedRows: SkippedRow[];
  shouldSendSms: boolean;
  onShouldSendSmsChange: (shouldSendSms: boolean) => void;
  onRowFixed: (row: SkippedRow) => void;
  onDiscard: () => void;
  onSent: () => void;
  onClose: () => void;
}

export function PreviewSheet({
  detail: { event },
  selection,
  skippedRows,
  shouldSendSms,
  onShouldSendSmsChange,
  onRowFixed,
  onDiscard,
  onSent,
  onClose,
}: PreviewSheetProps) {
  const { invitees } = selection;
  const requestConfirmation = useConfirm();
  const [editedRow, setEditedRow] = useState<SkippedRow>();
  const { sendInvitations, isPending, error } = useSendInvitations(
    event.id,
    invitees,
    shouldSendSms,
  );
  const hasPhone = invitees.some(({ phone }) => phone);

  async function discardSelection() {
    if (await requestConfirmation({ ...DISCARD_CHANGES_CONFIRMATION, title: 'Discard this list?' }))
      onDiscard();
  }

  function renderSkippedRow(row: SkippedRow) {
    return row === editedRow ? (
      <SkippedRowForm row={row} selection={selection} onAdded={() => onRowFixed(row)} />
    ) : (
      <SkippedPreviewRow row={row} onFix={setEditedRow} />
    );
  }

  function renderEntry({ item: entry }: { item: PreviewEntry }) {
    if (entry.type === 'heading') {
      return (
        <SectionHeading
          title={entry.title}
          trailing={
            <Text variant="caption" color="textMuted">
              {entry.hint}
            </Text>
          }
        />
      );
    }
    return (
      <CardSegment position={entry.position}>
        {entry.type === 'invitee' ? (
          <InviteePreviewRow invitee={entry.invitee} selection={selection} />
        ) : (
          renderSkippedRow(entry.row)
        )}
      </CardSegment>
    );
  }

  return (
    <Sheet
      hasList
      title="Ready to send?"
      subtitle={describeSelection(invitees, skippedRows)}
      onClose={onClose}
      hasUnsavedChanges={editedRow && skippedRows.includes(editedRow)}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={hasPhone && shouldSendSms ? 'Send' : 'Add to the guest list'}
            isLoading={isPending}
            isDisabled={invitees.length === 0}
            onPress={() => sendInvitations(onSent)}
          />
        </>
      }
    >
      <VirtualList
        data={buildPreviewEntries(invitees, skippedRows)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderEntry}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasPhone ? (
            <InvitationTextPreview
              event={event}
              shouldSendSms={shouldSendSms}
              onShouldSendSmsChange={onShouldSendSmsChange}
            />
          ) : null
        }
        ListFooterComponent={
          <Button
            label="Start over"
            variant="plain"
            size="small"
            style={styles.discardButton}
            onPress={() => void discardSelection()}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  discardButton: { marginTop: SPACING.sm },
});
