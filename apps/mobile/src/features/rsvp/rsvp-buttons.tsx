import { RSVP_CHOICES, type Rsvp, type RsvpChoice } from '@potluck/domain/participant';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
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
  onAccepted?: (eventId: string) => void;
}

export const RsvpButtons = memo(function RsvpButtons({
  rsvp,
  variant = 'choice',
  isDisabled,
  onAccepted,
  ...target
}: RsvpButtonsProps) {
  const setRsvp = useSetRsvp(target);
  const isInvitation = variant === 'invitation';
  const emphasizedChoice = isInvitation ? 'going' : rsvp;

  async function selectChoice(choice: RsvpChoice) {
    if ((await setRsvp(choice)) && choice === 'going') onAccepted?.(target.eventId);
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
