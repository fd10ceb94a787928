import { listUnknownAllergens } from '@potluck/domain/menu/dish-tags';
import { formatAllergens, formatConjunction } from '@potluck/domain/menu/labels';
import { findSimilarDishes } from '@potluck/domain/menu/similar-dishes';
import { findFormFailure, type ClaimedItem, type ViewProps } from '../invitation-view';
import { PageForm } from '../page-form';
import { DishForm } from './dish-form';
import { ItemSummary } from './item-summary';

const MAX_SIMILAR_DISH_COUNT = 3;

/** Shown once, on the page that follows naming a dish. */
function SimilarDishHint({ view, item, claim }: ViewProps & ClaimedItem) {
  if (view.query.saved !== 'item' && view.query.saved !== 'dish') return null;
  const typedName =
    claim.dishName || (item.createdByParticipantId === view.guest.id ? item.name : '');
  const similarDishes = findSimilarDishes(typedName, view.items, {
    itemId: item.id,
    participantId: view.guest.id,
  });
  if (similarDishes.length === 0) return null;
  const names = similarDishes.slice(0, MAX_SIMILAR_DISH_COUNT).map(({ name }) => name);
  return (
    <p class="muted" role="status">
      Similar to {formatConjunction(names)}, already on the list
    </p>
  );
}

/** A claim on the page takes one tap, so the cook is asked about the guests' allergies afterwards. */
function AllergenPrompt({ view, item, claim }: ViewProps & ClaimedItem) {
  const allergens = listUnknownAllergens(claim).filter(
    (allergen) => view.dietaryNeedTotals[allergen],
  );
  if (item.category !== 'food' || allergens.length === 0) return null;
  return (
    <p class="badge warning">
      Does it have {formatAllergens(allergens, 'or')}? Say so in the details.
    </p>
  );
}

export function ClaimedItemRow({ view, item, claim }: ViewProps & ClaimedItem) {
  const editedItemId = findFormFailure(view, 'dish')?.fields.itemId ?? view.query.edit;
  if (editedItemId === item.id)
    return (
      <div id="dish">
        <DishForm view={view} item={item} claim={claim} />
      </div>
    );
  return (
    <div class="row">
      <ItemSummary view={view} item={item}>
        <SimilarDishHint view={view} item={item} claim={claim} />
        <AllergenPrompt view={view} item={item} claim={claim} />
        <p class="links">
          <a href={`?edit=${item.id}#dish`} aria-label={`Edit amount and details of ${item.name}`}>
            Edit amount and details
          </a>
        </p>
      </ItemSummary>
      <PageForm
        formName="claim"
        scrollTargetId="items"
        hiddenFields={{ itemId: item.id, quantity: 0 }}
      >
        <button aria-label={`Release ${item.name}`}>Release</button>
      </PageForm>
    </div>
  );
}
