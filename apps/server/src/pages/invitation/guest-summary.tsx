import type { Participant } from '@potluck/contract/event-detail';
import { computeHeadcount } from '@potluck/domain/headcount';
import { formatPersonCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { getAvatarColor, getAvatarInitial } from '@potluck/theme/avatar';

const MAX_AVATAR_COUNT = 3;
const MAX_LISTED_NAME_COUNT = 40;
// Right-to-left scripts and bidirectional controls begin at U+0590.
const BIDIRECTIONAL_TEXT_PATTERN = /[\u0590-\uffff]/;

/** Isolates the names only if one could reorder its neighbours, since that takes an element each. */
function joinNames(names: string[]) {
  const text = names.join(', ');
  return BIDIRECTIONAL_TEXT_PATTERN.test(text)
    ? names.map((name, index) => [index > 0 && ', ', <bdi>{name}</bdi>])
    : text;
}

function GuestNames({ label, participants }: { label: string; participants: Participant[] }) {
  if (participants.length === 0) return null;
  const names = participants.slice(0, MAX_LISTED_NAME_COUNT).map(({ displayName }) => displayName);
  const unlistedCount = participants.length - names.length;
  return (
    <p>
      <b>{label}:</b> {joinNames(names)}
      {unlistedCount > 0 && ` and ${unlistedCount} more`}
    </p>
  );
}

export function GuestSummary({ participants }: { participants: Participant[] }) {
  const goingParticipants = participants.filter(({ rsvp }) => rsvp === 'going');
  const { personCount } = computeHeadcount(goingParticipants).going;
  return (
    <details>
      <summary class="muted">
        <span class="avatars" aria-hidden="true">
          {goingParticipants.slice(0, MAX_AVATAR_COUNT).map(({ displayName }) => (
            <b data-color={getAvatarColor(displayName)}>{getAvatarInitial(displayName)}</b>
          ))}
        </span>
        {formatPersonCount(personCount)} {personCount === 1 ? 'is' : 'are'} going
      </summary>
      <GuestNames label={RSVP_LABELS.going} participants={goingParticipants} />
      <GuestNames
        label={RSVP_LABELS.maybe}
        participants={participants.filter(({ rsvp }) => rsvp === 'maybe')}
      />
    </details>
  );
}
