import type { ResizeItemsInput } from '@potluck/contract/items';
import { sql } from 'kysely';
import type { EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { CLAIMED_QUANTITY_SQL } from './claim-statements';
import { createItemNotFoundError, requireQuantityCoversClaims } from './item-errors';

export function resizeItems(
  context: ServerContext,
  caller: EventCaller,
  { items }: ResizeItemsInput,
) {
  return runEventCommand(
    context,
    caller,
    { action: 'manageItems', changedResourceTypes: ['items'] },
    async ({ transaction, event }) => {
      const { rows } = await sql<{ id: string; claimedQuantity: number }>`
        update item set quantity_needed = input."quantityNeeded"
        from jsonb_to_recordset(${JSON.stringify(items)}) as input (id uuid, "quantityNeeded" integer)
        where item.id = input.id and item.event_id = ${event.id}
        returning item.id, ${CLAIMED_QUANTITY_SQL} as claimed_quantity
      `.execute(transaction);

      const claimedQuantitiesByItemId = new Map(rows.map((row) => [row.id, row.claimedQuantity]));
      for (const { id, quantityNeeded } of items) {
        const claimedQuantity = claimedQuantitiesByItemId.get(id);
        if (claimedQuantity === undefined) throw createItemNotFoundError(id);
        requireQuantityCoversClaims(quantityNeeded, claimedQuantity);
      }
    },
  );
}
