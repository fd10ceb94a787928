import type { ReportTargetType } from '@potluck/contract/moderation';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import type { SheetAction } from '../../ui/overlay/action-sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useOutcomeToast } from '../session/errors/use-outcome-toast';
import { ReportSheet, type ReportTarget } from './report-sheet';

interface BlockTarget {
  /** The participant id. */
  id: string;
  displayName: string;
}

/**
 * Report and Block entries for action sheets. Render `reportSheet` in a component that stays
 * mounted when the action sheet closes.
 */
export function useModerationActions(eventId: string) {
  const detail = useEventDetail().data;
  const blockCreation = useApiMutation('blockParticipant');
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function blockParticipant({ id: participantId, displayName }: BlockTarget) {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        "You won't see their messages or photos, or get their invitations. They won't be told. You can undo this in Settings.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(
      blockCreation.mutateAsync({ params: { eventId, participantId } }),
      `${displayName} is blocked`,
    );
  }

  function getReportAction(targetType: ReportTargetType, targetId: string): SheetAction {
    return {
      label: `Report ${targetType}`,
      icon: Flag,
      isDestructive: true,
      onPress: () => setReportTarget({ targetType, targetId }),
    };
  }

  /** Returns `null` for the viewer's own row, and for a viewer who has no account to keep the block. */
  function getBlockAction(participant: BlockTarget): SheetAction | null {
    if (detail?.viewer.principalType !== 'session') return null;
    if (participant.id === detail.viewerParticipantId) return null;
    return {
      label: `Block ${participant.displayName}`,
      icon: Ban,
      isDestructive: true,
      onPress: () => blockParticipant(participant),
    };
  }

  const reportSheet = reportTarget && (
    <ReportSheet eventId={eventId} target={reportTarget} onClose={() => setReportTarget(null)} />
  );
  return { getReportAction, getBlockAction, reportSheet };
}
