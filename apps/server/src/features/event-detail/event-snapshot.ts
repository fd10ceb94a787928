import type {
  EventHeader,
  HostOnlyParticipantFields,
  PersonalParticipantFields,
  PublicParticipantFields,
} from '@potluck/contract/event-detail';
import type { Item } from '@potluck/contract/items';
import { buildParticipantAvatarUrl } from '@potluck/contract/photos';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batched-lookup';
import type { Database } from '../../database/database';
import { formatInstantSql } from '../../database/format-instant';

export interface SnapshotParticipant {
  publicFields: PublicParticipantFields;
  personalFields: PersonalParticipantFields;
  hostOnlyFields: HostOnlyParticipantFields;
}

/** All of an event's data at one version, before it is reduced to what a viewer may see. */
export interface EventSnapshot {
  revision: string;
  eventVersion: number;
  event: EventHeader;
  participants: SnapshotParticipant[];
  items: Item[];
}

/** A version number can recur after a restore from backup; the writing transaction's id does not. */
export const EVENT_REVISION_SQL = sql`event.version || ':' || event.xmin`;

const PARTICIPANTS_SQL = sql`
  select coalesce(json_agg(json_build_object(
    'publicFields', json_build_object(
      'id', id, 'role', role, 'displayName', display_name, 'rsvp', rsvp,
      'respondedAt', ${formatInstantSql('responded_at')},
      'isRsvpEnteredByHost', is_rsvp_entered_by_host,
      'adultCount', adult_count, 'childCount', child_count),
    'personalFields', json_build_object(
      'phone', phone, 'dietaryNeedCounts', dietary_need_counts, 'dietaryNote', dietary_note,
      'confirmedScheduleRevision', confirmed_schedule_revision),
    'hostOnlyFields', json_build_object(
      'contactName', contact_name, 'deliveryStatus', delivery_status,
      'lastRemindedAt', ${formatInstantSql('last_reminded_at')},
      'reminderCount', reminder_count, 'hasAccountActed', has_account_acted),
    'avatarId', avatar_id
  ) order by role <> 'host', created_at, id), '[]')
  from participant where event_id = event.id and removed_at is null`;

const ITEMS_SQL = sql`
  select coalesce(json_agg(json_build_object(
    'id', id, 'name', item.name, 'category', category, 'quantityNeeded', quantity_needed,
    'remainingQuantity', quantity_needed - coalesce(claimed_quantity, 0),
    'course', course, 'unit', unit, 'servingCountPerUnit', serving_count_per_unit,
    'createdByParticipantId', created_by, 'claims', coalesce(claims, '[]')
  ) order by sort_index), '[]')
  from item cross join lateral (
    select sum(quantity) as claimed_quantity, json_agg(json_build_object(
      'participantId', participant_id, 'quantity', quantity, 'dishName', dish_name,
      'servingCountPerUnit', item_claim.serving_count_per_unit, 'suitableDiets', suitable_diets,
      'allergenDeclarations', allergen_declarations, 'isEnteredByHost', is_entered_by_host
    ) order by item_claim.created_at, participant_id) as claims
    from item_claim where item_id = item.id
  ) as claim_summary
  where event_id = event.id`;

interface SnapshotRow extends EventSnapshot {
  participants: (SnapshotParticipant & { avatarId: string | null })[];
}

/** One statement reads everything, so the parts agree with `eventVersion`. */
const findSnapshotRow = defineBatchedLookup<{ eventId: string }, SnapshotRow>(
  { eventId: 'uuid' },
  sql`
    select ${EVENT_REVISION_SQL} as revision, version as event_version,
      json_build_object(
        'id', id, 'name', name, 'description', description, 'locationText', location_text,
        'startsAt', ${formatInstantSql('starts_at')}, 'endsAt', ${formatInstantSql('ends_at')},
        'timeZone', time_zone, 'coverTheme', cover_theme, 'status', status,
        'scheduleRevision', schedule_revision, 'previousSchedule', previous_schedule,
        'hostParticipantId', host_participant_id, 'hostName', host_name
      ) as event,
      (${PARTICIPANTS_SQL}) as participants,
      (${ITEMS_SQL}) as items
    from event cross join lateral (
      select id as host_participant_id, display_name as host_name
      from participant where event_id = event.id and role = 'host'
    ) as host
    where id = input.event_id`,
);

export async function loadEventSnapshot(
  database: Database,
  eventId: string,
): Promise<EventSnapshot | undefined> {
  const snapshot = await findSnapshotRow(database, { eventId });
  for (const { publicFields, avatarId } of snapshot?.participants ?? []) {
    publicFields.avatarUrl = buildParticipantAvatarUrl(eventId, avatarId);
  }
  return snapshot;
}
