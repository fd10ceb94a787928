import { getEventPhase, type EventStatus, type EventTimeRange } from './event-phase';
import type { ParticipantRole, Rsvp } from './participant';
import type { Principal } from './principal';

interface PermissionRule {
  /** The lowest role that may perform the action. */
  role: ParticipantRole;
  allowsDeclined?: true;
  /** A personal link keeps this action after the participant's account has acted in the event. */
  allowsRestrictedLink?: true;
  requiresActiveEvent?: true;
  closesAt?: 'start' | 'end';
}

const PERMISSION_RULES = {
  viewHeader: { role: 'guest', allowsDeclined: true, allowsRestrictedLink: true },
  viewGuestsAndItems: { role: 'guest', allowsRestrictedLink: true },
  setOwnRsvp: {
    role: 'guest',
    allowsDeclined: true,
    allowsRestrictedLink: true,
    requiresActiveEvent: true,
    closesAt: 'start',
  },
  setOwnName: { role: 'guest', allowsDeclined: true },
  /** Add an item, change one's own item, and claim for oneself. */
  contributeItems: {
    role: 'guest',
    allowsRestrictedLink: true,
    requiresActiveEvent: true,
    closesAt: 'end',
  },
  viewChat: { role: 'guest' },
  sendMessage: { role: 'guest', closesAt: 'end' },
  viewPhotos: { role: 'guest' },
  uploadPhoto: { role: 'guest' },
  deleteOwnContent: { role: 'guest' },

  viewPrivateGuestData: { role: 'cohost' },
  moderateContent: { role: 'cohost' },
  editEvent: { role: 'cohost', requiresActiveEvent: true, closesAt: 'end' },
  inviteGuests: { role: 'cohost', requiresActiveEvent: true, closesAt: 'end' },
  remindGuests: { role: 'cohost', requiresActiveEvent: true, closesAt: 'start' },
  setRsvpForOthers: { role: 'cohost', requiresActiveEvent: true },
  /** Change anyone's item, and claim for another participant. */
  manageItems: { role: 'cohost', requiresActiveEvent: true, closesAt: 'end' },
  /** Remove, rename or merge guests, and read, replace or revoke links. */
  manageGuests: { role: 'cohost' },

  manageRoles: { role: 'host' },
  cancelEvent: { role: 'host', requiresActiveEvent: true, closesAt: 'end' },
  deleteEvent: { role: 'host' },
} as const satisfies Record<string, PermissionRule>;

export type EventAction = keyof typeof PERMISSION_RULES;

export type PermissionDenial =
  | 'FORBIDDEN'
  | 'PARTICIPANT_DECLINED'
  | 'SIGN_IN_REQUIRED'
  | 'EVENT_CANCELLED'
  | 'EVENT_STARTED'
  | 'EVENT_ENDED';

export interface PermissionSubject {
  role: ParticipantRole;
  rsvp: Rsvp;
  principalType: Principal['type'];
  /** The participant's account has written to the event while signed in. */
  hasAccountActed: boolean;
}

export interface PermissionInput {
  subject: PermissionSubject;
  event: EventTimeRange & { status: EventStatus };
  now: Date;
}

const ROLE_RANKS: Record<ParticipantRole, number> = { guest: 0, cohost: 1, host: 2 };

/** Returns why `action` is refused, or `null` when it is permitted. */
export function checkPermission(
  action: EventAction,
  { subject, event, now }: PermissionInput,
): PermissionDenial | null {
  const rule: PermissionRule = PERMISSION_RULES[action];
  const isLink = subject.principalType === 'link';
  const effectiveRole = isLink ? 'guest' : subject.role;

  if (ROLE_RANKS[effectiveRole] < ROLE_RANKS[rule.role]) return 'FORBIDDEN';
  if (subject.rsvp === 'declined' && !rule.allowsDeclined) return 'PARTICIPANT_DECLINED';
  if (isLink && subject.hasAccountActed && !rule.allowsRestrictedLink) return 'SIGN_IN_REQUIRED';
  if (rule.requiresActiveEvent && event.status === 'cancelled') return 'EVENT_CANCELLED';
  if (!rule.closesAt) return null;

  const phase = getEventPhase(event, now);
  if (phase === 'past') return 'EVENT_ENDED';
  return phase === 'inProgress' && rule.closesAt === 'start' ? 'EVENT_STARTED' : null;
}

/** The action that covers the subject's own RSVP. The host corrects their party after the start. */
export function selectOwnRsvpAction({
  role,
  principalType,
}: Pick<PermissionSubject, 'role' | 'principalType'>): EventAction {
  return role === 'host' && principalType === 'session' ? 'setRsvpForOthers' : 'setOwnRsvp';
}

export function isPermitted(action: EventAction, input: PermissionInput): boolean {
  return checkPermission(action, input) === null;
}
