import { itemEndpoints } from '@potluck/contract/items';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { createItem, createItems } from './create-items';
import { deleteItem, updateItem } from './edit-item';
import { resizeItems } from './resize-items';
import { setItemClaim } from './set-item-claim';

export const itemsFeature: Feature = {
  routes: [
    defineRoute(itemEndpoints.createItem, ({ context, caller, body }) =>
      createItem(context, caller, body),
    ),
    defineRoute(itemEndpoints.createItems, ({ context, caller, body }) =>
      createItems(context, caller, body.items),
    ),
    defineRoute(itemEndpoints.resizeItems, ({ context, caller, body }) =>
      resizeItems(context, caller, body),
    ),
    defineRoute(itemEndpoints.updateItem, ({ context, caller, params, body }) =>
      updateItem(context, caller, { ...body, itemId: params.itemId }),
    ),
    defineRoute(itemEndpoints.deleteItem, ({ context, caller, params }) =>
      deleteItem(context, caller, params.itemId),
    ),
    defineRoute(
      itemEndpoints.setItemClaim,
      ({ context, caller, params: { itemId, participantId }, body }) =>
        setItemClaim(context, caller, { ...body, itemId, participantId }),
    ),
  ],
};
