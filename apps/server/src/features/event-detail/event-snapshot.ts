import type {
  EventHeader,
  HostOnlyParticipantFields,
  PersonalParticipantFields,
  PublicParticipantFields,
} from '@potluck/contract/event-detail';
import type { Item, ItemClaim } from '@potluck/contract/items';
import { buildParticipantAvatarUrl } from '@potluck/contract/photos';
import type { DietaryNeed, DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { formatInstantSql } from '../../database/expressions/format-instant';
import {
  defineJsonColumns,
  mapRows,
  type JsonColumns,
} from '../../database/expressions/json-columns';

/** All of an event's data at one version, before it is reduced to what a viewer may see. */
export interface EventSnapshot {
  eventVersion: number;
  event: EventHeader;
  participants: PublicParticipantFields[];
  items: Item[];
  dietaryNeedTotals: DietaryNeedCounts;
  /** Most viewers see one participant's private fields at most, so these are built on demand. */
  getPersonalFields(participantIndex: number): PersonalParticipantFields;
  getHostOnlyFields(participantIndex: number): HostOnlyParticipantFields;
}

/** A version number can recur after a restore from backup; the writing transaction's id does not. */
export const EVENT_REVISION_SQL = sql`event.version || ':' || event.xmin`;

const PUBLIC_COLUMNS = defineJsonColumns<PublicParticipantFields>({
  id: 'id',
  role: 'role',
  displayName: 'display_name',
  // `parseParticipants` turns the id into a URL.
  avatarUrl: 'avatar_id',
  rsvp: 'rsvp',
  respondedAt: formatInstantSql('responded_at'),
  isRsvpEnteredByHost: 'is_rsvp_entered_by_host',
  adultCount: 'adult_count',
  childCount: 'child_count',
});

const PERSONAL_COLUMNS = defineJsonColumns<PersonalParticipantFields>({
  phone: 'phone',
  dietaryNeedCounts: 'dietary_need_counts',
  dietaryNote: 'dietary_note',
  confirmedScheduleRevision: 'confirmed_schedule_revision',
});

const HOST_ONLY_COLUMNS = defineJsonColumns<HostOnlyParticipantFields>({
  contactName: 'contact_name',
  deliveryStatus: 'delivery_status',
  lastRemindedAt: formatInstantSql('last_reminded_at'),
  reminderCount: 'reminder_count',
  hasAccountActed: 'has_account_acted',
});

const ITEM_COLUMNS = defineJsonColumns<Omit<Item, 'claims'>>({
  id: 'id',
  name: 'item.name',
  category: 'category',
  quantityNeeded: 'quantity_needed',
  // `parseItems` subtracts the claims.
  remainingQuantity: 'quantity_needed',
  course: 'course',
  unit: 'unit',
  servingCountPerUnit: 'serving_count_per_unit',
  createdByParticipantId: 'created_by',
});

const CLAIM_COLUMNS = defineJsonColumns<ItemClaim>({
  participantId: 'participant_id',
  quantity: 'quantity',
  dishName: 'dish_name',
  servingCountPerUnit: 'item_claim.serving_count_per_unit',
  suitableDiets: 'suitable_diets',
  allergenDeclarations: 'allergen_declarations',
  isEnteredByHost: 'is_entered_by_host',
});

type ParticipantColumns = [JsonColumns, JsonColumns, JsonColumns];
type ItemColumns = [items: JsonColumns, claims: [itemIds: string[] | null, fields: JsonColumns]];

const PARTICIPANTS_SQL = sql`
  select json_build_array(${PUBLIC_COLUMNS.expression}, ${PERSONAL_COLUMNS.expression}, ${HOST_ONLY_COLUMNS.expression})
  from (
    select * from participant where event_id = event.id and removed_at is null
    order by role <> 'host', created_at, id
  ) as participant`;

const ITEMS_SQL = sql`
  select json_build_array(item_columns, (
    select json_build_array(json_agg(item_id), ${CLAIM_COLUMNS.expression})
    from (
      select * from item_claim where item_id = any(item_ids) order by created_at, participant_id
    ) as item_claim))
  from (
    select array_agg(id) as item_ids, ${ITEM_COLUMNS.expression} as item_columns
    from (select * from item where event_id = event.id order by sort_index) as item
  ) as item_summary`;

/** One statement reads everything, so the parts agree with `eventVersion`. */
export const findSerializedSnapshot = defineBatchedLookup<
  { eventId: string },
  { revision: string; json: string }
>(
  { eventId: 'uuid' },
  sql`
    select ${EVENT_REVISION_SQL} as revision, json_build_array(
      version,
      json_build_object(
        'id', id, 'name', name, 'description', description, 'locationText', location_text,
        'startsAt', ${formatInstantSql('starts_at')}, 'endsAt', ${formatInstantSql('ends_at')},
        'timeZone', time_zone, 'coverTheme', cover_theme, 'status', status,
        'scheduleRevision', schedule_revision, 'previousSchedule', previous_schedule,
        'hostParticipantId', host_participant_id, 'hostName', host_name),
      (${PARTICIPANTS_SQL}),
      (${ITEMS_SQL})
    )::text as json
    from event cross join lateral (
      select id as host_participant_id, display_name as host_name
      from participant where event_id = event.id and role = 'host'
    ) as host
    where id = input.event_id`,
);

function parseParticipants(eventId: string, publicColumns: JsonColumns): PublicParticipantFields[] {
  return mapRows(publicColumns, (rowIndex) => {
    const participant = PUBLIC_COLUMNS.parseRecord(publicColumns, rowIndex);
    participant.avatarUrl = buildParticipantAvatarUrl(eventId, participant.avatarUrl);
    return participant;
  });
}

function sumDietaryNeeds(participants: PublicParticipantFields[], personalColumns: JsonColumns) {
  const totals: DietaryNeedCounts = {};
  PERSONAL_COLUMNS.getColumn(personalColumns, 'dietaryNeedCounts').forEach((counts, rowIndex) => {
    if (participants[rowIndex]?.rsvp !== 'going') return;
    let need: DietaryNeed;
    for (need in counts) {
      const personCount = counts[need];
      if (personCount) totals[need] = (totals[need] ?? 0) + personCount;
    }
  });
  return totals;
}

function parseItems([itemColumns, [claimedItemIds, claimColumns]]: ItemColumns): Item[] {
  const items = mapRows<Item>(itemColumns, (rowIndex) =>
    Object.assign(ITEM_COLUMNS.parseRecord(itemColumns, rowIndex), { claims: [] }),
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  claimedItemIds?.forEach((itemId, rowIndex) => {
    const item = itemsById.get(itemId);
    if (!item) throw new Error(`claimed item ${itemId} is not in the snapshot`);
    const claim = CLAIM_COLUMNS.parseRecord(claimColumns, rowIndex);
    item.claims.push(claim);
    item.remainingQuantity -= claim.quantity;
  });
  return items;
}

export function parseEventSnapshot(json: string): EventSnapshot {
  const [eventVersion, event, [publicColumns, personalColumns, hostOnlyColumns], itemColumns]: [
    number,
    EventHeader,
    ParticipantColumns,
    ItemColumns,
  ] = JSON.parse(json);
  const participants = parseParticipants(event.id, publicColumns);
  return {
    eventVersion,
    event,
    participants,
    items: parseItems(itemColumns),
    dietaryNeedTotals: sumDietaryNeeds(participants, personalColumns),
    getPersonalFields: (index) => PERSONAL_COLUMNS.parseRecord(personalColumns, index),
    getHostOnlyFields: (index) => HOST_ONLY_COLUMNS.parseRecord(hostOnlyColumns, index),
  };
}
