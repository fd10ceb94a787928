import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { planMerge } from '@potluck/domain/participant-merge';
import { SPACING } from '@potluck/theme/tokens';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Banner } from '../../../ui/feedback/banner';
import { Avatar } from '../../../ui/images/avatar';
import { Icon } from '../../../ui/images/icon';
import { Card } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { Sheet } from '../../../ui/overlay/sheet';
import { useToast } from '../../../ui/overlay/use-toast';
import { Text } from '../../../ui/text';
import { useApiMutation } from '../../session/writes/use-api-mutation';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { getAvatarName } from '../guest-status';
import { describeMergeCandidate, describeMergeResult, describeMergeRisk } from './describe-merge';
import type { GuestPair } from './find-duplicate-pairs';

interface MergeGuestsSheetProps {
  detail: EventDetail;
  pair: GuestPair;
  /** The host says that they are two people. */
  onReject: () => void;
  onClose: () => void;
}

function GuestCard({ participant }: { participant: Participant }) {
  return (
    <Card isPadded={false}>
      <ListRow
        title={getGuestName(participant)}
        subtitle={describeMergeCandidate(participant)}
        leading={<Avatar name={getAvatarName(participant)} />}
      />
    </Card>
  );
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
      <View style={styles.guests}>
        <GuestCard participant={mergePlan.source} />
        <View style={styles.direction}>
          <Icon icon={ArrowDown} size={18} color="textMuted" />
          <Text variant="captionStrong" color="textMuted">
            will be merged into
          </Text>
        </View>
        <GuestCard participant={mergePlan.target} />
      </View>
      <Banner title="This can't be undone" message={describeMergeRisk(mergePlan)} />
      <Text variant="caption" color="textMuted">
        {describeMergeResult(detail, mergePlan)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  guests: { gap: SPACING.sm },
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
