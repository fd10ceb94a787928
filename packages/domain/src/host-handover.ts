import type { ParticipantRole, Rsvp } from './participant';

interface HostCandidate {
  role: ParticipantRole;
  rsvp: Rsvp;
  hasAccountActed?: boolean;
}

export function canBecomeHost({ role, rsvp, hasAccountActed = false }: HostCandidate): boolean {
  return role !== 'host' && rsvp !== 'declined' && hasAccountActed;
}
