import { ALLERGEN_DECLARATION_VALUES, ALLERGENS, DIETS } from '@potluck/domain/dietary-needs';
import {
  COURSES,
  ITEM_CATEGORIES,
  type ClaimFields,
  type ItemWithClaims,
} from '@potluck/domain/item';
import {
  MAX_ITEM_QUANTITY,
  MAX_ITEMS_PER_EVENT,
  MAX_SERVING_COUNT_PER_UNIT,
  MAX_TEXT_LENGTH,
} from '@potluck/domain/limits';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createNameSchema,
  createRecordSchema,
  createTextSchema,
  idSchema,
} from './fields';

export const ITEM_ERROR_STATUSES = {
  /** `details.remainingQuantity` */
  CLAIM_EXCEEDS_REMAINING: 409,
  /** A host entered a claim for a participant who declined. */
  CLAIMANT_DECLINED: 409,
  /** Only an unclaimed item can be edited or deleted. */
  ITEM_CLAIMED: 409,
  /** `details.claimedQuantity` */
  QUANTITY_BELOW_CLAIMED: 409,
  /** `details.limit` */
  ITEM_LIMIT_REACHED: 409,
} as const;

export interface ItemClaim extends ClaimFields {
  isEnteredByHost: boolean;
}

export interface Item extends ItemWithClaims {
  createdByParticipantId: string;
  claims: ItemClaim[];
}

const itemNameSchema = createNameSchema(MAX_TEXT_LENGTH.itemName);
const categorySchema = createEnumSchema(ITEM_CATEGORIES);
const quantityNeededSchema = createIntegerSchema(1, MAX_ITEM_QUANTITY);
const claimQuantitySchema = createIntegerSchema(0, MAX_ITEM_QUANTITY);
const servingCountSchema = createIntegerSchema(1, MAX_SERVING_COUNT_PER_UNIT).nullable();

export const updateItemSchema = object({
  name: itemNameSchema,
  category: categorySchema,
  quantityNeeded: quantityNeededSchema,
  course: createEnumSchema(COURSES).nullable(),
  unit: createTextSchema(MAX_TEXT_LENGTH.itemUnit),
  servingCountPerUnit: servingCountSchema,
});
export type UpdateItemInput = InferType<typeof updateItemSchema>;

export const createItemSchema = updateItemSchema.shape({
  id: idSchema.required(),
  name: itemNameSchema.required(),
  category: categorySchema.required(),
  quantityNeeded: quantityNeededSchema.required(),
  /** The creator claims this quantity in the same transaction. */
  claimQuantity: claimQuantitySchema,
});
export type CreateItemInput = InferType<typeof createItemSchema>;

export const createItemsSchema = object({
  items: createListSchema(createItemSchema.required(), MAX_ITEMS_PER_EVENT).min(1).required(),
});

export const resizeItemsSchema = object({
  items: createListSchema(
    createItemSchema.pick(['id', 'quantityNeeded']).required(),
    MAX_ITEMS_PER_EVENT,
  )
    .min(1)
    .required(),
});
export type ResizeItemsInput = InferType<typeof resizeItemsSchema>;

/** `quantity` is absolute, and 0 releases the claim. An absent field keeps its stored value. */
export const setItemClaimSchema = object({
  quantity: claimQuantitySchema.required(),
  dishName: createTextSchema(MAX_TEXT_LENGTH.dishName),
  servingCountPerUnit: servingCountSchema,
  suitableDiets: createListSchema(createEnumSchema(DIETS).required(), DIETS.length),
  allergenDeclarations: createRecordSchema(
    ALLERGENS,
    createEnumSchema(ALLERGEN_DECLARATION_VALUES).required(),
  ),
});
export type SetItemClaimInput = InferType<typeof setItemClaimSchema>;

/** In a form, releasing is an action of its own rather than a quantity of 0. */
export const claimFormSchema = setItemClaimSchema.shape({
  quantity: quantityNeededSchema.required(),
});

export const itemEndpoints = {
  createItem: {
    method: 'POST',
    path: '/events/:eventId/items',
    access: 'participant',
    bodySchema: createItemSchema,
    response: declareJsonResponse<Versioned>(),
  },
  /** Adds all of the items or none. */
  createItems: {
    method: 'POST',
    path: '/events/:eventId/item-batches',
    access: 'participant',
    bodySchema: createItemsSchema,
    response: declareJsonResponse<Versioned>(),
  },
  /** Changes all of the quantities or none. */
  resizeItems: {
    method: 'PATCH',
    path: '/events/:eventId/items',
    access: 'participant',
    bodySchema: resizeItemsSchema,
    response: declareJsonResponse<Versioned>(),
  },
  updateItem: {
    method: 'PATCH',
    path: '/events/:eventId/items/:itemId',
    access: 'participant',
    bodySchema: updateItemSchema,
    response: declareJsonResponse<Versioned>(),
  },
  deleteItem: {
    method: 'DELETE',
    path: '/events/:eventId/items/:itemId',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  setItemClaim: {
    method: 'PUT',
    path: '/events/:eventId/items/:itemId/claims/:participantId',
    access: 'participant',
    bodySchema: setItemClaimSchema,
    response: declareJsonResponse<Versioned>(),
  },
} as const satisfies EndpointTable;
