import { ApiError } from '@potluck/contract/errors';
import type { UpdateItemInput } from '@potluck/contract/items';
import { getItemCourse } from '@potluck/domain/item';
import { isPermitted } from '@potluck/domain/permissions';
import { requirePermission, type EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
  type EventCommandOptions,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { CLAIMED_QUANTITY_SQL } from './claim-statements';
import { createItemNotFoundError, requireQuantityCoversClaims } from './item-errors';

const COMMAND_OPTIONS: EventCommandOptions = {
  action: 'contributeItems',
  changedResourceTypes: ['items'],
};

/** What a claimant agreed to bring; these fields are fixed while the item has a claim. */
const FIELDS_FIXED_BY_CLAIM = ['name', 'category', 'unit', 'servingCountPerUnit'] as const;

export function updateItem(
  context: ServerContext,
  caller: EventCaller,
  { itemId, ...changes }: UpdateItemInput & { itemId: string },
) {
  return runEventCommand(context, caller, COMMAND_OPTIONS, async (command) => {
    const item = await requireEditableItem(command, itemId);
    const {
      category = item.category,
      course = item.course,
      quantityNeeded = item.quantityNeeded,
    } = changes;
    if (item.claimedQuantity > 0) {
      const isFixedFieldChanged = FIELDS_FIXED_BY_CLAIM.some(
        (field) => changes[field] !== undefined && changes[field] !== item[field],
      );
      if (isFixedFieldChanged || !isPermitted('manageItems', command)) {
        throw createItemClaimedError(item);
      }
      requireQuantityCoversClaims(quantityNeeded, item.claimedQuantity);
    }
    await command.transaction
      .updateTable('item')
      .set({ ...changes, category, course: getItemCourse({ category, course }) })
      .where('id', '=', itemId)
      .execute();
  });
}

export function deleteItem(context: ServerContext, caller: EventCaller, itemId: string) {
  return runEventCommand(context, caller, COMMAND_OPTIONS, async (command) => {
    const item = await requireEditableItem(command, itemId);
    if (item.claimedQuantity > 0) throw createItemClaimedError(item);
    await command.transaction.deleteFrom('item').where('id', '=', itemId).execute();
  });
}

/** Returns the item if the actor created it or may manage all items. */
async function requireEditableItem(command: EventCommand, itemId: string) {
  const item = await command.transaction
    .selectFrom('item')
    .selectAll()
    .select(CLAIMED_QUANTITY_SQL.as('claimedQuantity'))
    .where('id', '=', itemId)
    .where('eventId', '=', command.event.id)
    .executeTakeFirstOrThrow(() => createItemNotFoundError(itemId));
  if (item.createdBy !== command.actor.id) requirePermission('manageItems', command);
  return item;
}

function createItemClaimedError(item: { id: string; claimedQuantity: number }): ApiError {
  return new ApiError(
    'ITEM_CLAIMED',
    `item ${item.id} has claimedQuantity ${item.claimedQuantity}`,
  );
}
