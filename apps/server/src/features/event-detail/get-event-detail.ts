import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { DIETARY_NEEDS, type DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import { isPermitted } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import { defineActorLookup } from '../../infrastructure/access/actor-lookup';
import {
  createEventNotFoundError,
  getPermissionSubject,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildUnreadMessageCountSql } from '../chat/unread-message-count';
import { EVENT_REVISION_SQL, type EventSnapshot, type SnapshotParticipant } from './event-snapshot';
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

function sumDietaryNeeds(participants: SnapshotParticipant[]): DietaryNeedCounts {
  const totals: DietaryNeedCounts = {};
  for (const { publicFields, personalFields } of participants) {
    if (publicFields.rsvp !== 'going') continue;
    for (const need of DIETARY_NEEDS) {
      const personCount = personalFields.dietaryNeedCounts[need];
      if (personCount) totals[need] = (totals[need] ?? 0) + personCount;
    }
  }
  return totals;
}

function buildEventDetail(
  snapshot: EventSnapshot,
  actor: ViewerRow,
  caller: EventCaller,
  now: Date,
): EventDetail {
  // Role and RSVP come from the snapshot, so the permissions match the data that they filter.
  const viewer = snapshot.participants.find(({ publicFields }) => publicFields.id === actor.id);
  if (!viewer) throw createEventNotFoundError(caller.eventId);

  const subject = getPermissionSubject(
    { ...viewer.publicFields, ...viewer.hostOnlyFields },
    caller.principal,
  );
  const permissionInput = { subject, event: snapshot.event, now };
  const canViewContent = isPermitted('viewGuestsAndItems', permissionInput);
  const canViewPrivateData = isPermitted('viewPrivateGuestData', permissionInput);
  // The holder of a merged link may be a group-link visitor who only typed the guest's name.
  const isMergedLink = caller.principal.type === 'link' && Boolean(caller.principal.mergeTarget);

  function selectVisibleFields(participant: SnapshotParticipant): Participant {
    const { publicFields, personalFields, hostOnlyFields } = participant;
    if (canViewPrivateData) return { ...publicFields, ...personalFields, ...hostOnlyFields };
    if (participant !== viewer) return publicFields;
    return {
      ...publicFields,
      ...personalFields,
      phone: isMergedLink ? null : personalFields.phone,
    };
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
    participants: (canViewContent ? snapshot.participants : [viewer]).map(selectVisibleFields),
    items: canViewContent ? snapshot.items : [],
    dietaryNeedTotals: canViewContent ? sumDietaryNeeds(snapshot.participants) : {},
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

export async function getEventDetail(
  context: ServerContext,
  caller: EventCaller,
): Promise<EventDetail> {
  const buildDetail = await prepareEventDetail(context, caller);
  return buildDetail();
}
