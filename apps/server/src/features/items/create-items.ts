import { ApiError } from '@potluck/contract/errors';
import type { CreateItemInput } from '@potluck/contract/items';
import { getItemCourse } from '@potluck/domain/item';
import { MAX_ITEMS_PER_EVENT } from '@potluck/domain/limits';
import { sql } from 'kysely';
import type { EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { createClaimExceedsRemainingError } from './item-errors';

export function createItem(context: ServerContext, caller: EventCaller, item: CreateItemInput) {
  return runEventCommand(
    context,
    caller,
    { action: 'contributeItems', changedResourceTypes: ['items'] },
    (command) => insertItems(command, [item]),
  );
}

export function createItems(context: ServerContext, caller: EventCaller, items: CreateItemInput[]) {
  return runEventCommand(
    context,
    caller,
    { action: 'manageItems', changedResourceTypes: ['items'] },
    (command) => insertItems(command, items),
  );
}

/** An `id` that the actor has used before has no second effect. */
async function insertItems(
  { transaction, event, actor, now }: EventCommand,
  items: CreateItemInput[],
): Promise<void> {
  for (const { claimQuantity = 0, quantityNeeded } of items) {
    if (claimQuantity > quantityNeeded) {
      throw createClaimExceedsRemainingError(claimQuantity, quantityNeeded);
    }
  }

  const inputRows = items.map((item) => ({ ...item, course: getItemCourse(item) }));
  await sql`
    with input as (
      select * from jsonb_to_recordset(${JSON.stringify(inputRows)}) as input (
        id uuid, name text, category text, "quantityNeeded" integer, course text, unit text,
        "servingCountPerUnit" integer, "claimQuantity" integer)
    ), inserted as (
      insert into item (id, event_id, name, category, quantity_needed, course, unit,
        serving_count_per_unit, created_by, created_at)
      select id, ${event.id}, name, category, "quantityNeeded", course,
        coalesce(unit, ''),
        "servingCountPerUnit", ${actor.id}, ${now}
      from input
      on conflict (id) do nothing
      returning id
    )
    insert into item_claim (item_id, participant_id, quantity, created_at)
    select id, ${actor.id}, "claimQuantity", ${now}
    from inserted join input using (id) where "claimQuantity" > 0
    on conflict do nothing
  `.execute(transaction);

  const itemIds = items.map(({ id }) => id);
  const { itemCount, storedCount } = await transaction
    .selectFrom('item')
    .select([
      sql<number>`count(*)::integer`.as('itemCount'),
      sql<number>`count(*) filter (where id = any(${itemIds}) and created_by = ${actor.id})::integer`.as(
        'storedCount',
      ),
    ])
    .where('eventId', '=', event.id)
    .executeTakeFirstOrThrow();
  if (storedCount < items.length) {
    throw new ApiError('ID_CONFLICT', `${items.length - storedCount} item id(s) are in use`);
  }
  if (itemCount > MAX_ITEMS_PER_EVENT) {
    throw new ApiError(
      'ITEM_LIMIT_REACHED',
      `itemCount ${itemCount} exceeds the limit of ${MAX_ITEMS_PER_EVENT} per event`,
      { limit: MAX_ITEMS_PER_EVENT },
    );
  }
}
