import type {
  EventDetail,
  Participant,
  PublicParticipantFields,
} from '@potluck/contract/event-detail';
import { isPermitted } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import { defineActorLookup } from '../../infrastructure/access/actor-lookup';
import {
  createEventNotFoundError,
  getPermissionSubject,
  retryAfterMerge,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildUnreadMessageCountSql } from '../chat/unread-message-count';
import { EVENT_REVISION_SQL, type EventSnapshot } from './event-snapshot';
import { getSnapshotReader } from './event-snapshot-cache';

interface ViewerRow {
  id: string;
  isChatMuted: boolean;
  unreadMessageCount: number;
  revision: string;
}

const findViewer = defineActorLookup<ViewerRow>(
  sql`participant.id, is_chat_muted, ${buildUnreadMessageCountSql(sql`input.user_id`)} as unread_message_count, ${EVENT_REVISION_SQL} as revision`,
);

function buildEventDetail(
  snapshot: EventSnapshot,
  actor: ViewerRow,
  caller: EventCaller,
  now: Date,
): EventDetail {
  // Role and RSVP come from the snapshot, so the permissions match the data that they filter.
  const viewerIndex = snapshot.participants.findIndex(({ id }) => id === actor.id);
  const viewer = snapshot.participants[viewerIndex];
  if (!viewer) throw createEventNotFoundError(caller.eventId);

  const { hasAccountActed } = snapshot.getHostOnlyFields(viewerIndex);
  const subject = getPermissionSubject(
    { role: viewer.role, rsvp: viewer.rsvp, hasAccountActed },
    caller.principal,
  );
  const permissionInput = { subject, event: snapshot.event, now };
  const canViewContent = isPermitted('viewGuestsAndItems', permissionInput);
  const canViewPrivateData = isPermitted('viewPrivateGuestData', permissionInput);
  // The holder of a merged link may be a group-link visitor who only typed the guest's name.
  const isMergedLink = caller.principal.type === 'link' && Boolean(caller.principal.mergeTarget);

  function addVisibleFields(participant: PublicParticipantFields, index: number): Participant {
    if (!canViewPrivateData && participant !== viewer) return participant;
    const personalFields = snapshot.getPersonalFields(index);
    if (isMergedLink) personalFields.phone = null;
    const hostOnlyFields = canViewPrivateData ? snapshot.getHostOnlyFields(index) : undefined;
    return Object.assign({}, participant, personalFields, hostOnlyFields);
  }

  return {
    eventVersion: snapshot.eventVersion,
    event: snapshot.event,
    viewerParticipantId: actor.id,
    viewer: {
      ...subject,
      isChatMuted: actor.isChatMuted,
      unreadMessageCount: isPermitted('viewChat', permissionInput) ? actor.unreadMessageCount : 0,
    },
    participants: canViewContent
      ? snapshot.participants.map(addVisibleFields)
      : [addVisibleFields(viewer, viewerIndex)],
    items: canViewContent ? snapshot.items : [],
    dietaryNeedTotals: canViewContent ? snapshot.dietaryNeedTotals : {},
  };
}

/**
 * Does the I/O of `getEventDetail`, and returns a function that builds its result. Under load the
 * promises of a slow request reach V8's old generation, and whatever they resolve to follows them.
 */
export async function prepareEventDetail(
  { database, clock }: ServerContext,
  caller: EventCaller,
): Promise<() => EventDetail> {
  const actor = await findViewer(database, caller);
  const readSnapshot = actor && (await getSnapshotReader(database, caller.eventId, actor.revision));
  if (!actor || !readSnapshot) throw createEventNotFoundError(caller.eventId);
  return () => buildEventDetail(readSnapshot(), actor, caller, clock.getNow());
}

export function getEventDetail(context: ServerContext, caller: EventCaller): Promise<EventDetail> {
  return retryAfterMerge(context.database, caller, async (currentCaller) => {
    const buildDetail = await prepareEventDetail(context, currentCaller);
    return buildDetail();
  });
}
