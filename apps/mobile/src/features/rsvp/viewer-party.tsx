import { hasFood } from '@potluck/domain/item';
import { formatPartySize } from '@potluck/domain/participant-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { EventDetailView } from '../../sync/outbox/views';
import { Button } from '../../ui/controls/button';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { PartySheet } from './party-sheet';
import { getParty, hasDietaryDetails, isDefaultParty } from './party-summary';

/** Asks a viewer who has answered for their party. The host is asked only while a menu lacks it. */
export function ViewerParty({ detail }: { detail: EventDetailView }) {
  const { isPermitted } = useEventPermissions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const viewer = detail.participants.find(({ id }) => id === detail.viewerParticipantId);
  if (!viewer || !(isSheetOpen || isPermitted('setOwnRsvp'))) return null;

  const { rsvp, role } = viewer;
  const party = getParty(viewer);
  const isUnanswered = isDefaultParty(party);
  const isNeededByMenu = isUnanswered && hasFood(detail.items);
  if (rsvp === 'pending' || rsvp === 'declined' || (role === 'host' && !isNeededByMenu))
    return null;
  const isEmphasized = isUnanswered && role === 'guest';
  const prompt = isNeededByMenu ? 'Add your family, diets or allergies' : 'Bringing anyone?';
  // A guest who answered before the host listed any food has not seen the dietary fields.
  const dietaryPrompt = hasFood(detail.items) ? ' · Any allergies?' : '';
  const summary =
    formatPartySize(party) + (hasDietaryDetails(party) ? ' · Dietary needs' : dietaryPrompt);

  return (
    <>
      <Button
        label={isUnanswered ? prompt : `You: ${summary}`}
        variant={isEmphasized ? 'tonal' : 'plain'}
        size="small"
        icon={Users}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PartySheet
          detail={detail}
          participant={viewer}
          rsvp={rsvp}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
