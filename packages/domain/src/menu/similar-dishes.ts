import pluralize from 'pluralize';
import type { ItemWithClaims } from '../item';
import { normalizeSearchText } from '../search-text';

const STOP_WORDS = new Set(['a', 'an', 'and', 'n', 'of', 'some', 'the', 'with']);
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

/**
 * The words of a name without case, accents, punctuation and stop words. Each is in the plural,
 * which is unambiguous where the singular is not ("brownies": "brownie" or "browny").
 */
function tokenizeDishName(name: string): string[] {
  return normalizeSearchText(name)
    .replace(APOSTROPHE_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word && !STOP_WORDS.has(word))
    .map((word) => pluralize.plural(word));
}

/** Equal for names that differ only in case, accents, punctuation, stop words or plurals. */
export function getDishNameKey(name: string): string {
  return tokenizeDishName(name).join(' ');
}

function isSubset(tokens: string[], otherTokens: string[]): boolean {
  return tokens.length > 0 && tokens.every((token) => otherTokens.includes(token));
}

export interface ListedDish {
  name: string;
  itemId: string;
  /** The participants who bring it; empty for an unclaimed item. */
  participantIds: string[];
}

/**
 * Finds the items and named dishes that have all words of `name`, or whose words `name` all has.
 * `excluded` is the item, or the item and claim, being edited.
 */
export function findSimilarDishes(
  name: string,
  items: readonly ItemWithClaims[],
  excluded: { itemId?: string; participantId?: string } = {},
): ListedDish[] {
  const tokens = tokenizeDishName(name);
  if (tokens.length === 0) return [];

  function isSimilar(otherName: string): boolean {
    const otherTokens = tokenizeDishName(otherName);
    return isSubset(tokens, otherTokens) || isSubset(otherTokens, tokens);
  }

  return items.flatMap(({ id: itemId, name: itemName, claims }) => {
    const isExcludedItem = itemId === excluded.itemId;
    const namedDishes = claims
      .filter(({ participantId }) => !(isExcludedItem && participantId === excluded.participantId))
      .filter(({ dishName }) => isSimilar(dishName))
      .map((claim) => ({ name: claim.dishName, itemId, participantIds: [claim.participantId] }));
    if (namedDishes.length > 0 || isExcludedItem || !isSimilar(itemName)) return namedDishes;
    return { name: itemName, itemId, participantIds: claims.map((claim) => claim.participantId) };
  });
}
