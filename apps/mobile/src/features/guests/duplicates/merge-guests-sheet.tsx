import type { EventDetail } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { planMerge } from '@potluck/domain/participant-merge';
import { Button } from '../../../ui/controls/button';
import { Avatar } from '../../../ui/images/avatar';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { Sheet } from '../../../ui/overlay/sheet';
import { useToast } from '../../../ui/overlay/use-toast';
import { Text } from '../../../ui/text';
import { useApiMutation } from '../../session/writes/use-api-mutation';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { describeMergeCandidate, describeMergeResult } from './describe-merge';
import type { GuestPair } from './find-duplicate-pairs';

interface MergeGuestsSheetProps {
  detail: EventDetail;
  pair: GuestPair;
  /** The host says that they are two people. */
  onReject: () => void;
  onClose: () => void;
}

export function MergeGuestsSheet({ detail, pair, onReject, onClose }: MergeGuestsSheetProps) {
  const mergeMutation = useApiMutation('mergeGuests');
  const showToast = useToast();
  const showError = useErrorToast();
  const [guest, duplicate] = pair;
  const mergePlan = planMerge(guest, duplicate);
  if (!mergePlan) return null;

  async function mergeGuests() {
    await mergeMutation.mutateAsync({
      params: { eventId: detail.event.id, participantId: guest.id },
      body: { duplicateParticipantId: duplicate.id },
    });
    onClose();
    showToast(`${getGuestName(guest)} is now listed once`, { tone: 'success' });
  }

  return (
    <Sheet
      title="Same person?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Merge"
            isLoading={mergeMutation.isPending}
            onPress={() => void mergeGuests().catch(showError)}
          />
          <Button label="They're different people" variant="plain" onPress={onReject} />
        </>
      }
    >
      <ListCard>
        {pair.map((participant) => (
          <ListRow
            key={participant.id}
            title={getGuestName(participant)}
            subtitle={describeMergeCandidate(participant)}
            leading={<Avatar name={participant.displayName} />}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {describeMergeResult(detail, mergePlan)}
      </Text>
    </Sheet>
  );
}
