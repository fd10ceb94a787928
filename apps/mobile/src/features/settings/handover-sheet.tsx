import type { EventSummary } from '@potluck/contract/events';
import { canBecomeHost } from '@potluck/domain/host-handover';
import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SkeletonList } from '../../ui/feedback/skeleton';
import { Avatar } from '../../ui/images/avatar';
import { PickerSheet } from '../../ui/overlay/picker-sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { QueryStateView } from '../session/reads/query-state-view';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useAuthenticatedSourceBuilder } from '../session/reads/use-authenticated-source-builder';
import { useEventDetailQuery } from '../session/reads/use-event-detail-query';
import { useOutcomeToast } from '../session/errors/use-outcome-toast';

export function HandoverSheet({ event, onClose }: { event: EventSummary; onClose: () => void }) {
  const detailQuery = useEventDetailQuery(event.id);
  const roleUpdate = useApiMutation('setParticipantRole');
  const buildSource = useAuthenticatedSourceBuilder();
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const candidates = detailQuery.data?.participants.filter(canBecomeHost) ?? [];

  async function transferHostRole(participantId: string) {
    const displayName = candidates.find(({ id }) => id === participantId)?.displayName;
    const isConfirmed = await requestConfirmation({
      title: `Make ${displayName} the host?`,
      message: `${event.name} will be theirs. You'll be a co-host until you delete your account.`,
      confirmLabel: 'Hand over',
    });
    if (!isConfirmed) return;
    const params = { eventId: event.id, participantId };
    await reportOutcome(
      roleUpdate.mutateAsync({ params, body: { role: 'host' } }),
      `${displayName} is now the host`,
    );
  }

  return (
    <PickerSheet
      title="Choose a new host"
      subtitle={event.name}
      searchLabel="Search guests"
      options={candidates.map(({ id, displayName, avatarUrl, role }) => ({
        value: id,
        label: displayName,
        detail: role === 'cohost' ? 'Co-host' : undefined,
        leading: <Avatar name={displayName} source={avatarUrl ? buildSource(avatarUrl) : null} />,
      }))}
      emptyView={
        <QueryStateView query={detailQuery} loadingView={<SkeletonList />}>
          {() => (
            <EmptyState
              icon={Users}
              title="Nobody can take over yet"
              message="Ask a guest to sign in to Potluck and answer the invitation, then come back."
            />
          )}
        </QueryStateView>
      }
      onSelect={transferHostRole}
      onClose={onClose}
    />
  );
}
