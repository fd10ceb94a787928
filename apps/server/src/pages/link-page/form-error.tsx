import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import {
  MAX_ITEM_QUANTITY,
  MAX_PEOPLE_PER_RSVP,
  MAX_SERVING_COUNT_PER_UNIT,
  MAX_TEXT_LENGTH,
} from '@potluck/domain/limits';
import type { FormFailure } from './form-submission';

const PARTY_SIZE_MESSAGE = `One answer covers 1 to ${MAX_PEOPLE_PER_RSVP} people.`;
const NEED_COUNT_MESSAGE = "That's more people than you're bringing.";
const QUANTITY_MESSAGE = `Enter a quantity from 1 to ${MAX_ITEM_QUANTITY}.`;

/** Keyed by the path of a validation issue, or by its rule when it spans fields. */
const VALIDATION_MESSAGES: Partial<Record<string, string>> = {
  displayName: `Enter your name, in up to ${MAX_TEXT_LENGTH.displayName} characters.`,
  rsvp: 'Choose Going, Maybe or Not going.',
  adultCount: PARTY_SIZE_MESSAGE,
  childCount: PARTY_SIZE_MESSAGE,
  partySize: PARTY_SIZE_MESSAGE,
  dietaryNeedCount: NEED_COUNT_MESSAGE,
  dietaryNeedCounts: NEED_COUNT_MESSAGE,
  dietaryNote: `Keep the note to ${MAX_TEXT_LENGTH.dietaryNote} characters.`,
  name: `Name the item, in up to ${MAX_TEXT_LENGTH.itemName} characters.`,
  quantity: QUANTITY_MESSAGE,
  quantityNeeded: QUANTITY_MESSAGE,
  claimQuantity: QUANTITY_MESSAGE,
  dishName: `Keep the dish's name to ${MAX_TEXT_LENGTH.dishName} characters.`,
  servingCountPerUnit: `Enter 1 to ${MAX_SERVING_COUNT_PER_UNIT} servings.`,
};

export function FormError({ failure, message }: { failure?: FormFailure; message?: string }) {
  if (!failure) return null;
  const [issue] = failure.error.details.issues ?? [];
  const validationMessage = issue && VALIDATION_MESSAGES[issue.path || issue.rule];
  return (
    <p class="notice danger" role="alert">
      {message ?? validationMessage ?? getErrorResponseMessage(failure.error)}
    </p>
  );
}
