import { RSVP_CHOICES, type Rsvp, type RsvpChoice } from '@potluck/domain/participant';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { useToast } from '../../ui/overlay/use-toast';
import { useSetRsvp, type RsvpTarget } from './use-set-rsvp';

const INVITATION_LABELS: Record<RsvpChoice, string> = {
  going: 'Accept',
  maybe: 'Maybe',
  declined: 'Decline',
};

interface RsvpButtonsProps extends RsvpTarget {
  rsvp: Rsvp;
  /** `invitation` shows three actions; `choice` shows a radio group with the current RSVP. */
  variant?: 'invitation' | 'choice';
  isDisabled?: boolean;
}

export const RsvpButtons = memo(function RsvpButtons({
  rsvp,
  variant = 'choice',
  isDisabled,
  ...target
}: RsvpButtonsProps) {
  const setRsvp = useSetRsvp(target);
  const showToast = useToast();
  const isInvitation = variant === 'invitation';
  const emphasizedChoice = isInvitation ? 'going' : rsvp;

  async function selectChoice(choice: RsvpChoice) {
    // The invitation card has no field for the party, which the host needs for the headcount.
    if ((await setRsvp(choice)) && isInvitation && choice === 'going') {
      showToast('Bringing anyone? Open the event to add them.', { tone: 'success' });
    }
  }

  return (
    <View
      role={isInvitation ? 'group' : 'radiogroup'}
      aria-label={target.guest ? `Answer for ${target.guest.displayName}` : 'Your answer'}
      style={styles.row}
    >
      {RSVP_CHOICES.map((choice) => (
        <Button
          key={choice}
          label={(isInvitation ? INVITATION_LABELS : RSVP_LABELS)[choice]}
          role={isInvitation ? 'button' : 'radio'}
          aria-checked={isInvitation ? undefined : choice === rsvp}
          variant={choice === emphasizedChoice ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => void selectChoice(choice)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '26%', paddingHorizontal: SPACING.sm },
});
