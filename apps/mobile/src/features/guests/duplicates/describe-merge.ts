import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { listClaimedItemNames } from '@potluck/domain/item';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { orderByResponseTime } from '@potluck/domain/participant-merge';
import { formatPartySize, RSVP_LABELS } from '@potluck/domain/participant-text';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { getParty, isSingleAdult } from '../../rsvp/party-summary';

type MergePlan = Record<'source' | 'target', Participant>;

function describeOrigin({ phone, contactName }: Participant): string {
  if (phone) return formatPhoneNumber(phone);
  return contactName ? 'Added by name' : 'Group link';
}

/** "Group link · Going · 2 adults" */
export function describeMergeCandidate(participant: Participant): string {
  const party = getParty(participant);
  return [
    describeOrigin(participant),
    RSVP_LABELS[participant.rsvp],
    !isSingleAdult(party) && formatPartySize(party),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeMergeResult({ items }: EventDetail, { source, target }: MergePlan): string {
  const { rsvp } = orderByResponseTime(source, target).later;
  const itemNames = [
    ...new Set([target, source].flatMap(({ id }) => listClaimedItemNames(items, id))),
  ];
  return [
    'The diets, allergies, sign-ups, messages and photos of both are combined.',
    rsvp !== 'pending' && `The latest answer, ${RSVP_LABELS[rsvp]}, stays.`,
    rsvp === 'declined' &&
      itemNames.length > 0 &&
      `${formatConjunction(itemNames)} will be needed again.`,
    !source.phone && 'Both of their links keep working.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What a mistaken merge would expose or lose. */
export function describeMergeRisk({ source, target }: MergePlan): string {
  return source.phone
    ? `${getGuestName(target)} will see the other guest's diets and allergy notes. ${formatPhoneNumber(source.phone)} is taken off the list, and the link texted to it stops working.`
    : "If they are two people, each will see the other's diets and allergy notes, and can change their answer.";
}
