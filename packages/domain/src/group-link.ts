import {
  checkPermission,
  type PermissionDenial,
  type PermissionInput,
  type PermissionSubject,
} from './permissions';

export const GROUP_LINK_VISITOR: PermissionSubject = {
  role: 'guest',
  rsvp: 'pending',
  principalType: 'link',
  hasAccountActed: false,
};

/** Joining is a first RSVP, so it is open exactly as long as a guest may give one. */
export function checkJoinPermission(
  event: PermissionInput['event'],
  now: Date,
): PermissionDenial | null {
  return checkPermission('setOwnRsvp', { subject: GROUP_LINK_VISITOR, event, now });
}
