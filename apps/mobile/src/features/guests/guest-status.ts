import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { formatRelativeTime } from '@potluck/domain/event-time-format';
import { DEFAULT_GUEST_NAME, type DeliveryStatus } from '@potluck/domain/participant';
import { formatPartySize } from '@potluck/domain/participant-text';
import type { ParticipantView } from '../../sync/outbox/views';
import { getParty, isSingleAdult } from '../rsvp/party-summary';

const ROLE_LABELS = { host: 'Host', cohost: 'Co-host', guest: null };

const DELIVERY_FAILURE_LABELS: Partial<Record<DeliveryStatus, string>> = {
  failed: 'Text failed',
  optedOut: 'Gets no texts',
  limitReached: 'Text limit reached. Send the link yourself.',
};

/** The default name has no initial of its own, so the avatar shows the contact's or an icon. */
export function getAvatarName({ displayName, contactName }: Participant): string {
  return displayName === DEFAULT_GUEST_NAME ? (contactName ?? '') : displayName;
}

export function getDeliveryFailureLabel({ deliveryStatus }: Participant): string | undefined {
  return deliveryStatus && DELIVERY_FAILURE_LABELS[deliveryStatus];
}

/** True when no SMS of ours reaches the guest, so a host has to pass the link on. */
export function requiresSharedLink(participant: Participant): boolean {
  return (
    participant.deliveryStatus === 'none' || getDeliveryFailureLabel(participant) !== undefined
  );
}

/** True, for a host, when the guest gave the group link only a name, so no notice can reach them. */
export function hasJoinedByName({
  phone,
  contactName,
  hasAccountActed,
  deliveryStatus,
}: Participant): boolean {
  return deliveryStatus === 'none' && !phone && contactName === null && !hasAccountActed;
}

function formatPendingStatus(participant: Participant, now: Date): string | null {
  const { deliveryStatus, lastRemindedAt, phone } = participant;
  if (getDeliveryFailureLabel(participant)) return null;
  if (lastRemindedAt) return `Reminded ${formatRelativeTime(lastRemindedAt, now)}`;
  if (deliveryStatus === 'none') return phone ? 'Not texted' : 'No phone number';
  if (deliveryStatus === 'queued') return 'Sending…';
  return deliveryStatus === 'sent' ? 'Sent' : null;
}

function formatResponseStatus(
  participant: ParticipantView,
  detail: EventDetail,
  now: Date,
): string | null {
  if (participant.isUnconfirmed) return 'Waiting to send';
  if (participant.role === 'host') return null;
  if (participant.rsvp === 'pending') return formatPendingStatus(participant, now);
  const timeText =
    participant.respondedAt &&
    formatRelativeTime(participant.respondedAt, now).replace(/ /g, '\u00A0');
  if (!participant.isRsvpEnteredByHost) {
    return timeText && isSingleAdult(getParty(participant)) ? `Answered ${timeText}` : timeText;
  }
  const isViewerOnlyHost =
    detail.viewer.role === 'host' && !detail.participants.some(({ role }) => role === 'cohost');
  return `${isViewerOnlyHost ? 'You answered for them' : 'Entered by the host'} · ${timeText}`;
}

/** "Co-host · 2 adults, 3 children · 2 h ago" */
export function formatGuestStatus(
  participant: ParticipantView,
  detail: EventDetail,
  now: Date,
): string {
  const party = getParty(participant);
  return [
    participant.id === detail.viewerParticipantId && 'You',
    ROLE_LABELS[participant.role],
    participant.rsvp !== 'declined' && !isSingleAdult(party) && formatPartySize(party),
    formatResponseStatus(participant, detail, now),
    participant.rsvp !== 'pending' && hasJoinedByName(participant) && 'Group link',
  ]
    .filter(Boolean)
    .join(' · ');
}
