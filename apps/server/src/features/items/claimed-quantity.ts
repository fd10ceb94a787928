import { sql } from 'kysely';

/** The sum of the claims on the `item` row of the enclosing query. */
export const CLAIMED_QUANTITY_SQL = sql<number>`(
  select coalesce(sum(quantity), 0)::integer from item_claim where item_id = item.id
)`;
