import type { ItemClaim } from '@potluck/contract/items';
import { sql, type Selectable } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { defineBatchedStatement } from '../../database/batching/batched-statement';
import type { Tables } from '../../database/database';

interface ClaimKey {
  itemId: string;
  participantId: string;
}

export type ClaimFields = Omit<ItemClaim, 'participantId' | 'isEnteredByHost'>;

const CLAIM_KEY_TYPES = { itemId: 'uuid', participantId: 'uuid' };

/** The sum of the claims on the `item` row of the enclosing query. */
export const CLAIMED_QUANTITY_SQL = sql<number>`(
  select coalesce(sum(quantity), 0)::integer from item_claim where item_id = item.id
)`;

/** Returns an empty claim if the participant has none, and nothing if the event has no such item. */
export const findStoredClaim = defineBatchedLookup<
  ClaimKey & { eventId: string },
  ClaimFields & { remainingQuantity: number }
>(
  { ...CLAIM_KEY_TYPES, eventId: 'uuid' },
  sql`
    select quantity_needed - ${CLAIMED_QUANTITY_SQL} as remaining_quantity,
      coalesce(quantity, 0) as quantity, coalesce(dish_name, '') as dish_name, claim.serving_count_per_unit,
      coalesce(suitable_diets, '{}') as suitable_diets,
      coalesce(allergen_declarations, '{}') as allergen_declarations
    from item left join item_claim as claim on item_id = item.id and participant_id = input.participant_id
    where item.id = input.item_id and event_id = input.event_id`,
);

export const CLAIM_DELETE = defineBatchedStatement<ClaimKey>(
  CLAIM_KEY_TYPES,
  sql`delete from item_claim where (item_id, participant_id) in (table input)`,
);

export const CLAIM_UPSERT = defineBatchedStatement<Selectable<Tables['itemClaim']>>(
  {
    ...CLAIM_KEY_TYPES,
    quantity: 'integer',
    dishName: 'text',
    servingCountPerUnit: 'integer',
    suitableDiets: 'text[]',
    allergenDeclarations: 'jsonb',
    isEnteredByHost: 'boolean',
    createdAt: 'timestamptz',
  },
  sql`
    insert into item_claim (item_id, participant_id, quantity, dish_name, serving_count_per_unit,
      suitable_diets, allergen_declarations, is_entered_by_host, created_at)
    table input
    on conflict (item_id, participant_id) do update set
      quantity = excluded.quantity, dish_name = excluded.dish_name,
      serving_count_per_unit = excluded.serving_count_per_unit,
      suitable_diets = excluded.suitable_diets,
      allergen_declarations = excluded.allergen_declarations,
      is_entered_by_host = excluded.is_entered_by_host`,
);
