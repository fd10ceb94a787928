import { RSVP_CHOICES, type Rsvp, type RsvpChoice } from '@potluck/domain/participant';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { memoizeMarkup } from '../document/memoize-markup';

const SELECTED_CLASS_NAMES: Record<RsvpChoice, string> = {
  going: 'success',
  maybe: 'warning',
  declined: 'danger',
};

/** Turns a submit button into a request for the page that asks before declining. */
const CONFIRMATION_ATTRIBUTES = { formMethod: 'get', name: 'view', value: 'decline' };

function getClassName(choice: RsvpChoice, rsvp: Rsvp): string | undefined {
  if (choice === rsvp) return SELECTED_CLASS_NAMES[choice];
  return rsvp === 'pending' && choice === 'going' ? 'primary' : undefined;
}

export const RsvpButtons = memoizeMarkup(
  ({ rsvp, shouldConfirmDecline }: { rsvp: Rsvp; shouldConfirmDecline?: boolean }) => (
    <div class="columns">
      {RSVP_CHOICES.map((choice) => (
        <button
          name="rsvp"
          value={choice}
          class={getClassName(choice, rsvp)}
          aria-pressed={choice === rsvp}
          {...(shouldConfirmDecline && choice === 'declined' && CONFIRMATION_ATTRIBUTES)}
        >
          {RSVP_LABELS[choice]}
        </button>
      ))}
    </div>
  ),
);
