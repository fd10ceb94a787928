import type { EventSummary } from '@potluck/contract/events';
import type { EventOutboxEntry } from './event-writes';
import { isEntryApplicable } from './outbox-entry';
import type { EventSummaryView } from './views';

function applyViewerClaim(
  summary: EventSummaryView,
  claim: EventSummary['viewerClaims'][number],
): EventSummaryView {
  const otherClaims = summary.viewerClaims.filter(({ itemId }) => itemId !== claim.itemId);
  return { ...summary, viewerClaims: claim.quantity > 0 ? [...otherClaims, claim] : otherClaims };
}

function applyEntry(
  summary: EventSummaryView,
  { write, status }: EventOutboxEntry,
): EventSummaryView {
  const { endpointName, request, itemName = '' } = write;
  const isViewer = (participantId: string) =>
    participantId === 'me' || participantId === summary.viewerParticipantId;
  const markedSummary = { ...summary, isUnconfirmed: status === 'pending' };

  if (endpointName === 'setRsvp' && isViewer(request.params.participantId)) {
    const { rsvp } = request.body;
    return { ...markedSummary, viewerRsvp: rsvp, ...(rsvp === 'declined' && { viewerClaims: [] }) };
  }
  if (endpointName === 'setItemClaim' && isViewer(request.params.participantId)) {
    const { itemId } = request.params;
    return applyViewerClaim(markedSummary, { itemId, itemName, quantity: request.body.quantity });
  }
  if (endpointName === 'createItem' && request.body.claimQuantity) {
    const { id, name, claimQuantity } = request.body;
    return applyViewerClaim(markedSummary, { itemId: id, itemName: name, quantity: claimQuantity });
  }
  return summary;
}

/** Applies the viewer's own RSVP and claims, which a row of the event list shows. */
export function applyToEventSummary(
  summary: EventSummary,
  entries: EventOutboxEntry[],
): EventSummaryView {
  return entries
    .filter(
      (entry) => entry.eventId === summary.id && isEntryApplicable(entry, summary.eventVersion),
    )
    .reduce(applyEntry, summary);
}
