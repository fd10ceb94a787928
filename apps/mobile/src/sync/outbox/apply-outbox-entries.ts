import type { EventDetail } from '@potluck/contract/event-detail';
import { mergeParty } from '@potluck/domain/party';
import { applyClaim, applyItemUpdate, buildItem, releaseClaim } from './apply-item-writes';
import type { EventOutboxEntry, EventWrite } from './event-writes';
import { isEntryApplicable } from './outbox-entry';
import type { EventDetailView, ItemView, ParticipantView } from './views';

function getWriteContext(
  detail: EventDetail,
  participantParameter: string,
  isUnconfirmed: boolean,
) {
  const { viewerParticipantId } = detail;
  const participantId = participantParameter === 'me' ? viewerParticipantId : participantParameter;
  return { participantId, isEnteredByHost: participantId !== viewerParticipantId, isUnconfirmed };
}

function applyRsvp(
  detail: EventDetailView,
  { params, body }: EventWrite<'setRsvp'>['request'],
  { status, createdAt }: EventOutboxEntry,
): EventDetailView {
  const { participantId, isEnteredByHost, isUnconfirmed } = getWriteContext(
    detail,
    params.participantId,
    status === 'pending',
  );
  const updateParticipant = (participant: ParticipantView): ParticipantView => ({
    ...participant,
    ...mergeParty({ dietaryNeedCounts: {}, dietaryNote: '', ...participant }, body),
    rsvp: body.rsvp,
    ...(participant.rsvp !== body.rsvp && {
      respondedAt: createdAt,
      isRsvpEnteredByHost: isEnteredByHost,
    }),
    isUnconfirmed,
  });
  return {
    ...detail,
    viewer: isEnteredByHost ? detail.viewer : { ...detail.viewer, rsvp: body.rsvp },
    participants: detail.participants.map((participant) =>
      participant.id === participantId ? updateParticipant(participant) : participant,
    ),
    items:
      body.rsvp === 'declined'
        ? detail.items.map((item) => releaseClaim(item, participantId))
        : detail.items,
  };
}

/** Idempotent: after a lost response, `detail` holds the effect of an entry that is still pending. */
function applyEntry(detail: EventDetailView, entry: EventOutboxEntry): EventDetailView {
  const { endpointName, request } = entry.write;
  const isUnconfirmed = entry.status === 'pending';
  const updateItem = (itemId: string, transform: (item: ItemView) => ItemView) => ({
    ...detail,
    items: detail.items.map((item) => (item.id === itemId ? transform(item) : item)),
  });

  switch (endpointName) {
    case 'setRsvp':
      return applyRsvp(detail, request, entry);
    case 'confirmScheduleChange': {
      const { participantId = detail.viewerParticipantId, scheduleRevision } = request.body;
      const participants = detail.participants.map((participant) =>
        participant.id === participantId
          ? { ...participant, confirmedScheduleRevision: scheduleRevision }
          : participant,
      );
      return { ...detail, participants };
    }
    case 'createItem': {
      if (detail.items.some(({ id }) => id === request.body.id)) return detail;
      const item = buildItem(request.body, getWriteContext(detail, 'me', isUnconfirmed));
      return { ...detail, items: [...detail.items, item] };
    }
    case 'updateItem':
      return updateItem(request.params.itemId, (item) =>
        applyItemUpdate(item, request.body, isUnconfirmed),
      );
    case 'deleteItem':
      return { ...detail, items: detail.items.filter(({ id }) => id !== request.params.itemId) };
    case 'setItemClaim': {
      const context = getWriteContext(detail, request.params.participantId, isUnconfirmed);
      return updateItem(request.params.itemId, (item) => applyClaim(item, request.body, context));
    }
    case 'sendMessage':
      return detail;
  }
}

/** Returns `detail` as it will be once the server has applied `entries`. */
export function applyOutboxEntries(
  detail: EventDetail,
  entries: EventOutboxEntry[],
): EventDetailView {
  return entries
    .filter((entry) => entry.eventId === detail.event.id)
    .filter((entry) => isEntryApplicable(entry, detail.eventVersion))
    .reduce(applyEntry, detail);
}
