import type {
  EventHeader,
  HostOnlyParticipantFields,
  PersonalParticipantFields,
  PublicParticipantFields,
} from '@potluck/contract/event-detail';
import type { Item, ItemClaim } from '@potluck/contract/items';
import { buildParticipantAvatarUrl } from '@potluck/contract/photos';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { formatInstantSql } from '../../database/expressions/format-instant';
import { defineJsonTuple, type JsonTuple } from '../../database/expressions/json-tuple';

export interface SnapshotParticipant {
  publicFields: PublicParticipantFields;
  personalFields: PersonalParticipantFields;
  hostOnlyFields: HostOnlyParticipantFields;
}

/** All of an event's data at one version, before it is reduced to what a viewer may see. */
export interface EventSnapshot {
  eventVersion: number;
  event: EventHeader;
  participants: SnapshotParticipant[];
  items: Item[];
}

/** A version number can recur after a restore from backup; the writing transaction's id does not. */
export const EVENT_REVISION_SQL = sql`event.version || ':' || event.xmin`;

const PUBLIC_TUPLE = defineJsonTuple<PublicParticipantFields>({
  id: 'id',
  role: 'role',
  displayName: 'display_name',
  // `parseParticipant` turns the id into a URL.
  avatarUrl: 'avatar_id',
  rsvp: 'rsvp',
  respondedAt: formatInstantSql('responded_at'),
  isRsvpEnteredByHost: 'is_rsvp_entered_by_host',
  adultCount: 'adult_count',
  childCount: 'child_count',
});

const PERSONAL_TUPLE = defineJsonTuple<PersonalParticipantFields>({
  phone: 'phone',
  dietaryNeedCounts: 'dietary_need_counts',
  dietaryNote: 'dietary_note',
  confirmedScheduleRevision: 'confirmed_schedule_revision',
});

const HOST_ONLY_TUPLE = defineJsonTuple<HostOnlyParticipantFields>({
  contactName: 'contact_name',
  deliveryStatus: 'delivery_status',
  lastRemindedAt: formatInstantSql('last_reminded_at'),
  reminderCount: 'reminder_count',
  hasAccountActed: 'has_account_acted',
});

const ITEM_TUPLE = defineJsonTuple<Omit<Item, 'claims'>>({
  id: 'id',
  name: 'item.name',
  category: 'category',
  quantityNeeded: 'quantity_needed',
  remainingQuantity: sql`quantity_needed - coalesce(claimed_quantity, 0)`,
  course: 'course',
  unit: 'unit',
  servingCountPerUnit: 'serving_count_per_unit',
  createdByParticipantId: 'created_by',
});

const CLAIM_TUPLE = defineJsonTuple<ItemClaim>({
  participantId: 'participant_id',
  quantity: 'quantity',
  dishName: 'dish_name',
  servingCountPerUnit: 'item_claim.serving_count_per_unit',
  suitableDiets: 'suitable_diets',
  allergenDeclarations: 'allergen_declarations',
  isEnteredByHost: 'is_entered_by_host',
});

type ParticipantTuples = [JsonTuple, JsonTuple, JsonTuple];
type ItemTuples = [item: JsonTuple, claims: JsonTuple[]];

const PARTICIPANTS_SQL = sql`
  select coalesce(json_agg(
    json_build_array(${PUBLIC_TUPLE.expression}, ${PERSONAL_TUPLE.expression}, ${HOST_ONLY_TUPLE.expression})
    order by role <> 'host', created_at, id), '[]')
  from participant where event_id = event.id and removed_at is null`;

const ITEMS_SQL = sql`
  select coalesce(json_agg(
    json_build_array(${ITEM_TUPLE.expression}, coalesce(claims, '[]')) order by sort_index), '[]')
  from item cross join lateral (
    select sum(quantity) as claimed_quantity,
      json_agg(${CLAIM_TUPLE.expression} order by item_claim.created_at, participant_id) as claims
    from item_claim where item_id = item.id
  ) as claim_summary
  where event_id = event.id`;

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

function parseParticipant(
  eventId: string,
  [publicTuple, personalTuple, hostOnlyTuple]: ParticipantTuples,
): SnapshotParticipant {
  const publicFields = PUBLIC_TUPLE.parseTuple(publicTuple);
  publicFields.avatarUrl = buildParticipantAvatarUrl(eventId, publicFields.avatarUrl);
  return {
    publicFields,
    personalFields: PERSONAL_TUPLE.parseTuple(personalTuple),
    hostOnlyFields: HOST_ONLY_TUPLE.parseTuple(hostOnlyTuple),
  };
}

function parseItem([itemTuple, claimTuples]: ItemTuples): Item {
  return Object.assign(ITEM_TUPLE.parseTuple(itemTuple), {
    claims: claimTuples.map(CLAIM_TUPLE.parseTuple),
  });
}

export function parseEventSnapshot(json: string): EventSnapshot {
  const [eventVersion, event, participants, items]: [
    number,
    EventHeader,
    ParticipantTuples[],
    ItemTuples[],
  ] = JSON.parse(json);
  return {
    eventVersion,
    event,
    participants: participants.map((tuples) => parseParticipant(event.id, tuples)),
    items: items.map(parseItem),
  };
}
