import type { CreateItemInput, SetItemClaimInput, UpdateItemInput } from '@potluck/contract/items';
import { findClaim, getItemCourse } from '@potluck/domain/item';
import type { ItemClaimView, ItemView } from './views';

type ClaimContext = Pick<ItemClaimView, 'participantId' | 'isEnteredByHost' | 'isUnconfirmed'>;

/** Applies a request body as the server does: an absent field keeps its value. */
function mergeDefinedFields<Row extends object>(row: Row, changes: Partial<Row>): Row {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...row, ...Object.fromEntries(definedEntries) };
}

function replaceClaims(item: ItemView, claims: ItemClaimView[]): ItemView {
  const claimedQuantity = claims.reduce((sum, { quantity }) => sum + quantity, 0);
  return { ...item, claims, remainingQuantity: Math.max(0, item.quantityNeeded - claimedQuantity) };
}

export function releaseClaim(item: ItemView, participantId: string): ItemView {
  const otherClaims = item.claims.filter((claim) => claim.participantId !== participantId);
  return otherClaims.length === item.claims.length ? item : replaceClaims(item, otherClaims);
}

export function applyClaim(
  item: ItemView,
  input: SetItemClaimInput,
  context: ClaimContext,
): ItemView {
  if (input.quantity === 0) return releaseClaim(item, context.participantId);
  const previousClaim = findClaim(item, context.participantId);
  const updatedClaim = mergeDefinedFields<ItemClaimView>(
    {
      quantity: input.quantity,
      dishName: '',
      servingCountPerUnit: null,
      suitableDiets: [],
      allergenDeclarations: {},
      ...previousClaim,
      ...context,
    },
    input,
  );
  return replaceClaims(
    item,
    previousClaim
      ? item.claims.map((claim) => (claim === previousClaim ? updatedClaim : claim))
      : [...item.claims, updatedClaim],
  );
}

export function applyItemUpdate(
  item: ItemView,
  input: UpdateItemInput,
  isUnconfirmed?: boolean,
): ItemView {
  const updatedItem = mergeDefinedFields(item, input);
  const course = getItemCourse(updatedItem);
  return replaceClaims({ ...updatedItem, course, isUnconfirmed }, item.claims);
}

export function buildItem(
  { claimQuantity = 0, ...input }: CreateItemInput,
  context: ClaimContext,
): ItemView {
  const item: ItemView = {
    ...input,
    course: getItemCourse(input),
    unit: input.unit ?? '',
    servingCountPerUnit: input.servingCountPerUnit ?? null,
    remainingQuantity: input.quantityNeeded,
    createdByParticipantId: context.participantId,
    claims: [],
    isUnconfirmed: context.isUnconfirmed,
  };
  return applyClaim(item, { quantity: claimQuantity }, context);
}
