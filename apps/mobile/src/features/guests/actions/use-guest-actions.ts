import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { canBecomeHost } from '@potluck/domain/host-handover';
import { findClaim } from '@potluck/domain/item';
import { planMerge } from '@potluck/domain/participant-merge';
import { selectOwnRsvpAction } from '@potluck/domain/permissions';
import Crown from 'lucide-react-native/icons/crown';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { SheetAction } from '../../../ui/overlay/action-sheet';
import { formatParty, getParty } from '../../rsvp/party-summary';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { useEventPermissions } from '../../session/reads/use-event-permissions';
import { useGuestLinks } from './use-guest-links';
import { useRemoveGuests } from './use-remove-guests';
import { useSetRole } from './use-set-role';

export type GuestFormType = 'party' | 'claim' | 'name' | 'phone' | 'merge';

/** The actions that the viewer may perform on `participant`. */
export function useGuestActions(
  detail: EventDetail,
  participant: Participant,
  openForm: (formType: GuestFormType) => void,
): (SheetAction | false)[] {
  const { isPermitted } = useEventPermissions();
  const { sendLink, revokeLinks } = useGuestLinks(detail.event, participant);
  const setRole = useSetRole(detail.event.id, participant);
  const { removeGuests } = useRemoveGuests(detail);
  const showError = useErrorToast();

  const { role, rsvp, phone, hasAccountActed } = participant;
  const isViewer = participant.id === detail.viewerParticipantId;
  const canManageRole = !isViewer && isPermitted('manageRoles');
  const canManageGuest = role === 'guest' ? isPermitted('manageGuests') : canManageRole;
  const canSetParty = isPermitted(
    isViewer ? selectOwnRsvpAction(detail.viewer) : 'setRsvpForOthers',
  );
  const canRename = isViewer
    ? detail.viewer.principalType === 'link' && isPermitted('setOwnName')
    : canManageGuest && !hasAccountActed;

  return [
    canSetParty &&
      (rsvp === 'going' || rsvp === 'maybe') && {
        label: "Who's coming",
        description: formatParty(getParty(participant)),
        icon: Users,
        onPress: () => openForm('party'),
      },
    !isViewer &&
      rsvp !== 'declined' &&
      isPermitted('manageItems') &&
      detail.items.some(
        (item) => item.remainingQuantity > 0 || findClaim(item, participant.id),
      ) && {
        label: 'Sign them up for an item',
        icon: HandPlatter,
        onPress: () => openForm('claim'),
      },
    canManageGuest && {
      label: 'Send link',
      description: 'Their personal link, from your own phone',
      icon: Send,
      onPress: () => void sendLink().catch(showError),
    },
    canRename && { label: 'Change name', icon: Pencil, onPress: () => openForm('name') },
    role === 'guest' &&
      Boolean(phone || (participant.contactName && !hasAccountActed)) &&
      isPermitted('inviteGuests') && {
        label: phone ? 'Correct the number' : 'Add their number',
        icon: Phone,
        onPress: () => openForm('phone'),
      },
    // A number cannot be invited twice, so a duplicate involves a guest without one.
    canManageGuest &&
      detail.participants.some(
        (other) => !(phone && other.phone) && planMerge(participant, other),
      ) && {
        label: 'Merge with another guest',
        description: 'If they are listed twice',
        icon: Merge,
        onPress: () => openForm('merge'),
      },
    canManageRole &&
      role === 'guest' &&
      rsvp !== 'declined' && {
        label: 'Make co-host',
        description: hasAccountActed ? undefined : 'They need to sign in and answer first',
        icon: UserCog,
        isDisabled: !hasAccountActed,
        onPress: () => void setRole('cohost').catch(showError),
      },
    canManageRole &&
      role === 'cohost' && {
        label: 'Remove as co-host',
        icon: UserCog,
        onPress: () => void setRole('guest').catch(showError),
      },
    canManageRole &&
      canBecomeHost(participant) && {
        label: 'Hand the event over',
        icon: Crown,
        onPress: () => void setRole('host').catch(showError),
      },
    canManageGuest && {
      label: 'Revoke links',
      icon: Unlink,
      isDestructive: true,
      onPress: () => void revokeLinks().catch(showError),
    },
    canManageGuest && {
      label: 'Remove from event',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => void removeGuests([participant]).catch(showError),
    },
  ];
}
