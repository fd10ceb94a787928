import { countPeople } from '@potluck/domain/headcount';
import { orderByResponseTime } from '@potluck/domain/participant-merge';
import { mergeParty } from '@potluck/domain/party';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';
import { buildParticipantChange } from '../../infrastructure/changes/change';
import type { EventCommand } from '../../infrastructure/event-command/run-event-command';

/** Either note may name an allergy, so both are kept whole, even past the limit for typed notes. */
function mergeDietaryNotes(earlierNote: string, laterNote: string): string {
  if (laterNote.includes(earlierNote)) return laterNote;
  return earlierNote.includes(laterNote) ? earlierNote : `${laterNote}; ${earlierNote}`;
}

/** The later RSVP wins. A party size or dietary need that only the earlier row states is kept. */
function mergeParticipantFields(source: ParticipantRow, target: ParticipantRow) {
  const { earlier, later } = orderByResponseTime(source, target);
  const [partyRow, otherRow] = countPeople(later) > 1 ? [later, earlier] : [earlier, later];
  const { adultCount, childCount } = partyRow;
  const dietaryNeedCounts = { ...otherRow.dietaryNeedCounts, ...partyRow.dietaryNeedCounts };
  return {
    ...mergeParty(
      {
        adultCount,
        childCount,
        dietaryNeedCounts,
        dietaryNote: mergeDietaryNotes(earlier.dietaryNote, later.dietaryNote),
      },
      {},
    ),
    rsvp: later.rsvp,
    respondedAt: later.respondedAt,
    isRsvpEnteredByHost: later.isRsvpEnteredByHost,
    contactName: target.contactName ?? source.contactName,
    isChatMuted: source.isChatMuted || target.isChatMuted,
    lastReadSequenceNumber: Math.max(source.lastReadSequenceNumber, target.lastReadSequenceNumber),
    confirmedScheduleRevision: Math.max(
      source.confirmedScheduleRevision,
      target.confirmedScheduleRevision,
    ),
  };
}

/** Quantities on one item add up. The dish comes from the newest claim that describes one. */
async function mergeClaims(transaction: Transaction, sourceId: string, targetId: string) {
  await sql`
    insert into item_claim (item_id, participant_id, quantity, dish_name, serving_count_per_unit,
      suitable_diets, allergen_declarations, is_entered_by_host, created_at)
    select distinct on (item_id) item_id, ${targetId}, sum(quantity) over (partition by item_id),
      dish_name, serving_count_per_unit, suitable_diets, allergen_declarations,
      is_entered_by_host, created_at
    from item_claim where participant_id in (${sourceId}, ${targetId})
    order by item_id, (dish_name = '' and suitable_diets = '{}' and allergen_declarations = '{}'),
      created_at desc
    on conflict (item_id, participant_id) do update set
      (quantity, dish_name, serving_count_per_unit, suitable_diets, allergen_declarations) =
      (excluded.quantity, excluded.dish_name, excluded.serving_count_per_unit,
        excluded.suitable_diets, excluded.allergen_declarations)
  `.execute(transaction);
}

/** A reference that is not moved here is deleted with the source row, by cascade. */
async function moveReferences(
  transaction: Transaction,
  source: ParticipantRow,
  target: ParticipantRow,
) {
  const targetId = target.id;
  // A block that vanished as redundant would show its owner whose number was invited.
  const knownUserId = target.hasAccountActed ? target.userId : null;
  await sql`
    with moved_item as (
      update item set created_by = ${targetId} where created_by = ${source.id}
    ), moved_message as (
      update chat_message set author_id = ${targetId} where author_id = ${source.id}
    ), moved_photo as (
      update photo set uploader_id = ${targetId} where uploader_id = ${source.id}
    ), moved_merge as (
      update merged_participant set target_id = ${targetId} where target_id = ${source.id}
    ), moved_block as (
      update block set blocked_participant_id = ${targetId}
      where blocked_participant_id = ${source.id} and blocker_user_id not in (
        select blocker_user_id from block
        where blocked_participant_id = ${targetId} or blocked_user_id = ${knownUserId}
      ) and blocker_user_id is distinct from ${target.userId}
    )
    update notification set actor_id = ${targetId}
    where actor_id = ${source.id}
      and participant_id in (select id from participant where event_id = ${source.eventId})
  `.execute(transaction);
}

interface Merge {
  source: ParticipantRow;
  target: ParticipantRow;
  /** The shared link of `source` goes on working, as `target`. */
  shouldKeepLink?: boolean;
}

/** Moves everything that `source` did to `target`, and deletes the row of `source`. */
export async function mergeParticipants(
  command: EventCommand,
  { source, target, shouldKeepLink }: Merge,
): Promise<void> {
  const { transaction, event } = command;
  const mergedFields = mergeParticipantFields(source, target);
  await transaction
    .updateTable('participant')
    .set(mergedFields)
    .where('id', '=', target.id)
    .execute();
  if (mergedFields.rsvp === 'declined') {
    await transaction.deleteFrom('itemClaim').where('participantId', '=', target.id).execute();
  } else {
    await mergeClaims(transaction, source.id, target.id);
  }
  await moveReferences(transaction, source, target);
  await transaction
    .insertInto('mergedParticipant')
    .values({
      id: source.id,
      targetId: target.id,
      linkToken: shouldKeepLink ? source.sharedLinkToken : null,
    })
    .execute();
  await transaction.deleteFrom('participant').where('id', '=', source.id).execute();
  command.publishAfterCommit(buildParticipantChange('accessEnded', event, source));
}
