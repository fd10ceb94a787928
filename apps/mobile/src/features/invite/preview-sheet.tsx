import type { EventDetail } from '@potluck/contract/event-detail';
import type { InviteeDraft, SkippedRow } from '@potluck/domain/guest-list/classify-guest-rows';
import { formatGuestCount } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardSegment, getSegmentPosition, type SegmentPosition } from '../../ui/card';
import { SectionHeading } from '../../ui/section-heading';
import { DISCARD_CHANGES_CONFIRMATION, Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { getErrorMessage } from '../session/error-messages';
import { InvitationTextPreview } from './invitation-text-preview';
import { InviteePreviewRow, SkippedPreviewRow } from './preview-rows';
import type { InviteeSelection } from './use-invitee-selection';
import { useSendInvitations } from './use-send-invitations';

type PreviewEntry = { key: string } & (
  | { type: 'heading'; title: string; hint?: string }
  | { type: 'skipped'; row: SkippedRow; position: SegmentPosition }
  | { type: 'invitee'; invitee: InviteeDraft; position: SegmentPosition }
);

/** Skipped rows come first, so that a long list cannot hide them. */
function buildPreviewEntries(invitees: InviteeDraft[], skippedRows: SkippedRow[]): PreviewEntry[] {
  const entries: PreviewEntry[] = [];
  for (const [index, row] of skippedRows.entries()) {
    if (index === 0)
      entries.push({ type: 'heading', key: 'skipped', title: `${skippedRows.length} skipped` });
    entries.push({
      type: 'skipped',
      key: `skipped:${index}`,
      row,
      position: getSegmentPosition(index, skippedRows.length),
    });
  }
  for (const [index, invitee] of invitees.entries()) {
    if (index === 0)
      entries.push({
        type: 'heading',
        key: 'invitees',
        title: formatGuestCount(invitees.length),
        hint: 'Name that other guests see',
      });
    entries.push({
      type: 'invitee',
      key: `invitee:${invitee.key}`,
      invitee,
      position: getSegmentPosition(index, invitees.length),
    });
  }
  return entries;
}

interface PreviewSheetProps {
  detail: EventDetail;
  selection: InviteeSelection;
  skippedRows: SkippedRow[];
  onFixRow: (row: SkippedRow) => void;
  onDiscard: () => void;
  onSent: () => void;
  onClose: () => void;
}

export function PreviewSheet({
  detail: { event },
  selection,
  skippedRows,
  onFixRow,
  onDiscard,
  onSent,
  onClose,
}: PreviewSheetProps) {
  const { invitees } = selection;
  const requestConfirmation = useConfirm();
  const [shouldSendSms, setShouldSendSms] = useState(true);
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
        {entry.type === 'skipped' ? (
          <SkippedPreviewRow row={entry.row} onFix={onFixRow} />
        ) : (
          <InviteePreviewRow invitee={entry.invitee} selection={selection} />
        )}
      </CardSegment>
    );
  }

  return (
    <Sheet
      hasList
      title="Ready to send?"
      onClose={onClose}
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
      <FlashList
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
              onShouldSendSmsChange={setShouldSendSms}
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
