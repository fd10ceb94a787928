import type { Instant } from './event-time';
import type { ParticipantRole } from './participant';

/** Only fields that hosts see, so no outcome shows whether an invited number has an account. */
interface MergeCandidate {
  id: string;
  role: ParticipantRole;
  hasAccountActed?: boolean;
  phone?: string | null;
  contactName?: string | null;
}

function getIdentityRank({ hasAccountActed, phone, contactName }: MergeCandidate): number {
  if (hasAccountActed) return 3;
  if (phone) return 2;
  return contactName ? 1 : 0;
}

/** Chooses the row that stays, `target`. Returns `null` unless both are guests with at most one account. */
export function planMerge<Candidate extends MergeCandidate>(first: Candidate, second: Candidate) {
  if (first.id === second.id || first.role !== 'guest' || second.role !== 'guest') return null;
  if (first.hasAccountActed && second.hasAccountActed) return null;
  return getIdentityRank(second) > getIdentityRank(first)
    ? { source: first, target: second }
    : { source: second, target: first };
}

/** The later RSVP wins a merge, and on a tie that of `target`. */
export function orderByResponseTime<Candidate extends { respondedAt: Instant | null }>(
  source: Candidate,
  target: Candidate,
) {
  return new Date(source.respondedAt ?? 0) > new Date(target.respondedAt ?? 0)
    ? { earlier: target, later: source }
    : { earlier: source, later: target };
}
