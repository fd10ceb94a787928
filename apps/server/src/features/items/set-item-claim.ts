import { ApiError } from '@potluck/contract/errors';
import type { SetItemClaimInput } from '@potluck/contract/items';
import type { DishTags } from '@potluck/domain/item';
import { findTagContradiction } from '@potluck/domain/menu/dish-tags';
import { sql } from 'kysely';
import { requireParticipant, type EventCaller } from '../../infrastructure/event-access';
import { runEventCommand, type EventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { CLAIMED_QUANTITY_SQL } from './claimed-quantity';
import { createClaimExceedsRemainingError, createItemNotFoundError } from './item-errors';

type ClaimInput = SetItemClaimInput & { itemId: string; participantId: string };

/** `input.participantId` may be `me`. A host may name any participant who has not declined. */
export function setItemClaim(context: ServerContext, caller: EventCaller, input: ClaimInput) {
  return runEventCommand(
    context,
    caller,
    {
      action: (actor) =>
        ['me', actor.id].includes(input.participantId) ? 'contributeItems' : 'manageItems',
      changedResourceTypes: ['items'],
    },
    async (command) => {
      const claimant = await requireParticipant(command.transaction, command, input.participantId);
      const claim = { ...input, participantId: claimant.id };
      if (claim.quantity === 0) return deleteClaim(command, claim);
      if (claimant.rsvp === 'declined') {
        throw new ApiError('CLAIMANT_DECLINED', `participant ${claimant.id} has rsvp declined`);
      }
      return upsertClaim(command, claim);
    },
  );
}

async function deleteClaim(
  { transaction, event }: EventCommand,
  { itemId, participantId }: ClaimInput,
): Promise<void> {
  const { rows } = await sql`
    with deleted as (
      delete from item_claim where item_id = ${itemId} and participant_id = ${participantId}
    )
    select id from item where id = ${itemId} and event_id = ${event.id}
  `.execute(transaction);
  if (rows.length === 0) throw createItemNotFoundError(itemId);
}

/** The quantities are those before the write; the tags are those after it. */
interface UpsertResult extends DishTags {
  remainingQuantity: number;
  previousQuantity: number;
}

/** One statement writes and reads. The checks follow it, and a failed one rolls the write back. */
async function upsertClaim(
  { transaction, event, actor, now }: EventCommand,
  { itemId, participantId, quantity, servingCountPerUnit, ...details }: ClaimInput,
): Promise<void> {
  const { dishName = null, allergenDeclarations = null } = details;
  const suitableDiets = details.suitableDiets ? [...new Set(details.suitableDiets)] : null;
  const { rows } = await sql<UpsertResult>`
    with target as (
      select item.id, quantity_needed - ${CLAIMED_QUANTITY_SQL} as remaining_quantity, previous.*
      from item
      left join item_claim as previous on item_id = item.id and participant_id = ${participantId}
      where item.id = ${itemId} and event_id = ${event.id}
    ), claim as (
      insert into item_claim (item_id, participant_id, quantity, dish_name, serving_count_per_unit,
        suitable_diets, allergen_declarations, is_entered_by_host, created_at)
      select id, ${participantId}, ${quantity}, coalesce(${dishName}, dish_name, ''),
        case when ${servingCountPerUnit === undefined} then serving_count_per_unit
          else ${servingCountPerUnit ?? null} end,
        coalesce(${suitableDiets}, suitable_diets, '{}'),
        coalesce(${allergenDeclarations}, allergen_declarations, '{}'),
        ${participantId !== actor.id}, ${now}
      from target
      on conflict (item_id, participant_id) do update set
        quantity = excluded.quantity, dish_name = excluded.dish_name,
        serving_count_per_unit = excluded.serving_count_per_unit,
        suitable_diets = excluded.suitable_diets,
        allergen_declarations = excluded.allergen_declarations,
        is_entered_by_host = excluded.is_entered_by_host
      returning suitable_diets, allergen_declarations
    )
    select remaining_quantity, coalesce(target.quantity, 0) as previous_quantity, claim.*
    from target, claim
  `.execute(transaction);

  const [result] = rows;
  if (!result) throw createItemNotFoundError(itemId);
  if (quantity - result.previousQuantity > result.remainingQuantity) {
    throw createClaimExceedsRemainingError(quantity, result.remainingQuantity);
  }
  requireConsistentTags(result);
}

function requireConsistentTags(tags: DishTags): void {
  const contradiction = findTagContradiction(tags);
  if (!contradiction) return;
  const message = `suitableDiets has ${contradiction.diet} but allergenDeclarations.${contradiction.allergen} is contains`;
  throw new ApiError('INVALID_INPUT', message, {
    issues: [{ path: 'allergenDeclarations', rule: 'consistentTags', message }],
  });
}
